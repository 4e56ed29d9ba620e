import { passagesOf } from './passages';
import { planDances } from './planDances';
import { line, scriptOf } from '../../../test/support/acting';
import { BEAT } from '../moves/dances';
import { PERSONALITIES } from '../personalities';

const SUNG_THROUGH = [line(0, 60_000, 1)];
const dancesOf = (script, pumpkin) => planDances(script).filter(({ who }) => who.includes(pumpkin));

function unisonsIn(script) {
  const [first, ...others] = [1, 2, 3].map((pumpkin) => dancesOf(script, pumpkin));
  return first.map(({ move }, turn) => others.every((dances) => dances[turn].move === move));
}

test('a new passage starts on the beat where the chorus comes in', () => {
  const script = scriptOf(SUNG_THROUGH, { band: (tMs) => (tMs < 13_000 ? 0.4 : 0.9) });
  expect(passagesOf(script).map(({ firstBeat }) => firstBeat)).toContain(26);
});

test('no dance lasts ten seconds', () => {
  const beats = planDances(scriptOf([])).map(({ startMs, endMs }) => (endMs - startMs) / BEAT);
  expect(Math.max(...beats)).toBeLessThan(20);
});

test.each([1, 2, 3])('pumpkin %d never does the same dance twice running', (pumpkin) => {
  const moves = dancesOf(scriptOf([], { durationMs: 300_000 }), pumpkin).map(({ move }) => move);
  expect(moves.filter((move, turn) => move === moves[turn - 1])).toEqual([]);
});

test("in a verse a pumpkin keeps to its character's gentle dances", () => {
  const moves = dancesOf(scriptOf(SUNG_THROUGH), 2).map(({ move }) => move);
  expect(new Set(moves.slice(0, 4))).toEqual(new Set(PERSONALITIES.Pip.gentleDances));
});

test('full music is danced in unison now and then', () => {
  const unisons = unisonsIn(scriptOf(SUNG_THROUGH, { band: () => 0.9 }));
  expect(unisons.slice(0, 5)).toEqual([false, true, false, false, true]);
});

test('the finale is danced in unison', () => {
  expect(unisonsIn(scriptOf(SUNG_THROUGH)).at(-1)).toBe(true);
});

test('a fast song is danced in half time until its music is at its fullest', () => {
  const script = scriptOf(SUNG_THROUGH, { band: (tMs) => (tMs < 30_000 ? 0.5 : 0.95) });
  script.music.beatsMs = Uint32Array.from({ length: 160 }, (_, beat) => 375 * beat);
  const speeds = dancesOf(script, 1).map(({ speed }) => speed);
  expect([speeds[0], speeds.at(-1)]).toEqual([0.5, 1]);
});
