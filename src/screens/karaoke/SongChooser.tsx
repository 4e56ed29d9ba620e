import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import { newestFirst } from '../../show/showEdits';
import { MenuPrompt } from '../../ui/MenuPrompt';

export function SongChooser({ onDismiss }: { onDismiss: () => void }) {
  const { library, party } = useApp();
  const file = {
    label: 'Audio or MIDI file',
    icon: 'folder-open',
    onPress: party.pickedFiles.pick,
  };
  const shows = newestFirst(useRecords(library.shows)).map((show) => ({
    label: show.name,
    icon: 'halloween',
    onPress: () => party.queue.add({ kind: 'show', show }),
  }));

  return <MenuPrompt title="Add a song" items={[file, ...shows]} onDismiss={onDismiss} />;
}
