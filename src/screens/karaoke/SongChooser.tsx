import { View } from 'react-native';
import { List } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import { newestFirst } from '../../show/showEdits';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Prompt } from '../../ui/Prompt';
import { colors } from '../../ui/theme';

export function SongChooser({ onDismiss }: { onDismiss: () => void }) {
  const { library, party } = useApp();
  const choices = [
    { key: 'file', title: 'Audio or MIDI file', icon: 'folder-open', add: party.pickedFiles.pick },
    ...newestFirst(useRecords(library.shows)).map((show) => ({
      key: show.id,
      title: show.name,
      icon: 'halloween',
      add: () => party.queue.add({ kind: 'show', show }),
    })),
  ];

  return (
    <Prompt title="Add a song" onDismiss={onDismiss}>
      <View>
        {choices.map(({ key, title, icon, add }) => (
          <List.Item
            key={key}
            role="button"
            aria-label={title}
            title={title}
            titleNumberOfLines={2}
            left={() => <List.Icon icon={icon} color={colors.lantern} />}
            onPress={ignoringDoubleTaps(() => {
              onDismiss();
              add();
            })}
          />
        ))}
      </View>
    </Prompt>
  );
}
