import { stat } from 'node:fs/promises';
import { basename, dirname } from 'node:path';

import { nodeAssets } from './assets';
import { createNodeFiles } from './files';
import type { Analysis } from '../../src/analysis/types';
import { decodeText } from '../../src/lyrics/decodeText';
import { importLyrics } from '../../src/lyrics/importLyrics';
import { loadLyricsFile, type LyricsSource } from '../../src/lyrics/lyricsFile';
import type { Lyrics } from '../../src/show/direction';

export async function readLyricsSource(file: string, encoding?: string): Promise<LyricsSource> {
  const picked = { path: basename(file), sizeBytes: (await stat(file)).size };
  const bytes = await loadLyricsFile(createNodeFiles(dirname(file)), picked);
  return { name: picked.path, text: decodeText(bytes, encoding) };
}

/** What the app makes of a lyrics file, timed or plain, for this song. */
export async function lyricsFromFile(file: string, analysis: Analysis): Promise<Lyrics> {
  return importLyrics(await readLyricsSource(file), { assets: nodeAssets, analysis });
}
