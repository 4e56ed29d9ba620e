import { createJaw } from './jaw';
import { createNoiseGuard } from './noiseGuard';
import type { LiveShape, LiveShaper } from '../../analysis/liveShaper';
import { PHRASE_GAP_MS } from '../../analysis/phrases';
import type { Viseme } from '../../analysis/types';
import { clamp } from '../../lib/curves';
import { MICROPHONE_RATE } from '../../services/microphone';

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

/** A cough or a click is shorter than this, and costs nobody their turn. */
const SHORTEST_PHRASE_MS = 200;

/** Loudness is taken over two buffers, which span a whole period of a bass voice or mains hum. */
const LOUDNESS_BUFFERS = 2;

const VOICE_CHANCE = 0.5;

/** The lips meet in near silence, so these shapes may outlast the voice by a consonant's length. */
const QUIET_SHAPES: Viseme[] = ['mbp', 'fv'];
const CONSONANT_MS = 160;

/** As a phrase begins the model still gives the shape of the silence, which must not hold the jaw. */
const MODEL_CATCH_UP_MS = 50;

const WITHOUT_MODEL: LiveShape = { viseme: 'ah', voice: 1 };
const METER_RANGE_DB = 60;

/** Follows a live voice. The jaw needs only loudness, so it works before the shaper has loaded. */
export function createLiveMouth(onVoice: (voice: Voice) => void) {
  const followJaw = createJaw();
  const admits = createNoiseGuard();
  const powers: number[] = [];
  let shaper: LiveShaper | undefined;
  let window = new Float32Array(0);
  let shaping: Promise<void> | undefined;
  let hasNewSound = false;
  let heard = WITHOUT_MODEL;
  let modelHeardPhrase = false;
  let openness = 0;
  let level = 0;
  let turn = 0;
  let phraseMs = 0;
  let gapMs = Infinity;

  function visemeNow(): Viseme {
    const { viseme } = heard;
    if (openness > 0) return modelHeardPhrase ? viseme : WITHOUT_MODEL.viseme;
    return QUIET_SHAPES.includes(viseme) && gapMs < CONSONANT_MS ? viseme : 'rest';
  }

  const report = () => onVoice({ viseme: visemeNow(), openness, level, turn });

  function moveJaw(samples: Float32Array, elapsedMs: number) {
    if (powers.push(powerOf(samples)) > LOUDNESS_BUFFERS) powers.shift();
    const levelDb = 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
    const isVoice = heard.voice >= VOICE_CHANCE;
    const jaw = followJaw(levelDb, elapsedMs, isVoice);
    openness = admits(jaw > 0, isVoice, elapsedMs) ? jaw : 0;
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

  function giveUpShapes(error: unknown): LiveShape {
    console.warn('The live model failed, so the jaw carries on alone', error);
    shaper = undefined;
    return WITHOUT_MODEL;
  }

  async function findShape(model: LiveShaper) {
    hasNewSound = false;
    const isInPhrase = gapMs < PHRASE_GAP_MS && phraseMs >= MODEL_CATCH_UP_MS;
    heard = await model.shape(window.slice()).catch(giveUpShapes);
    modelHeardPhrase = isInPhrase;
    report();
    // Buffers come in bursts on iOS, so the answer may be out of date already.
    shaping = shaper && hasNewSound ? findShape(shaper) : undefined;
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
      hasNewSound = true;
      // While the model is busy, sound slides past it. Nothing is queued.
      shaping ??= findShape(shaper);
    },

    /** Resolves once the earlier shaper is idle, and can be released. */
    async setShaper(next: LiveShaper | undefined) {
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
