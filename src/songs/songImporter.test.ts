import { encodeSound } from '../../test/support/encodeSound';
import { pickTone } from '../../test/support/pickTone';
import { createTestServices } from '../../test/support/services';
import { openApp } from '../openApp';
import { wavHeader } from '../sound/wav';

const MINUTE_MS = 60_000;

function pick({ picker }, name, bytes) {
  picker.willPick(name, bytes);
  return picker.pick('song');
}

/** Imports what `choose` picks on a new phone. */
async function importFrom(choose) {
  const services = createTestServices();
  const { library, songs } = await openApp(services);
  const picked = await choose(services);
  const error = await songs.importFile(picked).catch((thrown) => thrown);
  return { services, library, error, song: library.songs.all()[0] };
}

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

test('an over-long WAV is refused without being decoded', async () => {
  const { services } = await importFrom((phone) => {
    jest.spyOn(phone.decoder, 'decodeToWav');
    return pickTone(phone, { durationMs: 16 * MINUTE_MS });
  });

  expect(services.decoder.decodeToWav).not.toHaveBeenCalled();
});

test.each([
  ['mp3', 'Quiet opening.mp3'],
  ['aac', 'Quiet opening.aac'],
  ['aac', 'Quiet opening.m4a'],
])('%s named %s is not refused on a wrong guess at its length', async (format, name) => {
  const bytes = await encodeSound(format);

  const { song } = await importFrom((phone) => {
    phone.decoder.statedDurationMs = async () => 90 * MINUTE_MS;
    return pick(phone, name, bytes);
  });

  expect(song.title).toBe('Quiet opening');
});

test('an mp3 too big for 15 minutes is refused on its stated length', async () => {
  const bytes = await encodeSound('mp3');

  const { error } = await importFrom((phone) => {
    phone.decoder.statedDurationMs = async () => 90 * MINUTE_MS;
    phone.files.sizeOf = async () => 86_000_000;
    return pick(phone, 'Podcast.mp3', bytes);
  });

  expect(error.reason).toBe('tooLong');
});

test('an mp3 that was cut short is as long as what is left of it', async () => {
  const whole = await encodeSound('mp3', { source: 'sine=duration=10' });
  const half = whole.slice(0, whole.length / 2);

  const { song } = await importFrom((phone) => pick(phone, 'Half.mp3', half));

  expect(song.durationMs / 1000).toBeCloseTo(5, 0);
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
    (phone) => {
      phone.decoder.statedDurationMs = async () => null;
      return pickTone(phone, { durationMs: 16 * MINUTE_MS });
    },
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
