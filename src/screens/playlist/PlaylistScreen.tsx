import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { AddShowsPrompt } from './AddShowsPrompt';
import { describeOptions } from './describeOptions';
import { PLAYLIST_HELP } from './help';
import { PlaylistRow } from './PlaylistRow';
import { StartButton } from './StartButton';
import { usePlaylist } from './usePlaylist';
import { useApp } from '../../components/app/useApp';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { PROJECTOR_HELP } from '../../components/projector/help';
import { formatTime } from '../../lib/formatTime';
import { PLAYLIST_MINUTE } from '../../playback/freeMinutes';
import { ActionButton } from '../../ui/ActionButton';
import { ActionRow } from '../../ui/ActionRow';
import { Chapter } from '../../ui/Chapter';
import { Explanation } from '../../ui/Explanation';
import { Field } from '../../ui/Field';
import { QuietText } from '../../ui/QuietText';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';

export function PlaylistScreen({ navigation }: ScreenProps<'Playlist'>) {
  const edits = useApp().playlist;
  const { playlist, shows, allShows, roundMs } = usePlaylist();
  const [adding, setAdding] = useState(false);
  // Only up and down, so that a swipe from the screen's edge still goes back.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  const addButton = (emphasis: 'main' | 'filled') => (
    <ActionButton
      label="Add shows"
      icon="plus"
      emphasis={emphasis}
      onPress={() => setAdding(true)}
    />
  );
  const addPrompt = adding && <AddShowsPrompt onClose={() => setAdding(false)} />;

  if (shows.length === 0) {
    return (
      <Screen title="Playlist">
        <Explanation
          icon="weather-night"
          title="Sing all night"
          message="Line up your shows, and the pumpkins sing one after another while you hand out the candy."
        >
          {allShows.length > 0 ? (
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

  const total = (
    <QuietText variant="bodyLarge" style={styles.total}>
      {formatTime(roundMs)} in all
    </QuietText>
  );
  const aboveShows = (
    <>
      <ActionRow
        help={PLAYLIST_HELP.options}
        detail={describeOptions(playlist)}
        onPress={() => navigation.navigate('NightOptions')}
      />
      <Field help={PLAYLIST_HELP.shows} trailing={total} />
    </>
  );
  const belowShows = (
    <View style={styles.below}>
      {addButton('filled')}
      <ActionRow help={PLAYLIST_HELP.video} onPress={() => navigation.navigate('NightVideo')} />
      <Chapter
        title="Before you start"
        icon="projector"
        topics={[PROJECTOR_HELP.mirroring, PROJECTOR_HELP.doNotDisturb]}
      />
    </View>
  );

  return (
    <Screen
      title="Playlist"
      scrolls={false}
      actions={<FreeTimeLeft minuteId={PLAYLIST_MINUTE} />}
      footer={<StartButton playlist={playlist} />}
    >
      <ReorderableList
        data={shows}
        keyExtractor={(show, place) => `${place} ${show.id}`}
        renderItem={({ item, index }) => <PlaylistRow show={item} place={index} />}
        onReorder={({ from, to }) => edits.move(from, to)}
        panGesture={dragGesture}
        ListHeaderComponent={aboveShows}
        ListFooterComponent={belowShows}
        contentContainerStyle={styles.content}
      />
      {addPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.s },
  total: { fontVariant: ['tabular-nums'] },
  below: { gap: space.xl },
});
