import { NEUTRAL } from './expression';
import { addMove, moveFrom } from './move';
import { MOVES } from './moves';
import { DANCES } from './moves/dances';
import { LISTENING, MANNERS, REACTIONS } from './moves/listening';

function played(sheet, sinceMs, side = 1) {
  const expression = { ...NEUTRAL };
  addMove(expression, moveFrom(sheet), sinceMs, 2000, 1, side);
  return expression;
}

test('a gesture goes from nothing to its key and back', () => {
  const turns = [0, 500, 1999].map((ms) => played({ turn: { 25: 1 } }, ms).turn);
  expect(turns).toEqual([0, 1, expect.closeTo(0)]);
});

test('a held move fades in and out', () => {
  const smiles = [200, 1000, 1800].map((ms) => played({ fadeMs: 400, smile: 1 }, ms).smile);
  expect(smiles).toEqual([0.5, 1, 0.5]);
});

test("a loop eases from its last key to the next lap's first", () => {
  const sheet = { loopMs: 400, bob: { 25: 1, 75: -1 } };
  expect([300, 400, 500].map((ms) => played(sheet, ms).bob)).toEqual([-1, 0, 1]);
});

test('a mirrored move turns the other way, and still lifts the chin', () => {
  expect(played({ turn: 1, chin: 1 }, 100, -1)).toMatchObject({ turn: -1, chin: 1 });
});

test("no listener's move opens the mouth", () => {
  const opensMouth = (name) =>
    MOVES[name].curves.some(({ channel }) => ['gape', 'round', 'tongue'].includes(channel));
  expect(
    Object.keys({ ...MANNERS, ...REACTIONS, ...LISTENING, ...DANCES }).filter(opensMouth),
  ).toEqual([]);
});
