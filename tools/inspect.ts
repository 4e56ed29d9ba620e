// Prints what the app's readers make of an .lrc, .srt, .vtt, .mid or .kar file.
import { basename, dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { createNodeFiles } from './node/files';
import { readLyricsSource } from './node/lyricsFromFile';
import { userPath } from './node/userPath';
import { loadMidiFile } from '../src/karaoke/midi/loadMidiFile';
import { readMidi } from '../src/karaoke/midi/readMidi';
import { textOf } from '../src/karaoke/prompter';
import { ENCODINGS, NotUnicodeError } from '../src/lyrics/decodeText';
import { requireTimedLyrics } from '../src/lyrics/lyricsFile';

const USAGE = 'Usage: npm run inspect -- FILE [--encoding LABEL]';

async function inspect(file: string, encoding?: string) {
  const name = basename(file);
  const midi = await loadMidiFile(createNodeFiles(dirname(file)), { name, path: name });
  if (midi) {
    const { durationMs, lines } = await readMidi(midi, encoding);
    return {
      durationMs,
      lines: lines.map(({ startMs, syllables }) => ({ tMs: startMs, text: textOf(syllables) })),
    };
  }
  return { lines: requireTimedLyrics(await readLyricsSource(file, encoding)).lines };
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string' } },
  });
  const [file, ...others] = positionals;
  if (!file || others.length > 0) throw new Error(USAGE);
  const result = await inspect(userPath(file), values.encoding);
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  if (error instanceof NotUnicodeError) {
    console.error(`Pass --encoding with one of: ${ENCODINGS.map(({ label }) => label).join(', ')}`);
  }
  process.exitCode = 1;
});
