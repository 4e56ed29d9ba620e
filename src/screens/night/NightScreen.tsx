import { useSyncExternalStore } from 'react';

import { describeNight } from './describeNight';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { useLastingPlayback } from '../../components/playback/usePlayback';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import { playOrPause, restartAction } from '../../components/projector/transportActions';
import { PLAYLIST_MINUTE } from '../../playback/freeMinutes';
import type { Night } from '../../playback/night/night';
import { SHORTEST_PAUSE_MS } from '../../show/playlist';
import type { ScreenProps } from '../routes';

export function NightScreen({ navigation }: ScreenProps<'Night'>) {
  const night = useApp().performance.night();
  return night && <NightShow night={night} onExit={() => navigation.goBack()} />;
}

function NightShow({ night, onExit }: { night: Night; onExit: () => void }) {
  const playlist = useSingle(useApp().library.playlist);
  const playback = useLastingPlayback(night);
  const state = useSyncExternalStore(night.subscribe, night.state);
  const { phase } = state;

  const pausesInDark = playlist.betweenSongs === 'dark';
  const dark = phase === 'early' || phase === 'over' || (phase === 'pause' && pausesInDark);
  const asleep = phase === 'asleep';

  function actions() {
    if (phase === 'over') return [];
    if (phase === 'early' || asleep)
      return [{ icon: 'music', label: 'Sing now', onPress: night.wake }];
    return [
      restartAction(night.restart),
      { icon: 'skip-next', label: 'Next', onPress: night.skip },
    ];
  }

  return (
    <ProjectorView
      sync
      cast={state.step.show}
      minuteId={PLAYLIST_MINUTE}
      // The controls wait to be read before the start time, and never stay lit after the end.
      playing={phase === 'over' || (playback.playing && phase !== 'early')}
      awake={phase !== 'over'}
      caption={describeNight(state, playlist)}
      actions={[playOrPause(playback), ...actions()]}
      onTap={asleep && playback.playing ? night.wake : undefined}
      onExit={onExit}
    >
      {(staging, { aligning }) => (
        <ProjectedStage
          pumpkins={staging}
          // Faces that are being aligned stay lit and awake.
          dark={dark && !aligning}
          playback={phase === 'performing' || !aligning ? playback : undefined}
          asleep={asleep}
          silenceMs={pausesInDark && !asleep ? SHORTEST_PAUSE_MS : state.silenceMs}
        />
      )}
    </ProjectorView>
  );
}
