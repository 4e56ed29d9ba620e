import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from '../test/support/tempFolder';
import { TEST_SONG } from '../test/support/testSong';

const out = tempFolder();
let run;

beforeAll(() => {
  const notAudio = join(tempFolder(), 'letter.mp3');
  writeFileSync(notAudio, 'Dear Great Pumpkin');
  const args = [join(__dirname, 'analyze.ts'), '--out', out, '--backing', notAudio, TEST_SONG.path];
  run = spawnSync(process.execPath, ['--import', 'tsx', ...args], { encoding: 'utf8' });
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
