import { useDeleteShow } from '../../components/show/useDeleteShow';
import type { Show } from '../../show/show';
import { Prompt } from '../../ui/Prompt';

export function DeletePrompt({ show, onDismiss }: { show: Show; onDismiss: () => void }) {
  const deleteShow = useDeleteShow();

  function confirm() {
    deleteShow(show);
    onDismiss();
  }

  return (
    <Prompt
      title={`Delete “${show.name}”?`}
      message="Its faces, lyrics and videos are deleted too. Videos that you saved to Photos stay there."
      confirm={{ label: 'Delete', destructive: true, onPress: confirm }}
      onDismiss={onDismiss}
    />
  );
}
