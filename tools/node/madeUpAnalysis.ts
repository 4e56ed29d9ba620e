import { steadyBeats } from '../../src/analysis/beatTimes';
import { neutralIntensity } from '../../src/analysis/intensity';
import {
  type Analysis,
  FRAME_RATE_HZ,
  FULLY_OPEN,
  MODEL_VERSION,
  type Phrase,
  VISEMES,
} from '../../src/analysis/types';

const VOWELS = (['ah', 'ee', 'oh', 'oo'] as const).map((vowel) => VISEMES.indexOf(vowel));
const FRAMES_PER_VOWEL = 15;
const PHRASE_EVERY_MS = 3000;

/** Two-second phrases a second apart: 1 to 3 s, 4 to 6 s, and so on. */
export function evenPhrases(durationMs: number): Phrase[] {
  return Array.from({ length: Math.floor(durationMs / PHRASE_EVERY_MS) }, (_, index) => ({
    startMs: index * PHRASE_EVERY_MS + 1000,
    endMs: (index + 1) * PHRASE_EVERY_MS,
    voiceCount: 1,
  }));
}

/** An analysis for tests and benchmarks, with no model: loud vowels through every phrase. */
export function madeUpAnalysis(durationMs: number, phrases = evenPhrases(durationMs)): Analysis {
  const frameAt = (ms: number) => Math.ceil((ms * FRAME_RATE_HZ) / 1000);
  const row = () => new Uint8Array(frameAt(durationMs));
  const mouth = { visemes: row(), openness: row(), voiceCounts: row() };
  for (const { startMs, endMs, voiceCount } of phrases) {
    for (let frame = frameAt(startMs); frame < frameAt(endMs); frame++) {
      mouth.visemes[frame] = VOWELS[Math.floor(frame / FRAMES_PER_VOWEL) % VOWELS.length] ?? 0;
      mouth.openness[frame] = FULLY_OPEN * 0.8;
      mouth.voiceCounts[frame] = voiceCount;
    }
  }
  return {
    modelVersion: MODEL_VERSION,
    durationMs,
    mouth,
    phrases,
    phones: new Uint8Array(0),
    beatsMs: steadyBeats({ tempoBpm: 120, firstBeatMs: 0 }, durationMs),
    intensity: neutralIntensity(durationMs),
    loudnessLufs: null,
  };
}
