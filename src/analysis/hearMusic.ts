import { measureLoudness } from './loudness';
import type { Analysis } from './types';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** What a song holds besides its singer. */
export async function hearMusic(
  models: Models,
  { song }: { song: Wav; accompaniment: Wav },
  signal?: AbortSignal,
): Promise<Pick<Analysis, 'loudnessLufs'>> {
  return { loudnessLufs: await measureLoudness(models, song, signal) };
}
