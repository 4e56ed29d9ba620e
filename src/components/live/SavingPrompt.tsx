import { ProgressLine } from '../../ui/ProgressLine';
import { Prompt } from '../../ui/Prompt';

export function SavingPrompt({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  return (
    <Prompt title="Saving your recording…" ignoresTapsOutside onDismiss={onCancel}>
      <ProgressLine label="Saving" progress={progress} />
    </Prompt>
  );
}
