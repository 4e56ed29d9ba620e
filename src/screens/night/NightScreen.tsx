import { useSyncExternalStore } from 'react';

import { describeNight } from './describeNight';
import { useApp } from '../../components/app/useApp';
import { useRecord, useSingle } from '../../components/app/useStored';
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
  // The stored show has any alignment that was made since the night began.
  const show = useRecord(library.shows, state.show.id) ?? state.show;
  const over = state.phase === 'over';
  const dark = over || (state.phase === 'pause' && playlist.betweenSongs === 'dark');
  const next = { icon: 'skip-next', label: 'Next', onPress: night.skip };

  return (
    <ProjectorView
      cast={show}
      minuteId={PLAYLIST_MINUTE}
      playing={playback.playing}
      awake={!over}
      caption={describeNight(state)}
      actions={over ? transportActions(playback) : [...transportActions(playback), next]}
      // The next show must not come on while this one is being aligned.
      onAlign={night.pause}
      onExit={onExit}
    >
      {(layout, aligning) => (
        <ProjectedStage
          show={show}
          layout={dark && !aligning ? { ...layout, placements: [] } : layout}
          clock={playback.clock}
          singing={playback.playing && state.phase === 'song'}
        />
      )}
    </ProjectorView>
  );
}
