import { adjust, adjustByGesture, change, shiftStage, startAligning, undo } from './alignment';
import { framesOf } from './faceFrames';
import { drag, grab, release } from './grip';
import { porchAt } from '../../../test/support/porch';

const REACH = 70;
const START = startAligning(porchAt([400, 1200].map((x) => ({ x, y: 500, size: 400 }))));
const MIRRORED = change(START, { mirrored: true });

function dragged(alignment, [fromX, fromY], [x, y]) {
  const held = grab(alignment, { x: fromX, y: fromY }, REACH);
  return release(drag(held, { x, y }, { x: x - fromX, y: y - fromY }));
}

const seen = ({ layout }) => framesOf(layout);

test('a drag moves the face under the finger and no other', () => {
  expect(seen(dragged(START, [1200, 500], [1250, 480]))).toMatchObject([
    { x: 400, y: 500 },
    { x: 1250, y: 480 },
  ]);
});

test('a drag on the empty stage moves the chosen face', () => {
  expect(seen(dragged(START, [800, 50], [830, 50]))[0].x).toBe(430);
});

test('a mirrored face follows the finger', () => {
  expect(seen(dragged(MIRRORED, [720, 500], [770, 500]))[1].x).toBe(770);
});

test('a mirrored face turns the way that it is twisted', () => {
  expect(seen(adjust(MIRRORED, { clockwiseDeg: 10 }))[0].rotationDeg).toBe(10);
});

test('pulling the left handle outward widens the face and keeps its height', () => {
  expect(seen(dragged(START, [130, 500], [80, 500]))[0]).toMatchObject({
    x: 400,
    width: 500,
    height: 400,
  });
});

test('pulling the top handle upward heightens the face and keeps its width', () => {
  expect(seen(dragged(START, [400, 230], [400, 180]))[0]).toMatchObject({
    width: 400,
    height: 500,
  });
});

test('handles turn with their face', () => {
  const onItsSide = adjust(START, { clockwiseDeg: 90 });

  expect(seen(dragged(onItsSide, [400, 770], [400, 820]))[0].width).toBeCloseTo(500);
});

test('a small face that is dragged by its mouth moves, and does not stretch', () => {
  const small = adjust(START, { wider: 0.4, taller: 0.4 });

  expect(seen(dragged(small, [400, 570], [400, 620]))[0]).toMatchObject({ y: 550, height: 160 });
});

test("a drag on a face takes it, though its neighbor's handle lies there", () => {
  const sideBySide = adjust(START, { right: 390 });

  expect(seen(dragged(sideBySide, [1060, 500], [1100, 500]))).toMatchObject([
    { width: 400 },
    { x: 1240 },
  ]);
});

test('a face cannot be dragged off the stage', () => {
  expect(seen(dragged(START, [400, 500], [-900, 9000]))[0]).toMatchObject({ x: 0, y: 1080 });
});

test('a stage nudge moves every face', () => {
  expect(seen(shiftStage(START, { right: 4 })).map(({ x }) => x)).toEqual([404, 1204]);
});

test('undo takes back a whole gesture', () => {
  const pinch = (alignment) => adjustByGesture(alignment, { wider: 1.1, taller: 1.1 });

  expect(undo(release(pinch(pinch(START)))).layout).toEqual(START.layout);
});

test('undo takes back only the last of two gestures', () => {
  const once = dragged(START, [400, 500], [450, 500]);

  expect(undo(dragged(once, [450, 500], [500, 500])).layout).toEqual(once.layout);
});
