import { lineUp, STAGE } from './layout';
import { DEFAULT_PUMPKINS } from '../show/characters';

const COUNTS = [1, 2, 3, 4, 5, 6];
const alone = (changes) => lineUp([{ ...DEFAULT_PUMPKINS[0], ...changes }], 1).placements[0];

test.each(COUNTS)('a line-up of %d fits on the stage', (count) => {
  const margins = lineUp(DEFAULT_PUMPKINS, count).placements.map(
    ({ x, y, size }) => Math.min(x, y, STAGE.width - x, STAGE.height - y) - size / 2,
  );
  expect(Math.min(...margins)).toBeGreaterThan(0);
});

test.each(COUNTS.slice(1))('no faces overlap in a line-up of %d', (count) => {
  const { placements } = lineUp(DEFAULT_PUMPKINS, count);
  const overlap = (a, b) => a !== b && Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < a.size;
  expect(placements.filter((a) => placements.some((b) => overlap(a, b)))).toEqual([]);
});

test('an offset moves a face by a share of the stage', () => {
  expect(alone({ offsetX: 0.25, offsetY: -0.25 })).toMatchObject({ x: 1440, y: 270 });
});

test("no offset takes a face's center off the stage", () => {
  expect(alone({ offsetX: 0.9 }).x).toBe(STAGE.width);
});

test('a scale resizes a face', () => {
  expect(alone({ scale: 0.5 }).size).toBe(alone().size / 2);
});
