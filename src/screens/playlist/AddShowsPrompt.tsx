import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';

import { usePlaylist } from './usePlaylist';
import { useApp } from '../../components/app/useApp';
import { newestFirst } from '../../show/showEdits';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Prompt } from '../../ui/Prompt';

/** Adds shows in the order that they were checked or, with none checked, all that are missing. */
export function AddShowsPrompt({ onClose }: { onClose: () => void }) {
  const edits = useApp().playlist;
  const { playlist, shows: listed, allShows } = usePlaylist();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const shows = newestFirst(allShows);
  const missingIds = shows
    .filter((show) => !listed.includes(show) && show.id !== playlist.greetingShowId)
    .map(({ id }) => id);
  const addsAll = chosenIds.length === 0 && missingIds.length > 0;
  const ids = addsAll ? missingIds : chosenIds;

  function toggle(id: string) {
    const others = chosenIds.filter((other) => other !== id);
    setChosenIds(chosenIds.includes(id) ? others : [...others, id]);
  }

  function add() {
    edits.add(ids);
    onClose();
  }

  return (
    <Prompt
      title="Add shows"
      confirm={{ label: addsAll ? 'Add all' : 'Add', disabled: ids.length === 0, onPress: add }}
      onDismiss={onClose}
    >
      <View>
        {shows.map((show) => (
          <Checkbox.Item
            key={show.id}
            mode="android"
            label={listed.includes(show) ? `${show.name} (again)` : show.name}
            status={chosenIds.includes(show.id) ? 'checked' : 'unchecked'}
            onPress={ignoringDoubleTaps(() => toggle(show.id))}
            style={styles.item}
          />
        ))}
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 0 },
});
