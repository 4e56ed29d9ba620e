import { join } from 'node:path';

import { BadPictureError } from './checkPicture';
import { framesIn } from './format';
import { FRAMES_PER_CLIP, makeVideo } from './makeVideo';
import { showStep } from './steps';
import { flashTimesMs, probeVideo, soundTimesMs } from '../../test/support/probeVideo';
import { createTestServices } from '../../test/support/services';
import { tempFolder } from '../../test/support/tempFolder';
import { plainJpeg, TINY } from '../../test/support/tinyFrames';
import { unpaced } from '../../tools/node/unpaced';
import { writeWhole } from '../lib/writeWhole';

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

/** `make` makes a tiny video of a song's range, white unless its order says otherwise. */
function openMaker(sound, range = { startMs: 0, endMs: sound.durationMs }) {
  const root = tempFolder();
  const services = createTestServices(root);
  const make = (order) =>
    makeVideo(services, {
      drawer: { draw: () => WHITE },
      frameCount: framesIn(range),
      sounds: [{ ...showStep({}, sound.durationMs, range), sound }],
      format: TINY,
      path: 'video.mp4',
      folder: 'clips',
      recipe: 'as before',
      pacer: unpaced,
      onProgress: () => {},
      ...order,
    });
  return { services, make, file: join(root, 'video.mp4') };
}

/** Starting ffmpeg for each of a long song's black clips would take most of a minute. */
function encodeEqualClipsOnce({ files, video: { encoder } }) {
  const { encodeClip } = encoder;
  const encoded = new Map();
  encoder.encodeClip = async (path, format, draw) => {
    const frames = [];
    await draw(async (jpeg) => frames.push(jpeg));
    const key = frames.map((jpeg) => jpeg === WHITE).join();
    if (encoded.has(key)) return writeWhole(files, path, (file) => file.append(encoded.get(key)));

    await encodeClip(path, format, async (addFrame) => {
      for (const jpeg of frames) await addFrame(jpeg);
    });
    encoded.set(key, await files.read(path));
  };
}

/** Makes a video that flashes for one frame at each of its song's beeps. */
async function film(timesMs, sound, range) {
  const { services, make, file } = openMaker(beepingSong(timesMs, sound), range);
  encodeEqualClipsOnce(services);
  const flashes = timesMs.map((ms) => Math.round((ms - (range?.startMs ?? 0)) / FRAME_MS));
  await make({ drawer: { draw: (frame) => (flashes.includes(frame) ? WHITE : BLACK) } });
  return file;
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

test('an encoder that writes another picture than it was given makes no video', async () => {
  const { services, make } = openMaker(beepingSong([], { durationMs: 1000, sampleRate: 8000 }));
  const { encoder } = services.video;
  const { encodeClip } = encoder;
  encoder.encodeClip = (path, format, draw) =>
    encodeClip(path, format, (addFrame) => draw(() => addFrame(BLACK)));

  await expect(make()).rejects.toThrow(BadPictureError);

  expect(await services.files.list('')).toEqual(['clips/recipe.json']);
});

test('a video that was killed in its second clip carries on from that clip', async () => {
  const { make, file } = openMaker(beepingSong([], { durationMs: 6000, sampleRate: 8000 }));
  await new Promise((onKilled) => {
    let clips = 0;
    const inForeground = (step) =>
      ++clips === 1 ? unpaced.inForeground(step) : new Promise(() => onKilled());
    void make({ pacer: { ...unpaced, inForeground } });
  });
  const draw = jest.fn(() => WHITE);

  await make({ drawer: { draw } });

  expect(draw).toHaveBeenNthCalledWith(1, FRAMES_PER_CLIP);
  expect(probeVideo(file).picture.nb_frames).toBe('180');
});

test('a video whose encoder failed at the end draws nothing again', async () => {
  const { services, make } = openMaker(beepingSong([], { durationMs: 1000, sampleRate: 8000 }));
  jest.spyOn(services.video.encoder, 'join').mockRejectedValueOnce(new Error('No space left'));
  await expect(make()).rejects.toThrow('No space left');
  const draw = jest.fn(() => WHITE);

  await make({ drawer: { draw } });

  expect(draw).not.toHaveBeenCalled();
});
