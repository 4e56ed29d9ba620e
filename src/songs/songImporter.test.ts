import fc from 'fast-check';

import { inspectFile } from './inspectFile';
import { ImportError } from './songErrors';
import { encodeSound, encodeVideo } from '../../test/support/encodeSound';
import { pickTone } from '../../test/support/pickTone';
import { createTestServices } from '../../test/support/services';
import { openApp } from '../openApp';
import { wavHeader } from '../sound/wav';

const MINUTE_MS = 60_000;

async function pick({ picker }, name, bytes) {
  picker.willPick(name, bytes);
  const [file] = await picker.pickSongs('files');
  await file.copy();
  return file;
}

/** Imports what `choose` picks on a new phone. */
async function importFrom(choose) {
  const services = createTestServices();
  const { library, songs } = await openApp(services);
  const picked = await choose(services);
  const error = await songs.importFile(picked).catch((thrown) => thrown);
  return { services, library, error, song: library.songs.all()[0] };
}

const importBytes = (name, bytes) => importFrom((phone) => pick(phone, name, bytes));
const firstHalf = (bytes) => bytes.slice(0, bytes.length / 2);
const tenSeconds = (extension, options = []) =>
  encodeSound(extension, { source: 'sine=duration=10', options });

/** An ID3 tag of 2 MB, as a large cover makes. Its size is in bytes of seven bits. */
const LARGE_TAG = Buffer.concat(
  [Buffer.from('ID3'), Uint8Array.of(3, 0, 0, 1, 0, 0, 0)],
  10 + 2 ** 21,
);

const NO_HEADERS = ['-write_xing', '0', '-id3v2_version', '0'];

test.each([
  ['mp3', ['-ar', '22050']],
  ['m4a', ['-ac', '2']],
  ['aac', []],
  ['wav', ['-ar', '96000', '-ac', '6', '-c:a', 'pcm_s24le']],
])('a one-second %s file becomes a one-second song', async (extension, options) => {
  const bytes = await encodeSound(extension, { options });

  const { song } = await importFrom((phone) => pick(phone, `Boo.${extension}`, bytes));

  expect(song.durationMs / 1000).toBeCloseTo(1, 1);
});

test('an import makes a one-pumpkin show named after the file', async () => {
  const { library } = await importFrom((phone) => pickTone(phone, { name: 'Monster Mash.wav' }));

  expect(library.shows.all()).toMatchObject([{ name: 'Monster Mash', pumpkinCount: 1 }]);
});

test('an odd file name survives a relaunch as text', async () => {
  const title = '\uFFFD../"Boo" 100% 🎃';
  const { services } = await importFrom((phone) => pickTone(phone, { name: `${title}.wav` }));

  const { library } = await openApp(services);

  expect(library.songs.all()).toMatchObject([{ title }]);
});

test('a song of exactly 15 minutes is taken', async () => {
  const { song } = await importFrom((phone) => pickTone(phone, { durationMs: 15 * MINUTE_MS }));

  expect(song.durationMs).toBe(15 * MINUTE_MS);
});

test.each(['mp3', 'm4a', 'flac', 'opus'])(
  "an %s file's tags name the song and its artist",
  async (extension) => {
    const options = ['-metadata', 'title=Fête des monstres 🎃', '-metadata', 'artist=Привидения'];

    const { song } = await importBytes(
      `AUD-20261030-WA0007.${extension}`,
      await encodeSound(extension, { options }),
    );

    expect(song).toMatchObject({ title: 'Fête des monstres 🎃', artist: 'Привидения' });
  },
);

test('an mp3 with a 2 MB tag is taken even if it is named .m4a', async () => {
  const bytes = Buffer.concat([LARGE_TAG, await encodeSound('mp3', { options: NO_HEADERS })]);

  const { song } = await importBytes('Boo.m4a', bytes);

  expect(song.durationMs / 1000).toBeCloseTo(1, 0);
});

test.each(['mov', 'webm', 'mpg'])('of a %s video, only the sound is kept', async (extension) => {
  const { services, song } = await importBytes(`Party.${extension}`, await encodeVideo(extension));

  expect(await services.files.list('songs')).toEqual([`songs/${song.id}/source.m4a`]);
});

test('a video that was trimmed is not taken for cut short', async () => {
  const bytes = await encodeVideo('mp4', ['-output_ts_offset', '-0.7']);

  expect((await importBytes('Trimmed.mp4', bytes)).song.isCutShort).toBe(false);
});

test('a short mp3 with a quiet opening and no stated length is taken whole', async () => {
  const source = 'anoisesrc=duration=20,adelay=20000';
  const bytes = await encodeSound('mp3', { source, options: ['-q:a', '0', ...NO_HEADERS] });

  expect((await importBytes('Quiet opening.mp3', bytes)).song.isCutShort).toBe(false);
});

