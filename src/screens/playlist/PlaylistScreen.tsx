import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { usePlaylist } from '../../components/playback/usePlaylist';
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
import { useApp } from '../../components/app/useApp';
import { PLAYLIST_MINUTE } from '../../playback/freeMinutes';

export function PlaylistScreen({ navigation }: ScreenProps<'Playlist'>) {
  const { performance, porch } = useApp();
  const { playlist, shows, others } = usePlaylist();
  const [adding, setAdding] = useState(false);
  const showIds = shows.map(({ id }) => id);
  const without = (id: string) => showIds.filter((other) => other !== id);

  function moveTo(id: string, index: number) {
    const rest = without(id);
    porch.changePlaylist({ showIds: [...rest.slice(0, index), id, ...rest.slice(index)] });
  }

  function add(ids: string[]) {
    porch.changePlaylist({ showIds: [...showIds, ...ids] });
    setAdding(false);
  }

  function startNight() {
    performance.startNight();
    navigation.navigate('Night');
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
      onPress={startNight}
    />
  );

  return (
    <Screen
      title="Playlist"
      actions={<FreeTimeLeft compact minuteId={PLAYLIST_MINUTE} />}
      footer={start}
    >
      <Field help={PLAYLIST_HELP.shows}>
        <View style={styles.rows}>
          {shows.map((show, index) => (
            <PlaylistRow
              key={show.id}
              show={show}
              onMoveUp={index > 0 ? () => moveTo(show.id, index - 1) : undefined}
              onRemove={() => porch.changePlaylist({ showIds: without(show.id) })}
            />
          ))}
          {others.length > 0 && addButton('filled')}
        </View>
      </Field>
      <NightFields playlist={playlist} onChange={porch.changePlaylist} />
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
