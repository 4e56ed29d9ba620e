import {
  momentsOf,
  planManners,
  planReactions,
  planSharedLooks,
  planWatching,
} from './planListening';
import { line, scriptOf } from '../../../test/support/acting';
import { PERSONALITIES } from '../personalities';

const JACKS_LINES = Array.from({ length: 18 }, (_, count) =>
  line(3000 * count + 3000, 3000 * count + 5500, 1),
);
const SCRIPT = scriptOf(JACKS_LINES);
const reactionsIn = (script) => planReactions(script, momentsOf(script));

test('listeners turn to a new singer, each in its own time', () => {
  const [second, third] = planWatching(scriptOf([line(2000, 4000, 1)]));
  expect([second.toward, third.toward]).toEqual([[1], [1]]);
  expect(second.startMs).not.toBe(third.startMs);
});

test('a listener never wears the same face for two lines running', () => {
  const pips = planManners(SCRIPT, momentsOf(SCRIPT)).filter(({ who }) => who.includes(2));
  expect(pips.map(({ move }, turn) => move === pips[turn - 1]?.move).slice(0, 9)).toEqual(
    Array(9).fill(false),
  );
});

test('only listeners react to a line', () => {
  expect(new Set(reactionsIn(SCRIPT).flatMap(({ who }) => who))).toEqual(new Set([2, 3]));
});

test('a listener goes through all of its own reactions', () => {
  const grims = reactionsIn(SCRIPT).filter(({ who }) => who.includes(3));
  expect(new Set(grims.map(({ move }) => move))).toEqual(new Set(PERSONALITIES.Grim.reactions));
});

test('less playful listeners react less often', () => {
  const calm = reactionsIn({ ...SCRIPT, playfulness: 0.3 });
  expect(calm.length).toBeLessThan(reactionsIn(SCRIPT).length);
});

test('pumpkins react in an instrumental too', () => {
  expect(reactionsIn(scriptOf([])).length).toBeGreaterThan(4);
});

test('a look is returned', () => {
  const [look, answer] = planSharedLooks(SCRIPT, momentsOf(SCRIPT));
  expect(answer).toMatchObject({ who: look.toward, toward: look.who });
});
