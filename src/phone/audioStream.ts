import type { AudioBuffer, AudioBufferSourceNode, BaseAudioContext } from 'react-native-audio-api';

import type { AudioStream, ProgressListener, StreamFormat } from '../services/audio';
import { decodeSamples } from '../sound/decodeSamples';

const PROGRESS_INTERVAL_MS = 50;

/** A source whose time has passed starts late, so none is scheduled within a buffer or two of now. */
const LEAD_SECONDS = 0.06;

/** Start times are cut down to a whole frame, where a rounding error would lose one and click. */
const ROUNDING_GUARD_FRAMES = 1e-4;

/** Mono, stereo, quad and 5.1. Of any other layout only left and right would be heard. */
const MIXABLE_CHANNEL_COUNTS = [1, 2, 4, 6];

/** Schedules chunks end to end on the context's clock, which therefore says what has been heard. */
export function openStream(
  context: BaseAudioContext,
  format: StreamFormat,
  onProgress: ProgressListener,
): AudioStream {
  const speed = format.sampleRate / context.sampleRate;
  const leadFrames = Math.round(LEAD_SECONDS * context.sampleRate);
  const frameNow = () => Math.round(context.currentTime * context.sampleRate);
  let scheduled: { source: AudioBufferSourceNode; endFrame: number }[] = [];
  let endFrame = 0;
  let appendedFrames = 0;
  let playedFrames = 0;
  let closed = false;

  const timer = setInterval(() => {
    const framesToGo = Math.max(0, endFrame - frameNow()) * speed;
    playedFrames = Math.max(playedFrames, Math.floor(appendedFrames - framesToGo));
    scheduled = scheduled.filter((chunk) => chunk.endFrame > frameNow());
    onProgress(playedFrames);
  }, PROGRESS_INTERVAL_MS);

  return {
    async append(samples, { from, to } = { from: 1, to: 1 }) {
      // Labeled with the context's rate it isn't resampled, which would click at every seam.
      const label = { ...format, sampleRate: context.sampleRate };
      const buffer = await decodeSamples(context, label, samples);
      if (closed) return;
      const source = context.createBufferSource();
      source.buffer = mixable(context, buffer);
      source.playbackRate.value = speed;
      const volume = context.createGain();
      source.connect(volume);
      volume.connect(context.destination);

      const startFrame = Math.max(endFrame, frameNow() + leadFrames);
      endFrame = startFrame + buffer.length / speed;
      volume.gain.value = from; // In case the first frame is rounded to just before the ramp.
      volume.gain.setValueAtTime(from, startFrame / context.sampleRate);
      volume.gain.linearRampToValueAtTime(to, endFrame / context.sampleRate);
      source.start((startFrame + ROUNDING_GUARD_FRAMES) / context.sampleRate);
      appendedFrames += buffer.length;
      scheduled.push({ source, endFrame });
    },

    close() {
      closed = true;
      clearInterval(timer);
      // They stay connected: a source is freed only once the graph has seen it finish.
      for (const { source } of scheduled) source.stop();
    },
  };
}

/** Other layouts play their left, right and center, where the singer is, as the front of 5.1. */
function mixable(context: BaseAudioContext, buffer: AudioBuffer): AudioBuffer {
  if (MIXABLE_CHANNEL_COUNTS.includes(buffer.numberOfChannels)) return buffer;
  const surround = context.createBuffer(6, buffer.length, buffer.sampleRate);
  for (const channel of [0, 1, 2]) surround.copyToChannel(buffer.getChannelData(channel), channel);
  return surround;
}
