import { captionAt, setCaptions } from './captions';
import { openTypesetter } from './typesetter';
import { nodeAssets } from '../../../tools/node/assets';
import { loadSkia } from '../../../tools/node/skia';

const BOX = { x: 100, y: 800, width: 800, height: 160, fontSize: 60 };
const WHOLE_SONG = { startMs: 0, endMs: 60_000 };

let typesetter;
beforeAll(async () => {
  typesetter = openTypesetter(await loadSkia(), [await nodeAssets.read('headingFont')]);
});

/** One line, sung a word a second from 10 s. */
function captionOf(text) {
  const words = text
    .split(' ')
    .map((word, index) => ({ text: word, startMs: 10_000 + 1000 * index }));
  const line = { text, words, startMs: 10_000, endMs: 10_000 + 1000 * words.length };
  return setCaptions(typesetter, [line], BOX)[0];
}

test('each word lights more of its line, and the last lights all of it', () => {
  const { words, bounds } = captionOf('trick or treat');

  const [first, second, last] = words.map(({ boxes }) => boxes[0].width / bounds.width);

  expect(first).toBeLessThan(second);
  expect(second).toBeLessThan(0.7);
  expect(last).toBeCloseTo(1, 1);
});

test.each([
  ['many words', 'light the candle '.repeat(30).trim()],
  ['one endless word', 'Boo'.repeat(150)],
])('a line of %s shrinks to fit its box', (_, text) => {
  const { bounds, lit } = captionOf(text);

  expect(bounds.width).toBeLessThan(BOX.width);
  expect(lit.getHeight()).toBeLessThan(BOX.height);
});

test('a line is shown just before it is sung', () => {
  expect(captionAt([captionOf('boo')], WHOLE_SONG, 9800)).toBeDefined();
});

test('a line that ended as the video starts is not shown', () => {
  expect(captionAt([captionOf('boo')], { startMs: 11_000, endMs: 20_000 }, 11_000)).toBeUndefined();
});
