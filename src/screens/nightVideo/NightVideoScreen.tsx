import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { NIGHT_VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { useRecords, useSingle } from '../../components/app/useStored';
import { useOffset } from '../../components/playback/useOffset';
import { usePorchPumpkins } from '../../components/stage/useStaging';
import { MakeVideoButton } from '../../components/video/MakeVideoButton';
import { ResolutionField } from '../../components/video/ResolutionField';
import { formatBytes } from '../../lib/formatBytes';
import { lengthOf } from '../../playback/night/plan';
import { showsOf } from '../../show/playlist';
import { DEFAULT_VIDEO_CHOICES, plainStyle } from '../../show/render';
import { Note } from '../../ui/Note';
import { QuietText } from '../../ui/QuietText';
import { Screen } from '../../ui/Screen';
import { SwitchField } from '../../ui/SwitchField';
import { space } from '../../ui/theme';
import { videoLimits } from '../../unlock/limits';
import { videoBytes, withinLimits } from '../../video/request';
import { nightSteps, withoutMissing } from '../../video/steps';

function usePresentSongs() {
  const { library, songs: reader } = useApp();
  const songs = useRecords(library.songs);
  const [present, setPresent] = useState(songs);
  useEffect(() => {
    withoutMissing(songs, reader).then(setPresent, console.warn);
  }, [songs, reader]);
  return present;
}

export function NightVideoScreen() {
  const { library } = useApp();
  const playlist = useSingle(library.playlist);
  const shows = useRecords(library.shows);
  const songs = usePresentSongs();
  const limits = videoLimits(useSingle(library.entitlement).fullUnlocked);
  const isAligned = usePorchPumpkins() !== null;
  const { offsetMs } = useOffset();
  const [resolution, setResolution] = useState(DEFAULT_VIDEO_CHOICES.resolution);
  const [delayed, setDelayed] = useState(false);

  const steps = nightSteps({ playlist, shows, songs });
  const songCount = steps.filter(({ kind }) => kind === 'song').length;
  const leftOut = [...new Set(showsOf(playlist, shows))].filter(({ id }) =>
    steps.every(({ show }) => show.id !== id),
  );
  const request = {
    ...plainStyle('projector', 'landscape'),
    showId: null,
    playlist,
    delayMs: delayed ? offsetMs : 0,
    resolution,
    startMs: 0,
    endMs: lengthOf(steps),
  };
  const size = formatBytes(videoBytes(withinLimits(request, limits)));

  return (
    <Screen title="Save the night" footer={<MakeVideoButton request={request} limits={limits} />}>
      <View style={styles.summary}>
        <Text variant="headlineSmall" role="heading">
          {songCount === 1 ? 'One song' : `${songCount} songs`}, about {size}
        </Text>
        <QuietText variant="bodyLarge">
          One looping video for a USB drive in your projector, with the faces on your pumpkins and
          every song equally loud. The phone can stay in your pocket.
        </QuietText>
      </View>
      {leftOut.length > 0 && (
        <Note icon="music-off" tone="problem">
          {`Left out: ${leftOut.map(({ name }) => name).join(', ')}. The Library says why.`}
        </Note>
      )}
      {!isAligned && (
        <Note icon="projector" tone="problem">
          Align the faces first: open any show on the projector, and tap Align.
        </Note>
      )}
      <ResolutionField wanted={resolution} limits={limits} onChange={setResolution} />
      {offsetMs !== 0 && (
        <SwitchField help={NIGHT_VIDEO_HELP.delay} value={delayed} onChange={setDelayed} />
      )}
      <Note icon="battery-charging">
        A long night takes a while, so plug the phone in. If it is interrupted, it carries on where
        it stopped.
      </Note>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s },
});
