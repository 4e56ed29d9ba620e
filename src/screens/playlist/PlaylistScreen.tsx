import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { PLAYLIST_METER, usePlaylist } from '../../components/playback/usePlaylist';
import { PROJECTOR_HELP } from '../../components/projector/help';
import { ActionButton } from '../../ui/ActionButton';
import { Chapter } from '../../ui/Chapter';
import { Explanation } from '../../ui/Explanation';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { AddShowsPrompt } from './AddShowsPrompt';
import { PLAYLIST_HELP } from './help';
import { NightFields } from './NightFields';
import { PlaylistRow } from './PlaylistRow';

export function PlaylistScreen({ navigation }: ScreenProps<'Playlist'>) {
  const { playlist, shows, others, update } = usePlaylist();
  const [adding, setAdding] = useState(false);
  const showIds = shows.map(({ id }) => id);
  const without = (id: string) => showIds.filter((other) => other !== id);

  function moveTo(id: string, index: number) {
    const rest = without(id);
    update({ showIds: [...rest.slice(0, index), id, ...rest.slice(index)] });
  }

  function add(ids: string[]) {
    update({ showIds: [...showIds, ...ids] });
    setAdding(false);
  }

  const addButton = (emphasis: 'main' | 'filled') => (
    <ActionButton
      label="Add shows"
      icon="plus"
      emphasis={emphasis}
      onPress={() => setAdding(true)}
    />
  );
  const addPrompt = adding && (
    <AddShowsPrompt shows={others} onAdd={add} onDismiss={() => setAdding(false)} />
  );

  if (shows.length === 0) {
    return (
      <Screen title="Playlist">
        <Explanation
          icon="weather-night"
          title="Sing all night"
          message="Line up your shows, and the pumpkins sing one after another while you hand out the candy."
        >
          {others.length > 0 ? (
            addButton('main')
          ) : (
            <ActionButton
              label="Make a show first"
              emphasis="main"
              onPress={() => navigation.goBack()}
            />
          )}
        </Explanation>
        {addPrompt}
      </Screen>
    );
  }

  const start = (
    <ActionButton
      label="Start the night"
      icon="play"
      emphasis="main"
      help={PLAYLIST_HELP.start}
      onPress={() => navigation.navigate('Night')}
    />
  );

  return (
    <Screen
      title="Playlist"
      actions={<FreeTimeLeft compact meterKey={PLAYLIST_METER} />}
      footer={start}
    >
      <Field help={PLAYLIST_HELP.shows}>
        <View style={styles.rows}>
          {shows.map((show, index) => (
            <PlaylistRow
              key={show.id}
              show={show}
              onMoveUp={index > 0 ? () => moveTo(show.id, index - 1) : undefined}
              onRemove={() => update({ showIds: without(show.id) })}
            />
          ))}
          {others.length > 0 && addButton('filled')}
        </View>
      </Field>
      <NightFields playlist={playlist} onChange={update} />
      <Chapter
        title="Before you start"
        icon="projector"
        topics={[PROJECTOR_HELP.mirroring, PROJECTOR_HELP.doNotDisturb]}
      />
      {addPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.s },
});
