import { Chapter } from '../../ui/Chapter';
import { Passage } from '../../ui/Passage';
import { Screen } from '../../ui/Screen';
import { NOTICES } from './notices';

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
