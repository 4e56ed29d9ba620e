import { edgeNear, moveEdge } from './range';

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
  expect(edgeNear(RANGE, 16_000, 8000)).toBe('endMs');
});

test('a finger far from both edges takes neither', () => {
  expect(edgeNear(RANGE, 15_000, 2000)).toBeNull();
});
