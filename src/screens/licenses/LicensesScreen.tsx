import { NOTICES } from './notices';
import { Chapter } from '../../ui/Chapter';
import { Passage } from '../../ui/Passage';
import { Screen } from '../../ui/Screen';

export function LicensesScreen() {
  return (
    <Screen title="Licenses">
      <Passage
        title="With thanks"
        body="The pumpkins sing because many people shared their voices, their music and their work."
      />
      {NOTICES.map((chapter) => (
        <Chapter key={chapter.title} {...chapter} />
      ))}
    </Screen>
  );
}
