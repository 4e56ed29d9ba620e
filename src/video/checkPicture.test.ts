import { execFileSync } from 'node:child_process';

import { looksAlike } from './checkPicture';
import { loadSkia } from '../../tools/node/skia';

const SIZE = '360x360';

const ffmpeg = (args, input) =>
  new Uint8Array(execFileSync('ffmpeg', ['-v', 'error', ...args.split(' '), '-'], { input }));

/** A small orange face on black, as the planes that an encoder is handed. */
const PLANES = ffmpeg(
  `-f lavfi -i color=black:size=${SIZE},drawbox=150:150:60:40:0xFF861E:fill -frames:v 1 -f rawvideo`,
);

function jpegOf({ size = SIZE, filter = 'null', quality = 2 } = {}) {
  const input = `-f rawvideo -pix_fmt yuv420p -s ${size} -i -`;
  return ffmpeg(`${input} -frames:v 1 -vf ${filter} -q:v ${quality} -f mjpeg`, PLANES);
}

test.each([
  ['compressed hard', { quality: 31 }],
  ['decoded by another color standard', { filter: 'colormatrix=bt709:bt601' }],
])('a picture that is %s passes', async (_, fault) => {
  expect(looksAlike(await loadSkia(), jpegOf(), jpegOf(fault))).toBe(true);
});

test.each([
  ['rows of the wrong length', { size: '352x360' }],
  ['its color planes swapped', { filter: 'swapuv' }],
  ['no color', { filter: 'hue=s=0' }],
])('a picture with %s is caught, though most of it is black', async (_, fault) => {
  expect(looksAlike(await loadSkia(), jpegOf(), jpegOf(fault))).toBe(false);
});
