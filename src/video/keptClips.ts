import { writeWhole } from '../lib/writeWhole';
import type { Files } from '../services/files';

/** A folder for each unfinished video. Unlike other scratch files, these outlast a launch. */
export const CLIPS_FOLDER = 'cache/clips';

export const clipsFolder = (jobId: string) => `${CLIPS_FOLDER}/${jobId}`;

export const clipPath = (folder: string, firstFrame: number) => `${folder}/clip-${firstFrame}.mp4`;

export async function countClips(files: Files, folder: string): Promise<number> {
  return (await files.namesIn(folder)).filter((name) => name.startsWith('clip-')).length;
}

/** A record's fields come in another order once it has been stored and read back. */
function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Empties the folder, unless what an earlier run left there was made from the same `recipe`. */
export async function keepClipsOf(files: Files, folder: string, recipe: unknown): Promise<void> {
  const path = `${folder}/recipe.json`;
  const wanted = new TextEncoder().encode(JSON.stringify(recipe, withSortedKeys));
  if ((await files.sizeOf(path)) === wanted.length) {
    const kept = await files.read(path);
    if (kept.every((byte, index) => byte === wanted[index])) return;
  }
  await files.remove(folder);
  await writeWhole(files, path, (writer) => writer.append(wanted));
}
