import { createJokeReader, directJoke, JOKES } from './jokes';
import { tempFolder } from '../../test/support/tempFolder';
import { nodeAssets } from '../../tools/node/assets';
import { createNodeDecoder } from '../../tools/node/decoder';
import { createNodeFiles } from '../../tools/node/files';
import { FRAME_RATE_HZ } from '../analysis/types';
import { castSong } from '../choreography/casting';
import { soundFramesIn } from '../sound/soundFramesIn';

const root = tempFolder();
const decoder = createNodeDecoder(root);
const decode = jest.spyOn(decoder, 'decodeToWav');
let jokes;

beforeAll(async () => {
  const reader = createJokeReader({ assets: nodeAssets, decoder, files: createNodeFiles(root) });
  jokes = await Promise.all(JOKES.map((_, index) => reader.open(index)));
});

const forEachLine = (measure) =>
  Promise.all(jokes.flatMap((joke) => joke.lines.map((line) => measure(joke, line))));

async function decibels({ sound }, { startMs, endMs }) {
  const frames = (ms) => soundFramesIn(ms, sound.sampleRate);
  const samples = await sound.read(frames(startMs), frames(endMs - startMs));
  const energy = samples.reduce((sum, sample) => sum + (sample / 32_768) ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

function pumpkinsFor(speakers, pumpkinCount) {
  const lines = speakers.map((speaker, index) => ({
    speaker,
    startMs: 2000 * index,
    endMs: 2000 * index + 1700,
    voiceCount: 1,
  }));
  const direction = directJoke({ lines }, pumpkinCount);
  const cues = castSong({ phrases: lines, shareMode: 'together', pumpkinCount, direction });
  return cues.flatMap((cue) => cue.singers);
}

test('all the jokes share one decode', () => {
  expect(decode).toHaveBeenCalledTimes(1);
});

test('every line is about as loud as every other', async () => {
  const levels = await forEachLine(decibels);
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(5);
});

test('the pause before every line is silent', async () => {
  const levels = await forEachLine((joke, { startMs }) =>
    decibels(joke, { startMs: startMs - 200, endMs: startMs - 30 }),
  );
  expect(Math.max(...levels)).toBeLessThan(-60);
});

test('the mouth moves through most of every line', async () => {
  const shares = await forEachLine(({ analysis }, { startMs, endMs }) => {
    const frameAt = (ms) => (ms * FRAME_RATE_HZ) / 1000;
    const frames = analysis.mouth.openness.subarray(frameAt(startMs), frameAt(endMs));
    return frames.filter(Boolean).length / frames.length;
  });
  expect(Math.min(...shares)).toBeGreaterThan(0.6);
});

test("a joke's sound ends before the next joke", async () => {
  const { sound } = jokes[0];
  expect(await sound.read(sound.frameCount - 10, 100_000)).toHaveLength(10);
});

test('each speaker keeps a pumpkin of their own', () => {
  expect(pumpkinsFor([3, 2, 1, 2], 4)).toEqual([1, 2, 3, 2]);
});

test('two pumpkins take turns at a joke for three', () => {
  expect(pumpkinsFor([1, 2, 2, 1, 3], 2)).toEqual([1, 2, 2, 1, 2]);
});

test('no joke is heard as music, so nobody dances to it', () => {
  expect(
    jokes.filter(({ analysis }) => analysis.intensity.some((level) => level > 0)),
  ).toHaveLength(0);
});

test('a joke goes on when the system clears the cache', async () => {
  const folder = tempFolder();
  const files = createNodeFiles(folder);
  const reader = createJokeReader({
    assets: nodeAssets,
    decoder: createNodeDecoder(folder),
    files,
  });
  const { sound } = await reader.open(0);

  await files.remove('cache');

  expect(await sound.read(0, 50)).toHaveLength(50 * sound.channels);
});
