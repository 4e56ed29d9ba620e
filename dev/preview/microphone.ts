import {
  type Microphone,
  MICROPHONE_BUFFER_SAMPLES,
  MICROPHONE_RATE,
} from '../../src/services/microphone';

// Like the phone's, the sound is left as it comes.
const RAW = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  samples = [];
  process([[block = []]]) {
    if (this.samples.push(...block) >= ${MICROPHONE_BUFFER_SAMPLES}) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;

const stop = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export function createPreviewMicrophone(): Microphone {
  const askPermission = () =>
    navigator.mediaDevices.getUserMedia(RAW).then(
      (stream) => {
        stop(stream);
        return true;
      },
      () => false,
    );

  return {
    askPermission,
    hasPermission: askPermission,
    async open(onSamples) {
      const stream = await navigator.mediaDevices.getUserMedia(RAW);
      const context = new AudioContext({ sampleRate: MICROPHONE_RATE });
      await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP)}`);
      const tap = new AudioWorkletNode(context, 'tap', { numberOfOutputs: 0 });
      tap.port.onmessage = ({ data }) => onSamples(data);
      context.createMediaStreamSource(stream).connect(tap);
      return {
        isSameDevice: async () => stream.active,
        async close() {
          stop(stream);
          await context.close();
        },
      };
    },
  };
}
