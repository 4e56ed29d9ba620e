// These stay real under fake timers.
import { setImmediate, setTimeout } from 'node:timers';

const STEP_MS = 250;

/**
 * How long a player gets to open or read its file. It is counted in naps and not by the clock, so
 * that a test which is held up on a busy machine doesn't use it up.
 */
const NAPS = 2000;
const NAP_MS = 2;

async function waitUntil(isSo) {
  for (let nap = 0; nap < NAPS && !isSo(); nap++) {
    await new Promise((resolve) => setTimeout(resolve, NAP_MS));
  }
}

/** A speaker whose clock moves only when a test says so. */
export function createFakeAudio() {
  const interruptionListeners = new Set();

  const audio = {
    /** The streams that are open. */
    streams: new Set(),
    /** While true, the speaker can't be opened. */
    busy: false,
    /** The name of the speaker in use, if it has one. */
    speaker: undefined,
    speakerName: async () => audio.speaker,

    async open(format, onProgress) {
      if (audio.busy) throw new Error('The speaker is busy');
      const stream = { format, onProgress, queuedFrames: 0, playedFrames: 0, gains: [] };
      audio.streams.add(stream);
      return {
        async append(samples, gain) {
          stream.gains.push(gain);
          stream.queuedFrames += samples.length / format.channels;
        },
        close: () => void audio.streams.delete(stream),
      };
    },

    onInterruption(listener) {
      interruptionListeners.add(listener);
      return () => void interruptionListeners.delete(listener);
    },

    setInterrupted: (interrupted) => interruptionListeners.forEach((report) => report(interrupted)),

    /** Plays this much sound, or until nothing is left playing. Screens need it inside `act`. */
    async advance(ms) {
      for (let leftMs = ms; leftMs > 0; leftMs -= STEP_MS) {
        await waitUntil(() => audio.streams.size > 0);
        if (audio.streams.size === 0) return;
        for (const stream of [...audio.streams]) await play(stream, Math.min(STEP_MS, leftMs));
        await new Promise((resolve) => setImmediate(resolve));
      }
    },
  };

  async function play(stream, ms) {
    await waitUntil(() => stream.playedFrames < stream.queuedFrames || !audio.streams.has(stream));
    const wanted = stream.playedFrames + Math.round((ms * stream.format.sampleRate) / 1000);
    stream.playedFrames = Math.min(wanted, stream.queuedFrames);
    if (audio.streams.has(stream)) stream.onProgress(stream.playedFrames);
  }

  return audio;
}
