import { startAligning, undo } from './alignment';
import { overlap } from './clearSpot';
import { faceBoxes } from './faceFrames';
import { addPumpkin, lineUpAgain, makeLead, removePumpkin } from './porchChanges';
import { PORCH_FACES, porchOf } from '../../../test/support/porch';
import { STAGE } from '../../stage/layout';

const choosing = (pumpkin) => ({ ...startAligning(porchOf(3)), pumpkin });
const places = ({ layout }) => layout.placements.map(({ x }) => x);

function overlapping({ layout }) {
  const boxes = faceBoxes(layout, STAGE);
  return boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b) > 0));
}

test('adding a pumpkin moves none that is aligned', () => {
  expect(places(addPumpkin(choosing(1))).slice(0, 3)).toEqual([200, 500, 800]);
});

test.each([
  ['an aligned porch', choosing(1)],
  ['the line-up of one big face', lineUpAgain(startAligning(porchOf(1)))],
])('pumpkins added to %s each get a spot of their own', (_, alignment) => {
  expect(overlapping(addPumpkin(addPumpkin(addPumpkin(alignment))))).toEqual([]);
});

test('an added pumpkin has a carving that the porch lacks', () => {
  expect(choosing(1).faces).not.toContain(addPumpkin(choosing(1)).faces[3]);
});

test('removing a pumpkin leaves the others their places and carvings', () => {
  const removed = removePumpkin(choosing(2));

  expect([places(removed), removed.faces]).toEqual([
    [200, 800],
    [PORCH_FACES[0], PORCH_FACES[2]],
  ]);
});

test('undo brings a removed pumpkin back', () => {
  expect(undo(removePumpkin(choosing(2)))).toMatchObject(porchOf(3));
});

test('undoing an added pumpkin chooses one that is still there', () => {
  expect(undo(addPumpkin(choosing(1))).pumpkin).toBe(3);
});

test('a new lead becomes number 1, with its place and carving', () => {
  const led = makeLead(choosing(3));

  expect([places(led), led.faces[0]]).toEqual([[800, 200, 500], PORCH_FACES[2]]);
});
