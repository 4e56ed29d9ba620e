import { findBeats, type Passage } from './beats';
import { steadyBeats } from './beatTimes';
import { readPadded, stopIfCanceled } from './chunks';
import { openGraph } from './graph';
import { intensityLength, intensityOf } from './intensity';
import { measureLoudness } from './loudness';
import { MODEL_RATE } from './resampling';
import type { Analysis } from './types';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** Long enough to tell a tempo from, and short enough that it barely changes. */
const PASSAGE_SAMPLES = 10 * MODEL_RATE;
const CONTEXT_SAMPLES = 2 * MODEL_RATE;

/** An accompaniment this far below its song is only what the separator left of the voice. */
const NO_BAND_LU = 15;
const EASY_SWAY = { tempoBpm: 90, firstBeatMs: 0 };

/** What a song holds besides its singer. */
export async function hearMusic(
  models: Models,
  { song, accompaniment }: { song: Wav; accompaniment: Wav },
  signal?: AbortSignal,
): Promise<Pick<Analysis, 'beatsMs' | 'intensity' | 'loudnessLufs'>> {
  const { durationMs } = song;
  const length = intensityLength(durationMs);
  const loudnessLufs = await measureLoudness(models, song, signal);
  const bandLufs = await measureLoudness(models, accompaniment, signal);
  if (loudnessLufs === null || bandLufs === null || bandLufs < loudnessLufs - NO_BAND_LU) {
    return {
      loudnessLufs,
      beatsMs: steadyBeats(EASY_SWAY, durationMs),
      intensity: new Uint8Array(length),
    };
  }

  const { passages, levelsDb } = await hearBand(models, accompaniment, signal);
  const intensity = intensityOf(new Float32Array(levelsDb).subarray(0, length));
  const beatsMs = (await findBeats(passages)).filter((tMs) => tMs < durationMs);
  return { loudnessLufs, beatsMs, intensity };
}

async function hearBand(models: Models, accompaniment: Wav, signal?: AbortSignal) {
  const passages: Passage[] = [];
  const levelsDb: number[] = [];
  const graph = await openGraph(models, 'beats');
  try {
    for (let start = 0; start < accompaniment.frameCount; start += PASSAGE_SAMPLES) {
      stopIfCanceled(signal);
      const samples = await readPadded(
        accompaniment,
        start - CONTEXT_SAMPLES,
        PASSAGE_SAMPLES + 2 * CONTEXT_SAMPLES,
      );
      const { levels, ...passage } = await graph.run({ accompaniment: new models.Tensor(samples) });
      passages.push(passage);
      levelsDb.push(...levels);
    }
  } finally {
    await graph.release();
  }
  return { passages, levelsDb };
}
