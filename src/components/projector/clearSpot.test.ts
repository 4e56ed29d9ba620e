import { clearestSpot } from './clearSpot';

const ROOM = { left: 0, top: 0, width: 640, height: 360 };
const ROW = { width: 540, height: 48 };
const BLOCK = { width: 108, height: 240 };

const face = (left, top, side) => ({ left, top, width: side, height: side });

test('the bottom middle is taken when it is clear', () => {
  expect(clearestSpot([ROW, BLOCK], ROOM, [face(270, 130, 100)])).toEqual({
    ...ROW,
    left: 50,
    top: 312,
  });
});

test('a low face sends a row to the top', () => {
  expect(clearestSpot([ROW, BLOCK], ROOM, [face(270, 260, 100)])).toMatchObject({ ...ROW, top: 0 });
});

test('a face as tall as the room leaves a block beside it', () => {
  expect(clearestSpot([ROW, BLOCK], ROOM, [face(140, 0, 360)])).toMatchObject({
    ...BLOCK,
    left: 0,
  });
});

test('a size that the room cannot hold is passed over', () => {
  expect(clearestSpot([ROW, BLOCK], { ...ROOM, width: 500 }, [])).toMatchObject(BLOCK);
});

test('a spot that is still clear is kept', () => {
  const top = { ...ROW, left: 50, top: 0 };

  expect(clearestSpot([ROW], ROOM, [], top)).toEqual(top);
});