test.each([
  ['a 16-minute mp3', 'mp3', NO_HEADERS, 96],
  ['a 16-minute aac', 'aac', [], 96],
  ['a 55 MB audiobook', 'mp3', NO_HEADERS, 1370],
  ['a 55 MB audiobook of joined chapters', 'mp3', [], 1370],
])('%s is refused without being decoded', async (_, extension, options, repeats) => {
  const part = await tenSeconds(extension, ['-b:a', '32k', ...options]);

  const { services, error } = await importFrom((phone) => {
    phone.decoder.decodeToWav = jest.fn();
    return pick(phone, `Book.${extension}`, Buffer.concat(Array(repeats).fill(part)));
  });

  expect(error.reason).toBe('tooLong');
  expect(services.decoder.decodeToWav).not.toHaveBeenCalled();
});

test.each(['ogg', 'opus', 'mka'])(
  'an %s file whose timestamps start an hour late is taken',
  async (extension) => {
    const bytes = await encodeSound(extension, { options: ['-output_ts_offset', '3600'] });

    const { song } = await importBytes(`Radio.${extension}`, bytes);

    expect(song.durationMs / 1000).toBeCloseTo(1, 1);
  },
);

test.each([
  ['mp3', []],
  ['flac', []],
  ['m4a', ['-c:a', 'alac', '-movflags', 'faststart']],
])('the first half of a 16-minute %s file is taken as cut short', async (extension, options) => {
  const whole = await encodeSound(extension, { source: 'anullsrc=r=8000:cl=mono:d=960', options });

  const { song } = await importBytes(`Half.${extension}`, firstHalf(whole));

  expect(song.isCutShort).toBe(true);
});

describe.each([
  ['mp3', []],
  ['m4a', ['-movflags', 'faststart']],
  ['wav', []],
  ['flac', []],
  ['opus', []],
])('an %s file', (extension, options) => {
  let whole;
  beforeAll(async () => {
    whole = await tenSeconds(extension, options);
  });

  test('is not cut short when it is whole', async () => {
    expect((await importBytes(`Whole.${extension}`, whole)).song.isCutShort).toBe(false);
  });

  test('is known to be cut short when half of it is missing', async () => {
    expect((await importBytes(`Half.${extension}`, firstHalf(whole))).song.isCutShort).toBe(true);
  });

  test('is taken or refused in plain words, however its headers are damaged', async () => {
    const services = createTestServices();
    services.decoder.statedDurationMs = async () => null;
    const changes = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));

    await fc.assert(
      fc.asyncProperty(changes, fc.nat(20_000), async (changed, length) => {
        const bytes = whole.slice(0, length);
        for (const [offset, value] of changed) bytes[offset] = value;
        const { path } = await pick(services, 'Damaged', bytes);
        await inspectFile(services, path).catch((error) =>
          expect(error).toBeInstanceOf(ImportError),
        );
      }),
      { seed: 31, numRuns: 30 },
    );
  });
});

describe.each([
  ['an empty file', 'empty', (phone) => pick(phone, 'a.mp3', '')],
  [
    'a WAV with no samples',
    'empty',
    (phone) => pick(phone, 'a.wav', wavHeader({ sampleRate: 8000, channels: 1 }, 0)),
  ],
  ['a text file named as an mp3', 'notAudio', (phone) => pick(phone, 'a.mp3', 'Buy candles')],
  ['a 16-minute song', 'tooLong', (phone) => pickTone(phone, { durationMs: 16 * MINUTE_MS })],
  [
    'a 16-minute song that states no length',
    'tooLong',
    async (phone) => {
      phone.decoder.statedDurationMs = async () => null;
      const options = ['-seekable', '0'];
      return pick(
        phone,
        'a.flac',
        await encodeSound('flac', { source: 'anullsrc=r=8000:cl=mono:d=960', options }),
      );
    },
  ],
  [
    'an m4a that ends before its index',
    'cutShort',
    async (phone) => pick(phone, 'a.m4a', firstHalf(await encodeSound('m4a'))),
  ],
  [
    'an mp3 that ends inside its cover',
    'cutShort',
    (phone) => pick(phone, 'a.mp3', firstHalf(LARGE_TAG)),
  ],
  [
    'a video without sound',
    'silentVideo',
    async (phone) => pick(phone, 'a.mp4', await encodeVideo('mp4', ['-an'])),
  ],
  [
    'a song on a nearly full disk',
    'noSpace',
    (phone) => {
      phone.files.freeBytes = async () => 1_000_000;
      return pickTone(phone);
    },
  ],
])('%s', (_, reason, choose) => {
  test(`is refused as ${reason}`, async () => {
    expect((await importFrom(choose)).error.reason).toBe(reason);
  });

  test('leaves nothing behind', async () => {
    const { services, library } = await importFrom(choose);

    expect([...library.shows.all(), ...(await services.files.list(''))]).toEqual([]);
  });
});
