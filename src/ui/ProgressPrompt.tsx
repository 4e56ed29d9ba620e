import { ProgressLine } from './ProgressLine';
import { Prompt } from './Prompt';

interface Props {
  title: string;
  message?: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** A dialog for work that is under way. A stray tap beside it doesn't cancel that. */
export function ProgressPrompt({ title, message, progress, onCancel }: Props) {
  return (
    <Prompt title={title} message={message} ignoresTapsOutside onDismiss={onCancel}>
      <ProgressLine label={title} progress={progress} />
    </Prompt>
  );
}
