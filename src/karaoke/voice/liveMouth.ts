import type { Viseme } from '../../analysis/types';
import { clamp } from '../../choreography/curves';
import { MICROPHONE_RATE } from '../../services/microphone';
import { createJaw } from './jaw';

/** What the singer is doing now. */
export interface Voice {
  viseme: Viseme;
  /** From 0 to 1. */
  openness: number;
  /** For the level meter, from 0 to 1. */
  level: number;
  /** How many phrases came before this one. */
  turn: number;
}

/** The model that tells a mouth's shape from the latest sound. */
export interface Shaper {
  windowSamples: number;
  shape(window: Float32Array): Promise<{ viseme: Viseme; voice: number }>;
}

const PHRASE_GAP_MS = 350;

/** A cough or a click is shorter than this, and costs nobody their turn. */
const SHORTEST_PHRASE_MS = 200;

/** Loudness is taken over three buffers, which span a whole period of a bass voice or mains hum. */
const LOUDNESS_BUFFERS = 3;

/** The screen couldn't show shapes any more often. */
const SHAPE_EVERY_MS = 16;

/** The jaw doesn't wait for the model, but shuts if the model hears no voice for this long. */
const TRUST_LOUDNESS_MS = 200;
const VOICE_CHANCE = 0.5;

const METER_RANGE_DB = 60;

/** Follows a live voice. The jaw needs only loudness, so it works before the shaper has loaded. */
export function createLiveMouth(onVoice: (voice: Voice) => void) {
  const followJaw = createJaw();
  const powers: number[] = [];
  let shaper: Shaper | undefined;
  let window = new Float32Array(0);
  let shaping: Promise<void> | undefined;
  let sinceShapeMs = 0;
  let shape: Viseme = 'ah';
  let isVoice = true;
  let doubtedMs = 0;
  let openness = 0;
  let level = 0;
  let turn = 0;
  let phraseMs = 0;
  let gapMs = 0;

  const report = () => onVoice({ viseme: openness > 0 ? shape : 'rest', openness, level, turn });

  function moveJaw(samples: Float32Array, elapsedMs: number) {
    if (powers.push(powerOf(samples)) > LOUDNESS_BUFFERS) powers.shift();
    const levelDb = 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
    const jaw = followJaw(levelDb, elapsedMs, isVoice);
    doubtedMs = jaw > 0 && !isVoice ? doubtedMs + elapsedMs : 0;
    openness = doubtedMs > TRUST_LOUDNESS_MS ? 0 : jaw;
    level = clamp(1 + levelDb / METER_RANGE_DB, 0, 1);
  }

  function countTurns(elapsedMs: number) {
    if (openness === 0) {
      gapMs += elapsedMs;
      return;
    }
    if (gapMs >= PHRASE_GAP_MS) {
      if (phraseMs >= SHORTEST_PHRASE_MS) turn++;
      phraseMs = 0;
    }
    gapMs = 0;
    phraseMs += elapsedMs;
  }

  async function findShape(model: Shaper) {
    sinceShapeMs = 0;
    // If the model fails, the jaw carries on alone.
    const heard = await model.shape(window.slice()).catch(() => ({ viseme: shape, voice: 1 }));
    isVoice = heard.voice >= VOICE_CHANCE;
    if (heard.viseme !== 'rest') shape = heard.viseme;
    shaping = undefined;
    report();
  }

  return {
    hear(samples: Float32Array) {
      const elapsedMs = (samples.length * 1000) / MICROPHONE_RATE;
      moveJaw(samples, elapsedMs);
      countTurns(elapsedMs);
      report();

      if (!shaper) return;
      const latest = samples.subarray(-window.length);
      window.copyWithin(0, latest.length).set(latest, window.length - latest.length);
      sinceShapeMs += elapsedMs;
      // While the model is busy, sound slides past it. Nothing is queued.
      if (sinceShapeMs >= SHAPE_EVERY_MS) shaping ??= findShape(shaper);
    },

    /** Resolves once the earlier shaper is idle, and can be released. */
    async setShaper(next: Shaper | undefined) {
      shaper = next;
      window = new Float32Array(next?.windowSamples ?? 0);
      await shaping;
    },
  };
}

/** Every fourth sample says as much about loudness as all of them. */
function powerOf(samples: Float32Array): number {
  const stride = 4;
  let sum = 0;
  for (let index = 0; index < samples.length; index += stride) sum += (samples[index] ?? 0) ** 2;
  return sum / Math.max(1, samples.length / stride);
}
