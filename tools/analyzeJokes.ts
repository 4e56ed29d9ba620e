/** Writes each bundled joke's track file, so that the phone runs no model to tell one. */
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { analyzeFile } from './node/analyzeFile';
import { assetPath } from './node/assets';
import { ffmpeg } from './node/ffmpeg';
import { withTempFolder } from './node/withTempFolder';
import table from '../assets/jokes/jokes.json';
import { encodeAnalysis } from '../src/analysis/trackFile';

const SOUND_PATH = assetPath('jokes');

void withTempFolder(async (folder) => {
  const tracks = [];
  for (const { startMs, durationMs, lines } of table) {
    const path = join(folder, 'joke.wav');
    await ffmpeg(['-i', SOUND_PATH, '-ss', `${startMs}ms`, '-t', `${durationMs}ms`, path]);
    const { analysis } = await analyzeFile(path);
    const phrases = lines.map((line) => ({
      startMs: line.startMs,
      endMs: line.endMs,
      voiceCount: 1,
    }));
    // Phones serve only to time lyrics, and are ten times the size of the rest.
    const bytes = encodeAnalysis({ ...analysis, phrases, phones: new Uint8Array(0) });
    const trackFile = Buffer.from(bytes).toString('base64');
    tracks.push({ loudnessLufs: analysis.loudnessLufs, trackFile });
  }
  await writeFile(join(dirname(SOUND_PATH), 'tracks.json'), `${JSON.stringify(tracks, null, 2)}\n`);
});
