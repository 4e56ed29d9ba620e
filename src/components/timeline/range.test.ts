import { moveEdge, moveWhole, partNear } from './range';

const RANGE = { startMs: 10_000, endMs: 20_000 };
const DURATION_MS = 30_400;

test.each([
  ['startMs', 4400, 4000],
  ['startMs', -3000, 0],
  ['startMs', 25_000, 19_000],
  ['endMs', 24_600, 25_000],
  ['endMs', 5000, 11_000],
  ['endMs', 30_450, DURATION_MS],
])('%s dragged to %i ms lands on %i ms', (edge, toMs, landsMs) => {
  expect(moveEdge(RANGE, edge, toMs, DURATION_MS)).toEqual({ ...RANGE, [edge]: landsMs });
});

test('a finger within reach of both edges takes the nearer', () => {
  expect(partNear(RANGE, 18_000, 9000)).toBe('endMs');
});

test('a finger in the middle of a narrow range takes all of it', () => {
  expect(partNear(RANGE, 15_000, 9000)).toBe('whole');
});

test('a finger far outside the range takes nothing', () => {
  expect(partNear(RANGE, 25_000, 2000)).toBeNull();
});

test('a range dragged past the end of the song keeps its length', () => {
  expect(moveWhole(RANGE, 60_000, DURATION_MS)).toEqual({ startMs: 20_400, endMs: DURATION_MS });
});
