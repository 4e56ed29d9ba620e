import { createJaw } from './jaw';
import { createNoiseGuard } from './noiseGuard';
import { WITHOUT_MODEL } from './shapeFinder';
import type { LiveShape } from '../../analysis/liveShaper';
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

const METER_RANGE_DB = 60;

/** Follows a live voice. The jaw needs only loudness, so it never waits for the model's shape. */
export function createLiveMouth(onVoice: (voice: Voice) => void) {
  const followJaw = createJaw();
  const admits = createNoiseGuard();
  const powers: number[] = [];
  let shape = WITHOUT_MODEL;
  let loudness = { openness: 0, level: 0 };
  let phrase: LivePhrase = { turn: 0, sungMs: 0, gapMs: Infinity };

  function report() {
    const isConsonant = QUIET_SHAPES.includes(shape.viseme) && phrase.gapMs < CONSONANT_MS;
    const viseme = loudness.openness > 0 || isConsonant ? shape.viseme : 'rest';
    onVoice({ ...loudness, viseme, turn: phrase.turn });
  }

  function hear(samples: Float32Array) {
    const elapsedMs = (samples.length * 1000) / MICROPHONE_RATE;
    powers.push(powerOf(samples));
    if (powers.length > LOUDNESS_BUFFERS) powers.shift();
    const levelDb = 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
    const isVoice = shape.voice >= VOICE_CHANCE;
    const jaw = followJaw(levelDb, elapsedMs, isVoice);
    const openness = admits(jaw > 0, isVoice, elapsedMs) ? jaw : 0;
    loudness = { openness, level: clamp(1 + levelDb / METER_RANGE_DB, 0, 1) };
    phrase = advance(phrase, openness > 0, elapsedMs);
    report();
  }

  function setShape(found: LiveShape, ageMs: number) {
    const isOfPhrase = phrase.gapMs < PHRASE_GAP_MS && phrase.sungMs - ageMs >= MODEL_CATCH_UP_MS;
    shape = isOfPhrase ? found : { ...found, viseme: WITHOUT_MODEL.viseme };
    report();
  }

  return { hear, setShape };
}

type LivePhrase = { turn: number; sungMs: number; gapMs: number };

function advance({ turn, sungMs, gapMs }: LivePhrase, isSung: boolean, ms: number): LivePhrase {
  if (!isSung) return { turn, sungMs, gapMs: gapMs + ms };
  if (gapMs < PHRASE_GAP_MS) return { turn, sungMs: sungMs + ms, gapMs: 0 };
  return { turn: sungMs >= SHORTEST_PHRASE_MS ? turn + 1 : turn, sungMs: ms, gapMs: 0 };
}

/** Every fourth sample says as much about loudness as all of them. */
export function powerOf(samples: Float32Array): number {
  const stride = 4;
  let sum = 0;
  for (let index = 0; index < samples.length; index += stride) sum += (samples[index] ?? 0) ** 2;
  return sum / Math.max(1, samples.length / stride);
}
