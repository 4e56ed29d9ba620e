import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { type Playback, SPEAKER_BUSY, usePlayback } from './usePlayback';
import { createPlayer } from '../../playback/player';
import type { Navigation } from '../../screens/routes';
import type { Show } from '../../show/show';
import { useNotify } from '../../ui/Notices';
import { useApp } from '../app/useApp';

const CANNOT_PLAY = "Couldn't play this song. Check its card in the Library, and your free space.";

/** Plays a show's song on its free minute. At the limit it stops, rewinds and opens Unlock. */
export function useShowPlayback({ id, songId }: Pick<Show, 'id' | 'songId'>): Playback {
  const { services, songs, unlock } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();

  const showPlayer = useMemo(() => {
    const player = createPlayer(services, {
      openSound: () => songs.soundOf(songId),
      onPlayed(ms) {
        if (!unlock.meterFor(id).charge(ms)) return;
        player.pause();
        player.seek(0);
        navigation.navigate('Unlock', { limit: 'playback' });
      },
      onSpeakerBusy() {
        player.pause();
        notify(SPEAKER_BUSY);
      },
      onError: () => notify(CANNOT_PLAY),
    });
    return player;
  }, [id, navigation, notify, services, songId, songs, unlock]);

  return usePlayback(showPlayer);
}
