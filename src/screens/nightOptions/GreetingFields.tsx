import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-paper';

import { NIGHT_OPTIONS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import type { Playlist } from '../../show/playlist';
import type { Show } from '../../show/show';
import { ActionRow } from '../../ui/ActionRow';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Prompt } from '../../ui/Prompt';
import { StepperField } from '../../ui/StepperField';

const MOST_SONGS_PER_GREETING = 10;
const NO_GREETING = { id: null, name: 'None' };

export function GreetingFields({ playlist }: { playlist: Playlist }) {
  const { library, playlist: edits } = useApp();
  const [choosing, setChoosing] = useState(false);
  const lengthOf = (show: Show) => library.songs.get(show.songId)?.durationMs ?? 0;
  // Shortest first, which puts the greetings above the songs.
  const shows = [...useRecords(library.shows)].sort((a, b) => lengthOf(a) - lengthOf(b));
  const greeting = shows.find(({ id }) => id === playlist.greetingShowId) ?? NO_GREETING;

  function choose(greetingShowId: string | null) {
    edits.changeOptions({ greetingShowId });
    setChoosing(false);
  }

  return (
    <>
      <ActionRow
        help={NIGHT_OPTIONS_HELP.greeting}
        detail={greeting.name}
        onPress={() => setChoosing(true)}
      />
      {greeting !== NO_GREETING && (
        <StepperField
          help={NIGHT_OPTIONS_HELP.songsPerGreeting}
          value={playlist.songsPerGreeting}
          min={1}
          max={MOST_SONGS_PER_GREETING}
          format={(count) => (count === 1 ? 'song' : `${count} songs`)}
          onChange={(songsPerGreeting) => edits.changeOptions({ songsPerGreeting })}
        />
      )}
      {choosing && (
        <Prompt title="Choose a greeting" onDismiss={() => setChoosing(false)}>
          <View>
            {[NO_GREETING, ...shows].map(({ id, name }) => (
              <RadioButton.Item
                key={id}
                mode="android"
                label={name}
                value={name}
                status={id === greeting.id ? 'checked' : 'unchecked'}
                onPress={ignoringDoubleTaps(() => choose(id))}
                style={styles.item}
              />
            ))}
          </View>
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 0 },
});
