import { findBeats, type Passage } from './beats';
import { readPadded } from './chunks';
import { openGraph } from './graph';
import type { Stems } from './hearStems';
import { intensityLength, intensityOf } from './intensity';
import { measureLoudness } from './loudness';
import { MODEL_RATE } from './resampling';
import type { Analysis } from './types';
import { stopIfCanceled } from '../lib/watch';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** Long enough to tell a tempo from, and short enough that it barely changes. */
const PASSAGE_SAMPLES = 10 * MODEL_RATE;
const CONTEXT_SAMPLES = 2 * MODEL_RATE;

/** An accompaniment this far below its song is only what the separator left of the voice. */
const NO_BAND_LU = 15;

/** What a song holds besides its singer. */
export async function hearMusic(
  models: Models,
  song: Wav,
  stems: Stems,
  signal?: AbortSignal,
): Promise<Pick<Analysis, 'beatsMs' | 'intensity' | 'loudnessLufs'>> {
  const loudnessLufs = await measureLoudness(models, song, signal);
  const bandLufs = await measureLoudness(models, stems.accompaniment, signal);
  const hasBand =
    loudnessLufs !== null && bandLufs !== null && bandLufs > loudnessLufs - NO_BAND_LU;

  const { passages, levelsDb } = await hearPassages(models, stems, signal);
  const length = intensityLength(song.durationMs);
  return {
    loudnessLufs,
    intensity: hasBand ? intensityOf(levelsDb.subarray(0, length)) : new Uint8Array(length),
    beatsMs: (await findBeats(passages)).filter((tMs) => tMs < song.durationMs),
  };
}

async function hearPassages(models: Models, stems: Stems, signal?: AbortSignal) {
  const passages: Passage[] = [];
  const levelsDb: number[] = [];

  const read = async (stem: Wav, start: number) => {
    const frames = PASSAGE_SAMPLES + 2 * CONTEXT_SAMPLES;
    return new models.Tensor(await readPadded(stem, start - CONTEXT_SAMPLES, frames));
  };

  const graph = await openGraph(models, 'beats');
  try {
    for (let start = 0; start < stems.vocals.frameCount; start += PASSAGE_SAMPLES) {
      stopIfCanceled(signal);
      const { levels, ...passage } = await graph.run({
        vocals: await read(stems.vocals, start),
        accompaniment: await read(stems.accompaniment, start),
      });
      passages.push(passage);
      levelsDb.push(...levels);
    }
  } finally {
    await graph.release();
  }
  return { passages, levelsDb: new Float32Array(levelsDb) };
}
