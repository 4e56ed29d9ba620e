import type { Files } from '../services/files';
import type { Song } from '../show/song';

/** Two recordings of one size and length differ within this much of their middles. */
const COMPARED_BYTES = 65_536;

async function fingerprintOf(files: Files, { localPath }: Song): Promise<string | null> {
  const size = await files.sizeOf(localPath);
  if (!size) return null;
  const middle = await files.read(localPath, {
    offset: Math.floor(size / 2),
    length: COMPARED_BYTES,
  });
  return `${size}:${middle.join()}`;
}

/** The one among `others` that was made from the same file as `song`, if any. */
export async function findSameSong(files: Files, song: Song, others: readonly Song[]) {
  for (const other of others.filter(({ durationMs }) => durationMs === song.durationMs)) {
    if ((await fingerprintOf(files, other)) === (await fingerprintOf(files, song))) return other;
  }
  return undefined;
}
