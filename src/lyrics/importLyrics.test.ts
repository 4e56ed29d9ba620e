import { importLyrics } from './importLyrics';
import { CannotTimeError } from './LyricsError';
import { timedLines } from './timedLines';
import { analysisSinging } from '../../test/support/analysisSinging';
import { nodeAssets } from '../../tools/node/assets';

const VERSE = ['Light the candle', 'Lift the lid'];
const CHORUS = ['Pumpkins on the porch', 'Sing to the moon'];
const BRIDGE = ['Five ghosts are waiting', 'Outside your house'];

async function time(text, sung, context = {}) {
  const analysis = await analysisSinging(sung);
  return importLyrics({ name: 'words', text }, { assets: nodeAssets, analysis, ...context });
}

const stanzas = (...parts) => parts.map((lines) => lines.join('\n')).join('\n\n');
const textsOf = ({ lines }) => lines.map((line) => line.text);

test('each line starts where it is sung', async () => {
  const { lines } = await time(stanzas(VERSE), VERSE);
  expect(lines.map((line) => line.tMs)).toEqual([1000, 4000]);
});

test('each word is timed', async () => {
  expect((await time('Boo hoo', ['Boo hoo'])).lines[0].words).toEqual([
    { text: 'Boo', startMs: 1000, endMs: 2000 },
    { text: 'hoo', startMs: 2000, endMs: 3000 },
  ]);
});

test('punctuation between spaces is kept, and delays no word', async () => {
  const { lines } = await time('“Boo — hoo!”', ['Boo hoo']);
  expect(lines[0].words[2]).toMatchObject({ text: 'hoo!”', startMs: expect.closeTo(2000, -2.5) });
});

test('a chorus that is written once is timed each time it is sung', async () => {
  const sung = [...CHORUS, ...VERSE, ...CHORUS, ...BRIDGE, ...CHORUS];
  expect(textsOf(await time(stanzas(CHORUS, VERSE, BRIDGE), sung))).toEqual(sung);
});

test('a verse that the recording leaves out is set aside', async () => {
  const lyrics = await time(stanzas(VERSE, BRIDGE, CHORUS), [...VERSE, ...CHORUS]);
  expect(lyrics.unsung).toEqual(BRIDGE);
});

test('a title on top is not sung', async () => {
  expect(textsOf(await time(stanzas(['Porch Song', ...VERSE]), VERSE))).toEqual(VERSE);
});

test.each([0, 1, 2])('a single line too faint to hear is kept, also as line %i', async (place) => {
  const written = [...VERSE.slice(0, place), BRIDGE.join(' '), ...VERSE.slice(place)];
  const sung = [...VERSE.slice(0, place), '', ...VERSE.slice(place)];
  expect(textsOf(await time(stanzas(written), sung))).toEqual(written);
});

test('a faint line is kept though it stands between blank rows', async () => {
  expect((await time(stanzas(VERSE, [BRIDGE[0]], CHORUS), [...VERSE, ...CHORUS])).unsung).toEqual(
    [],
  );
});

test.each(['five ghosts', 'Oh oh'])('the faint first line %j is no title', async (line) => {
  expect(textsOf(await time(stanzas([line, ...VERSE]), VERSE))).toEqual([line, ...VERSE]);
});

test('the echo of a short line adds no words', async () => {
  const lyrics = await time(stanzas(VERSE, CHORUS), [...VERSE, VERSE[1], ...CHORUS]);
  expect(textsOf(lyrics)).toEqual([...VERSE, ...CHORUS]);
});

test('lines of "oh" that are too faint to hear fill the gap that they are sung in', async () => {
  const silenceFrom3To25Seconds = Array(7).fill('');
  const sung = [VERSE[0], ...silenceFrom3To25Seconds, VERSE[1], ...CHORUS];
  const { lines } = await time(stanzas([VERSE[0], 'oh oh', 'oh oh', VERSE[1]], CHORUS), sung);
  expect(lines[2].tMs).toBeGreaterThan(10_000);
  expect(lines[2].tMs).toBeLessThan(19_000);
});

test.each([1800, 2200])('lines that run together part at a phrase start at %i ms', async (atMs) => {
  const analysis = await analysisSinging(['we eat', ...VERSE]);
  analysis.phrases.splice(0, 1, { startMs: 1000, endMs: atMs }, { startMs: atMs, endMs: 3000 });

  const { lines } = await time(stanzas(['we', 'eat', ...VERSE]), [], { analysis });

  expect(lines[1].tMs).toBeCloseTo(atMs, -2.5);
});

test('a line that sounds like other words is marked as unsure', async () => {
  const { lines } = await time(stanzas([VERSE[0], 'Who knew', VERSE[1]]), [
    VERSE[0],
    'Sea breeze',
    VERSE[1],
  ]);
  expect(lines.map((line) => line.unsure)).toEqual([false, true, false]);
});

test('words pasted as one long row are broken into lines at a pause', async () => {
  const sung = [...VERSE, ...CHORUS, ...BRIDGE];
  const { lines } = await time(sung.join(' '), sung);
  expect(lines[1].tMs % 3000).toBe(1000);
});

test("another song's words are refused", async () => {
  const other = ['She makes a jar of fudge', 'Every Thursday at home'];
  await expect(time(stanzas(other), [...VERSE, ...CHORUS])).rejects.toThrow("don't sound like");
});

test('words in another script are left to be tapped', async () => {
  await expect(time('さくら さくら', VERSE)).rejects.toBeInstanceOf(CannotTimeError);
});

test('timing stops once it is canceled', async () => {
  await expect(time('Boo', VERSE, { signal: AbortSignal.abort() })).rejects.toThrow('canceled');
});

test('the words of a file that times only its lines are heard within them', async () => {
  const lyrics = await time('[00:00.50]A spook', ['A spook']);
  const [{ words }] = timedLines(lyrics, await analysisSinging(['A spook']));
  expect(words.map((word) => word.startMs)).toEqual([1000, 1400]);
});
