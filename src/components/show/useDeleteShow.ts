import type { Show } from '../../show/show';
import { useNotify } from '../../ui/Notices';
import { useApp } from '../app/useApp';

export function useDeleteShow(): (show: Show) => void {
  const { shows } = useApp();
  const notify = useNotify();
  return (show) => {
    shows.remove(show).catch(() => notify(`Couldn't finish deleting “${show.name}”.`));
  };
}
