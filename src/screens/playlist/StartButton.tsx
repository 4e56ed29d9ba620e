import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PLAYLIST_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { formatTimeOfDay } from '../../lib/formatTimeOfDay';
import { scheduleOf } from '../../playback/night/schedule';
import type { Playlist } from '../../show/playlist';
import { ActionButton } from '../../ui/ActionButton';
import { Prompt } from '../../ui/Prompt';
import type { Navigation } from '../routes';

/** Asks first if the stop time has just gone by. */
export function StartButton({ playlist }: { playlist: Playlist }) {
  const { performance } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const [asking, setAsking] = useState(false);

  function start() {
    setAsking(false);
    performance.startNight();
    if (performance.night()) navigate('Night');
  }

  function startOrAsk() {
    const nowMs = Date.now();
    if (scheduleOf(playlist, nowMs).stopAtMs <= nowMs) setAsking(true);
    else start();
  }

  return (
    <>
      <ActionButton
        label="Start the night"
        icon="play"
        emphasis="main"
        help={PLAYLIST_HELP.start}
        onPress={startOrAsk}
      />
      {asking && (
        <Prompt
          title={`It's past ${formatTimeOfDay(playlist.stopMinute ?? 0)}`}
          message="That is your stop time. The pumpkins can sing one song now, or you can choose a later time in Options."
          confirm={{ label: 'Sing one song', onPress: start }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
