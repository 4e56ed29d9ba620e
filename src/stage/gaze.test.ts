import { directionOf } from './gaze';

const at = (x, y, rotationDeg = 0) => ({ x, y, rotationDeg, size: 100, stretch: 1 });
const watchingSecond = [0, 1];
const toward = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test.each([
  ['left', at(100, 500), toward(-1, 0)],
  ['right', at(900, 500), toward(1, 0)],
  ['up', at(500, 100), toward(0, -1)],
])('a face looks %s at a singer placed there', (_, singer, gaze) => {
  const own = at(500, 500);
  expect(directionOf(watchingSecond, own, [own, singer])).toEqual(gaze);
});

test('a rotated face still looks at the singer', () => {
  const own = at(500, 500, 90);
  expect(directionOf(watchingSecond, own, [own, at(900, 500)])).toEqual(toward(0, -1));
});

test('a face placed on top of the singer looks ahead', () => {
  const own = at(500, 500);
  expect(directionOf(watchingSecond, own, [own, own])).toEqual(toward(0, 0));
});
