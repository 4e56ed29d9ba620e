import type { LiveShape, LiveShaper } from '../../analysis/liveShaper';
import { MICROPHONE_RATE } from '../../services/microphone';

export const WITHOUT_MODEL: LiveShape = { viseme: 'ah', voice: 1 };

/** Every third buffer. On the phone, each run starts a thread. */
const RUN_EVERY_MS = 30;

/** After a stall the sound comes in a heap, and an answer this old would shut the mouth on it. */
const STALE_MS = 200;

/** `ageMs` is how much sound has come since the sound that the shape is of. */
type ShapeListener = (shape: LiveShape, ageMs: number) => void;

/** Runs the model on the newest sound. While it is busy, sound slides past: nothing is queued. */
export function createShapeFinder(shaper: LiveShaper, onShape: ShapeListener) {
  const window = new Float32Array(shaper.windowSamples);
  let running: Promise<void> | undefined;
  let sinceRunMs = 0;

  function onFound(shape: LiveShape) {
    running = undefined;
    onShape(sinceRunMs < STALE_MS ? shape : WITHOUT_MODEL, sinceRunMs);
  }

  /** It leaves `running` set, so no other run starts. */
  function giveUp(error: unknown) {
    console.warn('The live model failed, so the jaw carries on alone', error);
    onShape(WITHOUT_MODEL, 0);
  }

  function hear(samples: Float32Array) {
    const latest = samples.subarray(-window.length);
    window.copyWithin(0, latest.length);
    window.set(latest, window.length - latest.length);
    sinceRunMs += (samples.length * 1000) / MICROPHONE_RATE;
    if (running || sinceRunMs < RUN_EVERY_MS) return;
    sinceRunMs = 0;
    running = shaper.shape(window.slice()).then(onFound, giveUp);
  }

  return { hear, release: () => Promise.resolve(running).then(shaper.release) };
}
