import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { Audio } from '../services/audio';
import { claimSession } from './audioSession';
import { createSpeaker } from './speaker';

export function createPhoneAudio(): Audio {
  return {
    open: createSpeaker({
      claimSession,
      createContext: (sampleRate) => new AudioContext({ sampleRate }),
    }),

    onInterruption(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) =>
        listener(type === 'began'),
      );
      return () => subscription.remove();
    },
  };
}
