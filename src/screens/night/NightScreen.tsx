import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { describeNight } from './describeNight';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { usePlayback } from '../../components/playback/usePlayback';
import { PLAYLIST_METER, usePlaylist } from '../../components/playback/usePlaylist';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import { transportActions } from '../../components/projector/transportActions';
import { createNight } from '../../playback/night';
import type { Playlist } from '../../show/porch';
import type { Show } from '../../show/show';
import type { Navigation } from '../routes';

export function NightScreen() {
  const { playlist, shows } = usePlaylist();
  const [first, ...rest] = shows;
  return first && <NightShow playlist={playlist} shows={[first, ...rest]} />;
}

function NightShow({ playlist, shows }: { playlist: Playlist; shows: [Show, ...Show[]] }) {
  const { library, services, songs, unlock } = useApp();
  const navigation = useNavigation<Navigation>();

  const [night] = useState(() =>
    createNight(services, {
      shows,
      playlist,
      async openSound({ songId }) {
        // A song whose mouths can't be read is skipped too.
        await songs.analysisOf(songId);
        return songs.soundOf(songId);
      },
      meter: unlock.meterFor(PLAYLIST_METER),
      onLimit: () => navigation.navigate('Unlock', { limit: 'playback' }),
    }),
  );
  const playback = usePlayback(night);
  useEffect(() => night.play(), [night]);

  const state = useSyncExternalStore(night.subscribe, night.state);
  // The stored show has any alignment that was made since the night began.
  const show = useRecord(library.shows, state.show.id) ?? state.show;
  const over = state.phase === 'over';
  const dark = over || (state.phase === 'pause' && playlist.betweenSongs === 'dark');
  const next = { icon: 'skip-next', label: 'Next', onPress: night.skip };

  return (
    <ProjectorView
      cast={show}
      meterKey={PLAYLIST_METER}
      playing={playback.playing}
      awake={!over}
      caption={describeNight(state)}
      actions={over ? transportActions(playback) : [...transportActions(playback), next]}
      // The next show must not come on while this one is being aligned.
      onAlign={night.pause}
      onExit={() => navigation.goBack()}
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
