import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';

import type { Show } from '../../show/show';
import { newestFirst } from '../../show/showEdits';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Prompt } from '../../ui/Prompt';

interface Props {
  shows: Show[];
  /** In the order that they were checked. */
  onAdd: (showIds: string[]) => void;
  onDismiss: () => void;
}

export function AddShowsPrompt({ shows, onAdd, onDismiss }: Props) {
  const [chosen, setChosen] = useState<string[]>([]);
  const toggle = (id: string) =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  return (
    <Prompt
      title="Add shows"
      confirm={{ label: 'Add', disabled: chosen.length === 0, onPress: () => onAdd(chosen) }}
      onDismiss={onDismiss}
    >
      <View>
        {newestFirst(shows).map(({ id, name }) => (
          <Checkbox.Item
            key={id}
            mode="android"
            label={name}
            status={chosen.includes(id) ? 'checked' : 'unchecked'}
            onPress={ignoringDoubleTaps(() => toggle(id))}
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
