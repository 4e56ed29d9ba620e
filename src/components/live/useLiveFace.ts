import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { SingAlong } from '../../karaoke/singAlong';
import { followSinger } from '../../karaoke/voice/followSinger';
import type { MicrophoneStatus } from '../../karaoke/voice/listen';
import { followVoice, RESTING_FACE } from '../../karaoke/voice/liveFace';
import { clockNow } from '../../playback/clock';
import { useApp } from '../app/useApp';

/**
 * Listens while the screen is in front, and hands the singer's face to the UI thread. The take
 * hears it all, and pauses if the microphone is lost.
 */
export function useLiveFace(singAlong: SingAlong, onVoiced?: (samples: Float32Array) => void) {
  const { services, analyses } = useApp();
  const face = useSharedValue(RESTING_FACE);
  const [microphone, setMicrophone] = useState<MicrophoneStatus>();

  // A new listener must not reopen the microphone.
  const listeners = useRef({ singAlong, onVoiced });
  useEffect(() => {
    listeners.current = { singAlong, onVoiced };
  }, [singAlong, onVoiced]);

  const follow = useCallback(() => {
    // Kept here too, since reading a shared value would wait for the UI thread.
    let latest = RESTING_FACE;
    face.set(latest);
    return followSinger(services, {
      onStatus(status) {
        setMicrophone(status);
        if (status !== 'listening') listeners.current.singAlong.pause();
      },
      onSamples(samples) {
        if (latest.viseme !== 'rest') listeners.current.onVoiced?.(samples);
        listeners.current.singAlong.hear(samples);
      },
      onVoice(voice) {
        latest = followVoice(latest, voice, clockNow());
        face.set(latest);
      },
    });
  }, [face, services]);
  useFocusEffect(follow);
  useFocusEffect(analyses.holdRenewals);

  return { face, microphone };
}
