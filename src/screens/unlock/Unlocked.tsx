import { CodeField } from './CodeField';
import { Headline } from './Headline';
import { UNLOCK_HELP } from './help';
import { ActionButton } from '../../ui/ActionButton';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';

export function Unlocked({ purchaseId, onDone }: { purchaseId: string; onDone: () => void }) {
  return (
    <Screen title="Unlock" footer={<ActionButton label="Done" emphasis="main" onPress={onDone} />}>
      <Headline
        title="Full version unlocked"
        message="Thank you! Whole songs and 1080p videos with no watermark are yours to keep."
      />
      <CodeField
        help={UNLOCK_HELP.purchaseId}
        code={purchaseId}
        message={`My Singing Pumpkin Video purchase ID:\n${purchaseId}`}
      />
      <Note icon="key-outline">
        Keep a copy somewhere safe. Reinstalling the app erases this ID, and you need it to restore
        your purchase.
      </Note>
    </Screen>
  );
}
