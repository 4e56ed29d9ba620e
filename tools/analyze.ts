import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { analyzeFile } from './node/analyzeFile';
import { lyricsFromFile } from './node/lyricsFromFile';
import { userPath } from './node/userPath';
import { tempoOf } from '../src/analysis/beatTimes';
import { toMs } from '../src/analysis/series';
import { type Analysis, FULLY_OPEN, VISEMES } from '../src/analysis/types';
import { shapesWithWords } from '../src/choreography/wordShapes';
import { timedLines } from '../src/lyrics/timedLines';

const USAGE = 'Usage: npm run analyze -- --out DIR [--backing] [--lyrics FILE] SONG...';

function describe({ durationMs, beatsMs, mouth, phrases }: Analysis) {
  const frames = Array.from(mouth.visemes, (viseme, frame) => ({
    tMs: toMs(frame),
    viseme: VISEMES[viseme],
    openness: Number(((mouth.openness[frame] ?? 0) / FULLY_OPEN).toFixed(3)),
    voiceCount: mouth.voiceCounts[frame],
  }));
  return { durationMs, tempoBpm: Number(tempoOf(beatsMs).toFixed(2)), beatsMs, frames, phrases };
}

async function describeWithLyrics(analysis: Analysis, lyricsFile: string) {
  const lyrics = await lyricsFromFile(userPath(lyricsFile), analysis);
  for (const line of lyrics.unsung ?? []) console.warn(`Not sung, and left out: ${line}`);
  const mouth = { ...analysis.mouth, visemes: shapesWithWords(analysis, lyrics) };
  const words = timedLines(lyrics, analysis).flatMap((line) => line.words);
  return { ...describe({ ...analysis, mouth }), words };
}

interface Options {
  backing: boolean;
  lyrics?: string;
}

async function analyzeInto(out: string, path: string, { backing: withBacking, lyrics }: Options) {
  const { analysis, vocalsWav, backingWav } = await analyzeFile(userPath(path), { withBacking });
  const base = join(out, parse(path).name);
  const description = lyrics ? await describeWithLyrics(analysis, lyrics) : describe(analysis);
  await writeFile(`${base}.json`, JSON.stringify(description));
  await writeFile(`${base}.vocals.wav`, vocalsWav);
  if (backingWav) await writeFile(`${base}.backing.wav`, backingWav);
  const { length } = analysis.phrases;
  const singing = length === 0 ? 'no singing found' : `phrases: ${length}`;
  console.log(`${base}.json: ${tempoOf(analysis.beatsMs).toFixed(1)} BPM, ${singing}`);
}

function fail(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: {
      out: { type: 'string' },
      backing: { type: 'boolean', default: false },
      lyrics: { type: 'string' },
    },
    allowPositionals: true,
  });
  if (!values.out || paths.length === 0) throw new Error(USAGE);
  if (values.lyrics && paths.length > 1) throw new Error('--lyrics goes with one song');
  const names = paths.map((path) => parse(path).name);
  const repeated = names.find((name, index) => names.indexOf(name) !== index);
  if (repeated) throw new Error(`Two files would both be written as ${repeated}.json`);

  const out = userPath(values.out);
  await mkdir(out, { recursive: true });
  for (const path of paths) {
    await analyzeInto(out, path, values).catch((error) => fail(`Couldn't analyze ${path}`, error));
  }
}

main().catch((error) => fail('analyze', error));
