import fc from 'fast-check';

import { openWav, wavHeader, writeWav } from './wav';
import { tempFolder } from '../../test/support/tempFolder';
import { createNodeFiles } from '../../tools/node/files';
import { writeWhole } from '../lib/writeWhole';

const PATH = 'sound.wav';
const STEREO = { sampleRate: 8000, channels: 2 };
const SAMPLES = Int16Array.of(1, -1, 2, -2, 3, -3);
const WHOLE = Buffer.concat([wavHeader(STEREO, SAMPLES.byteLength), Buffer.from(SAMPLES.buffer)]);
const BITS_PER_SAMPLE_OFFSET = 34;
const DATA_CHUNK_OFFSET = 36;
const SEEDED = { seed: 31 };

const files = createNodeFiles(tempFolder());

async function open(...parts) {
  await writeWhole(files, PATH, (writer) => writer.append(Buffer.concat(parts)));
  return openWav(files, PATH);
}

const samplesOf = (wav) => wav.read(0, wav.frameCount);

describe('a tag of odd length', () => {
  const tag = Buffer.from('LIST\x03\0\0\0Boo\0');

  test('before the samples is passed over', async () => {
    const wav = await open(
      WHOLE.subarray(0, DATA_CHUNK_OFFSET),
      tag,
      WHOLE.subarray(DATA_CHUNK_OFFSET),
    );

    expect(await samplesOf(wav)).toEqual(SAMPLES);
  });

  test('after the samples is not read as sound', async () => {
    const wav = await open(WHOLE, tag);

    expect(await wav.read(0, 100)).toEqual(SAMPLES);
  });
});

test('a file that was cut short gives its whole frames', async () => {
  const wav = await open(WHOLE.subarray(0, -1));

  expect(await samplesOf(wav)).toEqual(Int16Array.of(1, -1, 2, -2));
});

test('a 24-bit file is refused', async () => {
  await expect(open(WHOLE.with(BITS_PER_SAMPLE_OFFSET, 24))).rejects.toThrow('not a 16-bit WAV');
});

test('any range of any sound reads back as it was written', async () => {
  const sounds = fc.record({
    channels: fc.integer({ min: 1, max: 6 }),
    // Sixty samples make whole frames of any of those channel counts.
    samples: fc.int16Array({ minLength: 60, maxLength: 60 }),
    seam: fc.nat(60),
    start: fc.nat(30),
    count: fc.nat(70),
  });

  const readsBack = async ({ channels, samples, seam, start, count }) => {
    await writeWav(files, PATH, { sampleRate: 8000, channels }, async (append) => {
      await append(samples.subarray(0, seam));
      await append(samples.subarray(seam));
    });
    const wav = await openWav(files, PATH);

    const expected = samples.slice(start * channels, (start + count) * channels);
    expect(await wav.read(start, count)).toEqual(expected);
  };
  await fc.assert(fc.asyncProperty(sounds, readsBack), SEEDED);
});

test('any damaged file is refused, or has all the frames that it claims', async () => {
  const damaged = fc
    .record({ offset: fc.nat(WHOLE.length - 1), byte: fc.nat(255), lost: fc.nat(WHOLE.length) })
    .map(({ offset, byte, lost }) => WHOLE.with(offset, byte).subarray(0, WHOLE.length - lost));

  const isRefusedOrWhole = (bytes) =>
    open(bytes).then(
      async (wav) => (await samplesOf(wav)).length === wav.frameCount * wav.channels,
      (error) => error.message.includes('not a 16-bit WAV'),
    );
  await fc.assert(fc.asyncProperty(damaged, isRefusedOrWhole), { ...SEEDED, numRuns: 300 });
});
