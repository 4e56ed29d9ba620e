import { Note } from '../../ui/Note';

export function Problem({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Note icon="alert-circle-outline" tone="problem">
      {message}
    </Note>
  );
}
