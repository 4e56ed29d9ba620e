import { cuesWithin, linesOf } from './lines';
import { line } from '../../../test/support/acting';

test("a singer's scraps are acted as one line", () => {
  expect(linesOf([line(0, 500, 1), line(900, 2000, 1)])).toEqual([line(0, 2000, 1)]);
});

test("one singer's scrap isn't joined to another's line", () => {
  expect(linesOf([line(0, 500, 1), line(900, 2000, 2)])).toHaveLength(2);
});

test('a long cue is acted as several lines', () => {
  expect(linesOf([line(0, 8000, 1)])).toEqual([line(0, 4000, 1), line(4000, 8000, 1)]);
});

test('only what is sung within the range is kept', () => {
  const cues = [line(0, 900, 1), line(1000, 3000, 2), line(4000, 5000)];
  expect(cuesWithin(cues, { startMs: 2000, endMs: 9000 })).toEqual([line(2000, 3000, 2)]);
});
