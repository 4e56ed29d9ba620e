import { clearestSpot } from './clearSpot';

const ROOM = { left: 0, top: 0, width: 640, height: 360 };
const ROW = { width: 540, height: 48 };
const BLOCK = { width: 108, height: 240 };

const spot = (around) => clearestSpot([ROW, BLOCK], { room: ROOM, obstacles: [], ...around });
const spotWithFaceAt = (left, top, side) =>
  spot({ obstacles: [{ left, top, width: side, height: side }] });

test('the bottom middle is taken when it is clear', () => {
  expect(spotWithFaceAt(270, 130, 100)).toEqual({
    ...ROW,
    left: 50,
    top: 312,
  });
});

test('a low face sends a row to the top', () => {
  expect(spotWithFaceAt(270, 260, 100)).toMatchObject({ ...ROW, top: 0 });
});

test('a face as tall as the room leaves a block beside it', () => {
  expect(spotWithFaceAt(140, 0, 360)).toMatchObject({
    ...BLOCK,
    left: 0,
  });
});

test('a size that the room cannot hold is passed over', () => {
  expect(spot({ room: { ...ROOM, width: 500 } })).toMatchObject(BLOCK);
});

test('a spot that is still clear is kept', () => {
  const top = { ...ROW, left: 50, top: 0 };

  expect(spot({ current: top })).toEqual(top);
});

test('a caption goes beside its buttons', () => {
  const beside = { ...ROW, left: 50, top: 0 };

  expect(spot({ beside })).toMatchObject({ left: 50, top: 48 });
});
