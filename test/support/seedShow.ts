import { randomUUID } from 'node:crypto';

import { writeTone } from './writeTone';
import { encodeAnalysis } from '../../src/analysis/trackFile';
import { MODEL_VERSION } from '../../src/analysis/types';
import { writeWhole } from '../../src/lib/writeWhole';
import { newShow } from '../../src/show/newShow';
import { openLibrary } from '../../src/storage/library';
import * as paths from '../../src/storage/paths';
import { evenPhrases, madeUpAnalysis } from '../../tools/node/madeUpAnalysis';

/**
 * Stores a ready show without running the model. Call it before the app is launched.
 * Unless `phrases` are given, it sings from 1 to 3 s, 4 to 6 s, and so on.
 */
export async function seedShow(
  { database, files },
  {
    title = 'Test Song',
    durationMs = 10_000,
    phrases = evenPhrases(durationMs),
    modelVersion = MODEL_VERSION,
    porch,
    ...showFields
  } = {},
) {
  const library = await openLibrary({ database, files });
  const songId = randomUUID();
  const song = {
    id: songId,
    title,
    localPath: paths.sourcePath(songId, 'wav'),
    voicePath: null,
    durationMs,
    analysisState: 'ready',
    modelVersion,
  };
  const show = { ...newShow(randomUUID(), song), name: 'Test Show', ...showFields };
  const analysis = madeUpAnalysis(
    durationMs,
    phrases.map((phrase) => ({ voiceCount: 1, ...phrase })),
  );

  const derived = [paths.decodedPath, paths.vocalsPath, paths.accompanimentPath];
  for (const path of [song.localPath, ...derived.map((pathOf) => pathOf(songId))]) {
    await writeTone(files, path, durationMs);
  }
  await writeWhole(files, paths.trackPath(songId), (file) => file.append(encodeAnalysis(analysis)));

  library.songs.put(song);
  library.shows.put(show);
  if (porch) library.porch.update({ pumpkins: porch });
  await library.saved();
  return { showId: show.id, songId, show, song, analysis };
}
