import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { readOptions } from './render/options';
import { brightestIn, hasWatermark, probeVideo } from '../test/support/probeVideo';
import { tempFolder } from '../test/support/tempFolder';
import { TEST_SONG } from '../test/support/testSong';

const render = (args) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'render.ts'), ...args], {
    encoding: 'utf8',
  });

test('the command renders part of a song with no watermark', () => {
  const out = join(tempFolder(), 'new folder', 'song.mp4');
  const args = [TEST_SONG.path, '--out', out, '--look', 'projector', '--from', '5', '--to', '5.2'];

  expect(render(args)).toMatchObject({ status: 0 });

  expect(probeVideo(out).picture).toMatchObject({ width: 1280, height: 720, nb_frames: '6' });
  expect(hasWatermark(out)).toBe(false);
});

test('--shape and --title give a square video with words at the top', () => {
  const out = join(tempFolder(), 'song.mp4');
  const args = [TEST_SONG.path, '--out', out, '--look', 'projector', '--to', '0.1'];

  render([...args, '--shape', 'square', '--title', 'Happy Halloween!']);

  expect(probeVideo(out).picture).toMatchObject({ width: 720, height: 720 });
  expect(brightestIn(out, { x: 0.1, y: 0.1, width: 0.15, height: 0.1 })).toBeGreaterThan(200);
});

test('several songs make a night in the projector look', () => {
  const options = readOptions(['one.mp3', 'two.mp3', '--out', 'night.mp4']);

  expect(options).toMatchObject({ isNight: true, style: { look: 'projector' } });
});

test('a folder given as --out is refused', () => {
  const { status, stderr } = render([TEST_SONG.path, '--out', tempFolder()]);

  expect(stderr).toMatch('--out must name a file');
  expect(status).toBe(1);
});

test.each([
  ['song.mp3', '--out'],
  ['song.mp3 --out a.mp4 --pumpkins 7', '--pumpkins'],
  ['song.mp3 --out a.mp4 --resolution 480', '--resolution'],
  ['song.mp3 --out a.mp4 --from 9 --to 3', '--to'],
  ['song.mp4 --out song.mp4', '--out'],
  ['song.mp3 --out a.mp4 --shape round', '--shape'],
  ['one.mp3 two.mp3 --out a.mp4 --lyrics a.lrc', '--lyrics'],
])('"%s" is refused, naming %s', (line, flag) => {
  expect(() => readOptions(line.split(' '))).toThrow(new RegExp(`^${flag}`));
});
