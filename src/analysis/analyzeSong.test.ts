import { join } from 'node:path';

import { analyzeSong } from './analyzeSong';
import { tempoOf } from './beatTimes';
import { PHONE_RATE_HZ, phoneLogChance, PHONES, singingLogOdds } from './phones';
import { FULLY_OPEN, VISEMES } from './types';
import { soundInMemory } from '../../test/support/soundInMemory';
import { tempFolder } from '../../test/support/tempFolder';
import { TEST_SONG } from '../../test/support/testSong';
import { ffmpeg } from '../../tools/node/ffmpeg';
import { createNodeFiles } from '../../tools/node/files';
import { nodeModels } from '../../tools/node/models';
import { copyWav, openWav } from '../sound/wav';

const PATHS = { wavPath: 'song.wav', vocalsPath: 'vocals.wav', accompanimentPath: 'band.wav' };
const SONG = ['-i', TEST_SONG.path];
/** Three sung lines. */
const OPENING = [...SONG, '-t', '15.6'];

/** Adds two channels that repeat the instrumental opening. */
const BAND_ALONE_TOO = 'asplit[song][copy];[copy]atrim=0:3.5,aloop=3:1e6[band];[song][band]amerge';

const near = (ms) => expect.closeTo(ms, -Math.log10(2 * 250));
const nearTo = ({ startMs, endMs }) => ({ startMs: near(startMs), endMs: near(endMs) });

const generated = (source) => ['-f', 'lavfi', '-i', source];

async function storageWith(ffmpegArgs) {
  const root = tempFolder();
  await ffmpeg([...ffmpegArgs, join(root, PATHS.wavPath)]);
  return createNodeFiles(root);
}

async function analyze(ffmpegArgs, job = {}) {
  const files = await storageWith(ffmpegArgs);
  const analysis = await analyzeSong({ files, models: nodeModels }, { ...PATHS, ...job });
  const read = async (path) => (await openWav(files, path)).read(0, Infinity);
  const [song, vocals, band] = await Promise.all(Object.values(PATHS).map(read));
  return { ...analysis, song, vocals, band, stems: vocals.map((sample, n) => sample + band[n]) };
}

function level(samples, fromMs = 0, toMs = Infinity) {
  const part = samples.subarray(fromMs * 16, toMs * 16);
  return Math.sqrt(part.reduce((sum, sample) => sum + sample * sample, 0) / part.length);
}

describe('the test song', () => {
  const progress = [];
  let result;

  beforeAll(async () => {
    result = await analyze(SONG, { onProgress: (step) => progress.push(step) });
  });

  test('has a phrase for each sung line, within a quarter of a second', () => {
    expect(result.phrases).toMatchObject(TEST_SONG.phrases.map(nearTo));
  });

  test('has one voice in its solo lines and several in its harmonies', () => {
    const areShared = (phrases) => phrases.map(({ voiceCount }) => voiceCount > 1);
    expect(areShared(result.phrases)).toEqual(areShared(TEST_SONG.phrases));
  });

  test('uses all eight mouth shapes', () => {
    expect(new Set(result.mouth.visemes).size).toBe(VISEMES.length);
  });

  test('has sixty frames a second', () => {
    expect(result.mouth.visemes.length).toBe(Math.ceil((result.durationMs * 60) / 1000));
  });

  test('has chances of its phones that add up to one', () => {
    const chances = PHONES.map((_, phone) => Math.exp(phoneLogChance(result.phones, 300, phone)));
    expect(chances.reduce((sum, chance) => sum + chance)).toBeCloseTo(1, 1);
  });

  test('has odds of singing that turn from against to for at its first line', () => {
    const start = Math.round((TEST_SONG.phrases[0].startMs * PHONE_RATE_HZ) / 1000);
    const around = [start - 25, start + 25].map((frame) => singingLogOdds(result.phones, frame));
    expect(around.map(Math.sign)).toEqual([-1, 1]);
  });

  test('has the tempo of its backing', () => {
    expect(tempoOf(result.beatsMs)).toBeCloseTo(TEST_SONG.tempoBpm, 0);
  });

  test('keeps its instrumental opening out of the vocal stem', () => {
    expect(level(result.vocals, 0, 3500)).toBeLessThan(level(result.band, 0, 3500) / 10);
  });

  test('reports each stage from start to finish, in order', () => {
    const ends = progress.filter(({ fraction }) => fraction === 0 || fraction === 1);
    expect(ends.map(({ stage, fraction }) => `${stage} ${fraction}`).join(', ')).toBe(
      'separating 0, separating 1, shaping 0, shaping 1',
    );
  });
});

test.each([
  ['mono at 8 kHz', ['-ac', '1', '-ar', '8000']],
  ['5.1 at 96 kHz', ['-ac', '6', '-ar', '96000']],
  ['30 dB quieter', ['-af', 'volume=-30dB']],
])('the same lines are found when the song is %s', async (_, conversion) => {
  expect((await analyze([...OPENING, ...conversion])).phrases).toHaveLength(3);
});

