import { adjust, change, savedOver, shiftStage, startAligning, undo } from './alignment';
import { drag, framesOf, grab, release } from './grip';

const REACH = 70;
const faceAt = (x) => ({ x, y: 500, size: 400, stretch: 1, rotationDeg: 0 });
const LAYOUT = { placements: [faceAt(400), faceAt(1200)], brightness: 1, glow: 1, mirrored: false };
const START = startAligning(LAYOUT);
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
  expect(seen(dragged(START, [200, 500], [150, 500]))[0]).toMatchObject({
    x: 400,
    width: 500,
    height: 400,
  });
});

test('pulling the top handle upward heightens the face and keeps its width', () => {
  expect(seen(dragged(START, [400, 300], [400, 250]))[0]).toMatchObject({
    width: 400,
    height: 500,
  });
});

test('handles turn with their face', () => {
  const onItsSide = adjust(START, { clockwiseDeg: 90 });

  expect(seen(dragged(onItsSide, [400, 700], [400, 750]))[0].width).toBeCloseTo(500);
});

test('a tiny face is moved by its middle, though its handles are in reach', () => {
  const tiny = adjust(START, { wider: 0.2, taller: 0.2 });

  expect(seen(dragged(tiny, [405, 500], [455, 500]))[0].x).toBe(450);
});

test('a face cannot be dragged off the stage', () => {
  expect(seen(dragged(START, [400, 500], [-900, 9000]))[0]).toMatchObject({ x: 0, y: 1080 });
});

test('a stage nudge moves every face', () => {
  expect(seen(shiftStage(START, { right: 4 })).map(({ x }) => x)).toEqual([404, 1204]);
});

test('undo takes back a whole gesture', () => {
  const pinch = (alignment) => adjust(alignment, { wider: 1.1, taller: 1.1 }, 'gesture');

  expect(undo(release(pinch(pinch(START)))).layout).toEqual(LAYOUT);
});

test('undo takes back only the last of two gestures', () => {
  const once = dragged(START, [400, 500], [450, 500]);

  expect(undo(dragged(once, [450, 500], [500, 500])).layout).toEqual(once.layout);
});

test('saving one face keeps the porch’s other pumpkins', () => {
  const solo = { ...LAYOUT, placements: [faceAt(100)] };

  expect(savedOver(solo, LAYOUT).placements).toEqual([faceAt(100), faceAt(1200)]);
});
