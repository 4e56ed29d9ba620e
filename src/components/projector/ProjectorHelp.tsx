import { PROJECTOR_HELP } from './help';
import { Passage } from '../../ui/Passage';
import { Prompt } from '../../ui/Prompt';

const { controls, mirroring, doNotDisturb } = PROJECTOR_HELP;

export function ProjectorHelp({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Prompt
      title={controls.title}
      message={controls.body}
      dismissLabel="Got it"
      onDismiss={onDismiss}
    >
      <Passage {...mirroring} />
      <Passage {...doNotDisturb} />
    </Prompt>
  );
}