describe.each([
  ['one channel inverted', 'pan=stereo|c0=c0|c1=-1*c1'],
  ['its level 45 dB down', 'volume=-45dB'],
  ['its singer on the left', `${BAND_ALONE_TOO},pan=stereo|c0=c0|c1=c2`],
  ['its singer on the right', `${BAND_ALONE_TOO},pan=stereo|c0=c2|c1=c0`],
])('a mix with %s', (_, filter) => {
  let result;

  beforeAll(async () => {
    result = await analyze([...SONG, '-t', '7.6', '-af', filter]);
  });

  test('has its singer in the vocal stem', () => {
    expect(level(result.vocals, 4000, 7000)).toBeGreaterThan(level(result.stems, 4000, 7000) / 2);
  });

  test('is sung throughout its line', () => {
    expect(result.mouth.visemes.subarray(4 * 60, 7 * 60)).not.toContain(VISEMES.indexOf('rest'));
  });

  test('opens the mouth wide', () => {
    expect(Math.max(...result.mouth.openness)).toBe(FULLY_OPEN);
  });
});

test.each([110, 300.125, 500])(
  'a solo with a loud echo after %i ms is one voice',
  async (delayMs) => {
    const { phrases } = await analyze([...OPENING, '-af', `aecho=1:0.6:${delayMs}:0.5`]);
    expect(new Set(phrases.map(({ voiceCount }) => voiceCount))).toEqual(new Set([1]));
  },
);

test('the two stems add up to the song, across chunks too', async () => {
  const { song, stems } = await analyze([...SONG, '-t', '22', '-ac', '1', '-ar', '16000']);
  expect(level(song.map((sample, n) => sample - stems[n]))).toBeLessThan(1);
});

test('a line after a long silence keeps its time', async () => {
  const { phrases } = await analyze([...SONG, '-af', 'atrim=0:7.6,adelay=25s:all=1']);
  expect(phrases).toMatchObject([{ startMs: near(25_000 + TEST_SONG.phrases[0].startMs) }]);
});

test('a singer at one side gets the vocal stem of that channel alone', async () => {
  const stemOf = async (filter) => (await analyze([...SONG, '-t', '7.6', '-af', filter])).vocals;
  const apart = await stemOf(`${BAND_ALONE_TOO},pan=stereo|c0=c2|c1=c0`);
  const alone = await stemOf('pan=mono|c0=c0');
  expect(level(apart.map((sample, n) => sample - alone[n]))).toBeLessThan(level(alone) / 100);
});

test('a centered singer is heard over a band whose channels cancel', async () => {
  const wideBand = `${BAND_ALONE_TOO},pan=stereo|c0=0.1*c0+0.9*c2|c1=0.1*c0-0.9*c2`;
  const { vocals } = await analyze([...SONG, '-t', '7.6', '-af', wideBand]);
  expect(level(vocals, 4000, 7000)).toBeGreaterThan(10 * level(vocals, 0, 3000));
});

test('a band that starts out of digital silence stays out of the vocal stem', async () => {
  const { vocals, band } = await analyze([...SONG, '-af', 'atrim=1:3.5,adelay=2s:all=1']);
  expect(level(vocals)).toBeLessThan(level(band) / 10);
});

test('a sound shorter than a model window gives stems of its own length', async () => {
  expect((await analyze(generated('sine=d=0.05'))).vocals).toHaveLength(800);
});

test('sound in only the center channel of 5.1 is heard', async () => {
  const { stems } = await analyze(generated('sine=d=0.5,pan=5.1|FC=c0'));
  expect(level(stems)).toBeGreaterThan(100);
});

test.each([
  ['an instrumental', [...SONG, '-t', '3.5']],
  ['silence', generated('anullsrc=d=3')],
  ['noise', generated('anoisesrc=d=3:c=pink:seed=1')],
  ['a beep', generated('sine=f=1000:d=0.5')],
])('%s has no singing', async (_, sound) => {
  expect((await analyze(sound)).phrases).toEqual([]);
});

describe('a silent voice recorded over a song', () => {
  let result;

  beforeAll(async () => {
    const files = await storageWith(OPENING);
    const silence = soundInMemory({ sampleRate: 16_000, channels: 1 }, new Int16Array(15_600 * 16));
    await copyWav(files, 'voice.wav', silence);
    result = await analyzeSong({ files, models: nodeModels }, { ...PATHS, voicePath: 'voice.wav' });
  });

  test('has the phrases of the voice', () => {
    expect(result.phrases).toEqual([]);
  });

  test('has the beat of the song', () => {
    expect(tempoOf(result.beatsMs) / TEST_SONG.tempoBpm).toBeCloseTo(1, 1);
  });

  test('has the loudness of the song', () => {
    expect(result.loudnessLufs).toBeGreaterThan(-20);
  });
});

describe.each(['separating', 'shaping'])('canceling while %s', (canceledStage) => {
  const releases = [];
  let files;

  beforeAll(async () => {
    files = await storageWith(OPENING);
    const open = async (...args) => {
      const session = await nodeModels.open(...args);
      releases.push(jest.spyOn(session, 'release'));
      return session;
    };
    const controller = new AbortController();
    const onProgress = ({ stage }) => stage === canceledStage && controller.abort();
    const job = { ...PATHS, signal: controller.signal, onProgress };
    await analyzeSong({ files, models: { ...nodeModels, open } }, job).catch(() => {});
  });

  test('leaves no stems', async () => {
    expect(await files.list('')).toEqual([PATHS.wavPath]);
  });

  test('releases every model session', () => {
    expect(new Set(releases.map((release) => release.mock.calls.length))).toEqual(new Set([1]));
  });
});
