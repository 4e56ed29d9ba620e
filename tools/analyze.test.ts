import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from '../test/support/tempFolder';
import { TEST_SONG } from '../test/support/testSong';

const out = tempFolder();
let run;

function analyze(...args) {
  const command = ['--import', 'tsx', join(__dirname, 'analyze.ts'), ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

beforeAll(() => {
  const notAudio = join(tempFolder(), 'letter.mp3');
  writeFileSync(notAudio, 'Dear Great Pumpkin');
  run = analyze('--out', out, '--backing', notAudio, TEST_SONG.path);
});

test('a song gives a JSON file, its vocals and its backing, even after a file that failed', () => {
  expect(readdirSync(out).sort()).toEqual([
    'demo-song.backing.wav',
    'demo-song.json',
    'demo-song.vocals.wav',
  ]);
});

test('each frame is written with its time, shape, openness and voice count', () => {
  const { frames } = JSON.parse(readFileSync(join(out, 'demo-song.json'), 'utf8'));
  expect(frames[3]).toEqual({ tMs: 50, viseme: 'rest', openness: 0, voiceCount: 0 });
});

test('a file that is not audio is named, and fails the command', () => {
  expect(run).toMatchObject({ status: 1, stderr: expect.stringMatching(/analyze .*letter\.mp3/) });
});

test('with --lyrics, each word is timed within the line that sings it', () => {
  const folder = tempFolder();
  writeFileSync(join(folder, 'words.txt'), TEST_SONG.words);

  analyze('--out', folder, '--lyrics', join(folder, 'words.txt'), TEST_SONG.path);

  const { words } = JSON.parse(readFileSync(join(folder, 'demo-song.json'), 'utf8'));
  const lineOf = ({ startMs }) => TEST_SONG.phrases.findIndex(({ endMs }) => startMs < endMs) + 1;
  expect(words.map(lineOf)).toEqual([3, 3, 3, 3, 4, 4, 4, 6, 6, 6]);
});
