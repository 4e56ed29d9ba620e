import { useApp } from '../../components/app/useApp';
import { Note } from '../../ui/Note';

export function UnreadableNote() {
  const count = useApp().library.unreadableCount;
  if (count === 0) return null;
  return (
    <Note icon="alert-circle-outline" tone="problem">
      {`${count} saved ${count === 1 ? 'item' : 'items'} couldn't be read, so a show or a setting may be missing. Nothing was deleted.`}
    </Note>
  );
}
