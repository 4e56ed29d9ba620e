import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import { holdSessionForRecording } from './audioSession';
import {
  type Microphone,
  MICROPHONE_BUFFER_SAMPLES,
  MICROPHONE_RATE,
} from '../services/microphone';

/** Native code converts to this from whatever the hardware gives. */
const FORMAT = {
  sampleRate: MICROPHONE_RATE,
  bufferLength: MICROPHONE_BUFFER_SAMPLES,
  channelCount: 1,
};

export function createPhoneMicrophone(): Microphone {
  return {
    askPermission: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
    hasPermission: async () => (await AudioManager.checkRecordingPermissions()) === 'Granted',

    async open(onSamples) {
      // File output is never turned on, so the recorder writes nothing.
      const recorder = new AudioRecorder();
      const releaseSession = await holdSessionForRecording();

      async function close() {
        await recorder.stop();
        recorder.clearOnAudioReady();
        releaseSession();
      }

      try {
        recorder.onAudioReady(FORMAT, ({ buffer }) => onSamples(buffer.getChannelData(0)));
        const started = await recorder.start();
        if (started.status === 'error') throw new Error(started.message);
        // Android moves to a headset unannounced, and goes on converting from the old format.
        const inputs = await listInputs();
        return { isSameDevice: async () => (await listInputs()) === inputs, close };
      } catch (error) {
        await close();
        throw error;
      }
    },
  };
}

async function listInputs(): Promise<string> {
  const { availableInputs } = await AudioManager.getDevicesInfo();
  return availableInputs.map(({ id }) => id).join();
}
