import { useSyncExternalStore } from 'react';

import { describeNight } from './describeNight';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { usePlayback } from '../../components/playback/usePlayback';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import { transportActions } from '../../components/projector/transportActions';
import { PLAYLIST_MINUTE } from '../../playback/freeMinutes';
import type { Night } from '../../playback/night';
import type { ScreenProps } from '../routes';

export function NightScreen({ navigation }: ScreenProps<'Night'>) {
  const night = useApp().performance.night();
  return night && <NightShow night={night} onExit={() => navigation.goBack()} />;
}

function NightShow({ night, onExit }: { night: Night; onExit: () => void }) {
  const { library, performance } = useApp();
  const playlist = useSingle(library.playlist);
  const playback = usePlayback(performance);

  const state = useSyncExternalStore(night.subscribe, night.state);
  const over = state.phase === 'over';
  const dark = over || (state.phase === 'pause' && playlist.betweenSongs === 'dark');
  const next = { icon: 'skip-next', label: 'Next', onPress: night.skip };

  return (
    <ProjectorView
      sync
      cast={state.show}
      minuteId={PLAYLIST_MINUTE}
      playing={playback.playing}
      awake={!over}
      caption={describeNight(state)}
      actions={over ? transportActions(playback) : [...transportActions(playback), next]}
      onExit={onExit}
    >
      {(staging, aligning) => (
        <ProjectedStage
          staging={
            dark && !aligning
              ? { ...staging, layout: { ...staging.layout, placements: [] } }
              : staging
          }
          clock={playback.clock}
          singing={playback.playing && state.phase === 'song'}
        />
      )}
    </ProjectorView>
  );
}
