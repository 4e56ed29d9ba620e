import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeMidi } from 'midi-file';

import { tempFolder } from '../test/support/tempFolder';

function inspect(name, content, ...options) {
  const file = join(tempFolder(), name);
  writeFileSync(file, content);
  const command = ['--import', 'tsx', require.resolve('./inspect'), file, ...options];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

test('an .lrc file is printed as its lines, in the encoding given', () => {
  const { stdout } = inspect(
    'a.lrc',
    Buffer.from('[00:01.50]v2: Café', 'latin1'),
    '--encoding',
    'windows-1252',
  );

  expect(JSON.parse(stdout)).toEqual({ lines: [{ tMs: 1500, text: 'Café', singers: [2] }] });
});

test('a .kar file is printed as its length and its words', () => {
  const note = { channel: 0, noteNumber: 60, velocity: 90 };
  const track = [
    { deltaTime: 100, type: 'lyrics', text: 'Boo' },
    { deltaTime: 0, type: 'noteOn', ...note },
    { deltaTime: 100, type: 'noteOff', ...note },
    { deltaTime: 0, type: 'endOfTrack' },
  ];
  const midi = writeMidi({
    header: { format: 0, numTracks: 1, ticksPerBeat: 100 },
    tracks: [track],
  });

  const { stdout } = inspect('a.kar', Buffer.from(midi));

  expect(JSON.parse(stdout)).toEqual({ durationMs: 1000, lines: [{ tMs: 500, text: 'Boo' }] });
});

test("a broken file ends with the app's message and status 1", () => {
  expect(inspect('a.lrc', '[00:01]Fine\n[00:02 broken')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 2 has a broken timestamp'),
  });
});
