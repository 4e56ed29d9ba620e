import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { midiFile, note } from '../test/support/midiFile';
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
  const midi = midiFile([[{ tick: 500, type: 'lyrics', text: 'Boo' }, note(500, 500)]]);

  const { stdout } = inspect('a.kar', midi);

  expect(JSON.parse(stdout)).toEqual({ durationMs: 1000, lines: [{ tMs: 500, text: 'Boo' }] });
});

test("a broken file ends with the app's message and status 1", () => {
  expect(inspect('a.lrc', '[00:01]Fine\n[00:02 broken')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 2 has a broken timestamp'),
  });
});
