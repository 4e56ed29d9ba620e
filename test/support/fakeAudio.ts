// These stay real under fake timers.
import { clearTimeout, setImmediate, setTimeout } from 'node:timers';

const STEP_MS = 250;

/** Long enough for a player that was just started to open its file and the speaker. */
const OPENING_MS = 2000;

/** A speaker whose clock moves only when a test says so. */
export function createFakeAudio() {
  const interruptionListeners = new Set();
  let wake = () => {};

  const change = (withinMs) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, withinMs);
      wake = () => resolve(clearTimeout(timer));
    });

  const audio = {
    /** The streams that are open. */
    streams: new Set(),
    /** While true, the speaker can't be opened. */
    busy: false,

    async open(format, onProgress) {
      if (audio.busy) throw new Error('The speaker is busy');
      const stream = { format, onProgress, queuedFrames: 0, playedFrames: 0 };
      audio.streams.add(stream);
      wake();
      return {
        async append(samples) {
          stream.queuedFrames += samples.length / format.channels;
          wake();
        },
        close() {
          audio.streams.delete(stream);
          wake();
        },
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
        if (audio.streams.size === 0) await change(OPENING_MS);
        if (audio.streams.size === 0) return;
        for (const stream of [...audio.streams]) await play(stream, Math.min(STEP_MS, leftMs));
        await new Promise((resolve) => setImmediate(resolve));
      }
    },
  };

  async function play(stream, ms) {
    if (stream.playedFrames === stream.queuedFrames) await change(OPENING_MS);
    const wanted = stream.playedFrames + Math.round((ms * stream.format.sampleRate) / 1000);
    stream.playedFrames = Math.min(wanted, stream.queuedFrames);
    if (audio.streams.has(stream)) stream.onProgress(stream.playedFrames);
  }

  return audio;
}
