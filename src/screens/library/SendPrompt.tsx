import { useApp } from '../../components/app/useApp';
import { RightsReminder } from '../../components/sharing/RightsReminder';
import type { Show } from '../../show/show';

export function SendPrompt({ show, onDismiss }: { show: Show; onDismiss: () => void }) {
  const { exporter } = useApp();

  return (
    <RightsReminder
      preface="This sends the whole song or recording, with the show's faces and lyrics."
      onContinue={() => void exporter.send(show)}
      onDismiss={onDismiss}
    />
  );
}
