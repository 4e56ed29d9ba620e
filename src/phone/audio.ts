import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { Audio } from '../services/audio';
import { createContextPool } from './audioContexts';
import { claimSession } from './audioSession';
import { openStream } from './audioStream';

export function createPhoneAudio(): Audio {
  const borrowContext = createContextPool({
    claimSession,
    createContext: (sampleRate) => new AudioContext({ sampleRate }),
  });

  return {
    async open(format, onProgress) {
      const { context, giveBack } = await borrowContext(format.sampleRate);
      const stream = openStream(context, format, onProgress);
      return {
        append: stream.append,
        close() {
          stream.close();
          giveBack();
        },
      };
    },

    onInterruption(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) =>
        listener(type === 'began'),
      );
      return () => subscription.remove();
    },
  };
}
