import { join } from 'node:path';

import { watchForeground } from './foreground';
import { makeVideo } from './makeVideo';
import { createPacer } from './pacer';
import { createFakeSystem } from '../../test/support/fakeSystem';
import { flashTimesMs, probeVideo, soundTimesMs } from '../../test/support/probeVideo';
import { tempFolder } from '../../test/support/tempFolder';
import { plainJpeg, TINY } from '../../test/support/tinyFrames';
import { createNodeEncoder } from '../../tools/node/encoder';
import { createNodeFiles } from '../../tools/node/files';

const FRAME_MS = 1000 / 30;
const BEEP_MS = 50;

const BLACK = plainJpeg('black');
const WHITE = plainJpeg('white');

/** A silent song that beeps at the given times. */
function beepingSong(timesMs, { durationMs, sampleRate, channels = 1 }) {
  const frameAt = (ms) => Math.round((ms * sampleRate) / 1000);
  async function read(first, wanted) {
    const samples = new Int16Array(
      Math.max(0, Math.min(wanted, frameAt(durationMs) - first)) * channels,
    );
    for (const ms of timesMs) {
      for (let frame = frameAt(ms); frame < frameAt(ms + BEEP_MS); frame++) {
        samples[(frame - first) * channels] = 20_000 * Math.sin(frame / 4);
      }
    }
    return samples;
  }
  return { durationMs, sampleRate, channels, read };
}

/** Makes a tiny video that flashes for one frame at each of its song's beeps. */
async function film(timesMs, sound, range = { startMs: 0, endMs: sound.durationMs }) {
  const root = tempFolder();
  const flashes = (tMs) => timesMs.some((ms) => Math.abs(tMs - ms) < FRAME_MS / 2);
  await makeVideo(createNodeFiles(root), createNodeEncoder(root), {
    drawer: { frameAt: (tMs) => (flashes(tMs) ? WHITE : BLACK) },
    song: beepingSong(timesMs, sound),
    range,
    format: TINY,
    path: 'video.mp4',
    pacer: createPacer(watchForeground(createFakeSystem()), new AbortController().signal),
    onProgress: () => {},
  });
  return join(root, 'video.mp4');
}

function expectFlashesAndBeepsAt(file, timesMs) {
  // A precision of -1 allows 5 ms, which is well within a frame.
  const onTime = timesMs.map((ms) => expect.closeTo(ms, -1));
  expect(flashTimesMs(file)).toEqual(onTime);
  expect(soundTimesMs(file).slice(0, timesMs.length)).toEqual(onTime);
}

test('picture and sound agree at the start and at the end of a 15-minute song', async () => {
  const file = await film([500, 899_500], { durationMs: 900_000, sampleRate: 8000 });

  expectFlashesAndBeepsAt(file, [500, 899_500]);
}, 300_000);

test('a part of a song starts with that part, in picture and in sound', async () => {
  const range = { startMs: 7000, endMs: 14_000 };

  const file = await film([2000, 7400, 13_000], { durationMs: 20_000, sampleRate: 44_100 }, range);

  expectFlashesAndBeepsAt(file, [400, 6000]);
});

test('no frame is lost where two clips meet, or at the end', async () => {
  const file = await film([], { durationMs: 5010, sampleRate: 44_100 });

  expect(probeVideo(file).picture).toMatchObject({ nb_frames: '151', avg_frame_rate: '30/1' });
});

test("the sound keeps the song's own rate and channels", async () => {
  const file = await film([], { durationMs: 1000, sampleRate: 48_000, channels: 2 });

  expect(probeVideo(file).sound).toMatchObject({ sample_rate: '48000', channels: 2 });
});

test('a song at a rate beyond AAC still makes a video', async () => {
  const file = await film([500], { durationMs: 1000, sampleRate: 192_000 });

  expectFlashesAndBeepsAt(file, [500]);
});
