import { AudioContext, AudioManager } from 'react-native-audio-api';

import { claimSession } from './audioSession';
import { createSpeaker } from './speaker';
import { speakerNameIn } from './speakerName';
import type { Audio } from '../services/audio';

/** A route change and its interruption arrive in either order, well within this. */
const ROUTE_SETTLES_MS = 1000;

export function createPhoneAudio(): Audio {
  return {
    open: createSpeaker({
      claimSession,
      createContext: (sampleRate) => new AudioContext({ sampleRate }),
    }),

    speakerName: async () => speakerNameIn(await AudioManager.getDevicesInfo()),

    onInterruption(listener) {
      let settling: ReturnType<typeof setTimeout> | undefined;
      const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) =>
        listener(type === 'began'),
      );
      // iOS can report a lost speaker as an interruption, which it never ends.
      const routes = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason !== 'OldDeviceUnavailable') return;
        clearTimeout(settling);
        settling = setTimeout(() => listener(false), ROUTE_SETTLES_MS);
      });
      return () => {
        clearTimeout(settling);
        interruptions.remove();
        routes.remove();
      };
    },
  };
}
