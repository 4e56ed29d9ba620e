import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { ffmpeg } from '../../tools/node/ffmpeg';
import { launchApp } from '../support/launchApp';
import { press } from '../support/press';
import { posesAfter, stagePoses } from '../support/stagePoses';
import { tempFolder } from '../support/tempFolder';
import { TEST_SONG } from '../support/testSong';

const STEP_MS = 250;
const BAND_ALONE = [
  { startMs: 0, endMs: 3000 },
  { startMs: 20_000, endMs: 23_000 },
];

async function threeMinuteMp3() {
  const path = join(tempFolder(), 'song.mp3');
  await ffmpeg(['-stream_loop', '-1', '-i', TEST_SONG.path, '-t', '180', path]);
  return readFileSync(path);
}

async function importSong(name = 'Porch.m4a', bytes = TEST_SONG.bytes) {
  const services = await launchApp();
  services.picker.willPick(name, bytes);
  await press('New Show');
  await screen.findByLabelText('Edit pumpkin 1', {}, { timeout: 100_000 });
  return services;
}

async function castSix(mode) {
  for (let count = 1; count < 6; count++) await press('Increase Pumpkins');
  await press(mode, 'radio');
}

/** Plays the test song in the editor, and returns what the stage showed along the way. */
async function watch(services) {
  const frames = [];
  await press('Play');
  for (let tMs = STEP_MS; tMs < TEST_SONG.phrases.at(-1).endMs; tMs += STEP_MS) {
    frames.push({ tMs, poses: await posesAfter(services, STEP_MS) });
  }
  return frames;
}

const pumpkinsThat = (does, frames) =>
  [1, 2, 3, 4, 5, 6].filter((pumpkin) =>
    frames.some(({ poses }) => pumpkin <= poses.length && does(poses[pumpkin - 1])),
  );

const mouthsMovingIn =
  (frames) =>
  ({ startMs, endMs }) =>
    pumpkinsThat(
      (pose) => pose.mouth.openness > 0.05,
      frames.filter(({ tMs }) => startMs <= tMs && tMs <= endMs),
    );

const inEveryPhrase = (pumpkins) => TEST_SONG.phrases.map(() => pumpkins);

test('a three-minute mp3 opens with one pumpkin that sings every phrase', async () => {
  const services = await importSong('Porch.mp3', await threeMinuteMp3());

  const frames = await watch(services);

  expect(stagePoses()).toHaveLength(1);
  expect(TEST_SONG.phrases.map(mouthsMovingIn(frames))).toEqual(inEveryPhrase([1]));
});

test('the mouth rests while the band plays alone', async () => {
  const services = await importSong();

  const frames = await watch(services);

  expect(BAND_ALONE.flatMap(mouthsMovingIn(frames))).toEqual([]);
});

test('in Together all six mouths move on every phrase', async () => {
  const services = await importSong();
  await castSix('Together');

  const frames = await watch(services);

  expect(TEST_SONG.phrases.map(mouthsMovingIn(frames))).toEqual(inEveryPhrase([1, 2, 3, 4, 5, 6]));
});

test('in Solo only pumpkin 1 sings', async () => {
  const services = await importSong();
  await castSix('Solo');

  const frames = await watch(services);

  expect(TEST_SONG.phrases.map(mouthsMovingIn(frames))).toEqual(inEveryPhrase([1]));
});

test('in Solo pumpkins 2 to 6 sway', async () => {
  const services = await importSong();
  await castSix('Solo');

  const frames = await watch(services);

  expect(pumpkinsThat((pose) => Math.abs(pose.swayDeg) > 2, frames)).toEqual([2, 3, 4, 5, 6]);
});
