import { join } from 'node:path';

import { tempoOf } from './beatTimes';
import { hearMusic } from './hearMusic';
import { MODEL_RATE } from './resampling';
import { INTENSITY_RATE_HZ } from './types';
import { tempFolder } from '../../test/support/tempFolder';
import { TEST_SONG } from '../../test/support/testSong';
import { ffmpeg } from '../../tools/node/ffmpeg';
import { createNodeFiles } from '../../tools/node/files';
import { nodeModels } from '../../tools/node/models';
import { openWav } from '../sound/wav';

/** The test song's opening, through an ffmpeg filter. */
async function sound(filter) {
  const root = tempFolder();
  const format = ['-t', '18', '-ac', '1', '-ar', `${MODEL_RATE}`];
  await ffmpeg(['-i', TEST_SONG.path, '-af', filter, ...format, join(root, 'sound.wav')]);
  return openWav(createNodeFiles(root), 'sound.wav');
}

/** Each stem is the test song through a filter of its own. */
async function hear({ vocals = 'volume=0', band }) {
  const stems = { vocals: await sound(vocals), accompaniment: await sound(band) };
  return hearMusic(nodeModels, await sound('anull'), stems);
}

function meanIntensity({ intensity }, fromSecond, toSecond) {
  const part = intensity.subarray(fromSecond * INTENSITY_RATE_HZ, toSecond * INTENSITY_RATE_HZ);
  return part.reduce((sum, value) => sum + value) / part.length;
}

test('a band that plays a fifth faster has a beat a fifth faster', async () => {
  const { beatsMs } = await hear({ band: 'atempo=1.2' });
  expect(tempoOf(beatsMs) / TEST_SONG.tempoBpm).toBeCloseTo(1.2, 1);
});

test('a beat is found in the vocal stem too', async () => {
  const { beatsMs } = await hear({ vocals: 'atempo=1.2', band: 'volume=0' });
  expect(tempoOf(beatsMs) / TEST_SONG.tempoBpm).toBeCloseTo(1.2, 1);
});

test('the intensity goes to nothing in a break, though the singer goes on', async () => {
  const music = await hear({ vocals: 'anull', band: "volume=0:enable='between(t,9,11)'" });
  expect(meanIntensity(music, 9.3, 10.7)).toBe(0);
});

test('the intensity rises when the band swells', async () => {
  const music = await hear({ band: "volume=-6dB:enable='lt(t,11)'" });
  expect(meanIntensity(music, 12, 17) - meanIntensity(music, 5, 10)).toBeGreaterThan(50);
});

test('a trace of the voice in the accompaniment is no band', async () => {
  const music = await hear({ vocals: 'anull', band: 'volume=-25dB' });
  expect(meanIntensity(music, 0, 18)).toBe(0);
});
