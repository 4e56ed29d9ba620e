import { MICROPHONE_BUFFER_SAMPLES } from '../../src/services/microphone';

/** A microphone that hears only what a test plays into it. */
export function createFakeMicrophone() {
  let listener = null;
  const microphone = {
    allowed: true,
    /** While true, it can't be opened. */
    busy: false,
    device: 'built in',
    isOpen: () => listener !== null,
    askPermission: async () => microphone.allowed,
    hasPermission: async () => microphone.allowed,

    async open(onSamples) {
      if (microphone.busy || listener) throw new Error('The microphone is busy');
      const { device } = microphone;
      listener = { onSamples, device };
      return {
        isSameDevice: async () => device === microphone.device,
        close: async () => void (listener = null),
      };
    },

    /** The device that it was opened on. */
    deviceInUse: () => listener?.device,

    /** Stops the buffers without a word, as a call does. */
    goDead() {
      listener.onSamples = () => {};
    },

    hear(samples) {
      for (let start = 0; start < samples.length; start += MICROPHONE_BUFFER_SAMPLES) {
        listener?.onSamples(samples.subarray(start, start + MICROPHONE_BUFFER_SAMPLES));
      }
    },
  };
  return microphone;
}
