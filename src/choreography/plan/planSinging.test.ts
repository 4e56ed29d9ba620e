import { planAccents, planBreaths, planHeldNotes, planMoods } from './planSinging';
import { line, scriptOf } from '../../../test/support/acting';
import { FULLY_OPEN, VISEMES } from '../../analysis/types';
import { FRAME_MS } from '../mouthTiming';

const ONE_LINE = scriptOf([line(1000, 4000, 1)]);

/** Five seconds of "ah", as open at each time as is given. */
function soundOf(opennessAt) {
  const visemes = new Uint8Array(300).fill(VISEMES.indexOf('ah'));
  return {
    visemes,
    openness: visemes.map((_, frame) => FULLY_OPEN * opennessAt(frame * FRAME_MS)),
  };
}

const noteOf = (lengthMs, loudness) =>
  soundOf((tMs) => (tMs >= 2000 && tMs < 2000 + lengthMs ? loudness : 0));
const movesOn = (frames) => planHeldNotes(ONE_LINE, frames).map(({ move }) => move);

test('a singer draws breath before its line', () => {
  const [breath] = planBreaths(scriptOf([line(2000, 4000, 2)]));
  expect(breath.who).toEqual([2]);
  expect(breath.startMs).toBeLessThan(1700);
});

test('a line that runs on from the last gets no breath', () => {
  expect(planBreaths(scriptOf([line(2000, 4000, 1), line(4050, 6000, 1)]))).toHaveLength(1);
});

test('a singer who takes over without a gap draws breath while the other finishes', () => {
  const breaths = planBreaths(scriptOf([line(2000, 4000, 1), line(4000, 6000, 2)]));
  expect(breaths.map(({ who }) => who)).toEqual([[1], [2]]);
});

test('a singer delivers each of four lines in a different mood', () => {
  const lines = [1, 2, 3, 4].map((count) => line(3000 * count, 3000 * count + 2000, 1));
  const moods = planMoods(scriptOf(lines)).filter(({ move }) => move !== 'lead');
  expect(new Set(moods.map(({ move }) => move)).size).toBe(4);
});

test('an accent is under way when a stressed syllable sounds', () => {
  const accents = planAccents(ONE_LINE, noteOf(300, 0.9));
  expect(accents.map(({ startMs, endMs }) => startMs < 2000 && endMs > 2200)).toEqual([true]);
});

test('a rapper accents few of its syllables', () => {
  const syllables = soundOf((tMs) => (tMs % 200 < 100 ? 0.9 : 0.2));
  expect(planAccents(ONE_LINE, syllables).length).toBeLessThanOrEqual(4);
});

test('a short note is not acted as a held one', () => {
  expect(movesOn(noteOf(300, 0.9))).toEqual([]);
});

test('the head lifts into a loud note', () => {
  expect(movesOn(noteOf(700, 0.95))).toEqual(['bigNote']);
});

test('a long note shuts the eyes and shakes the jaw, however soft', () => {
  expect(movesOn(noteOf(1500, 0.4))).toEqual(['longNote', 'vibrato']);
});

test('in a song with no long note, the eyes shut on its longest', () => {
  const lines = Array.from({ length: 8 }, (_, count) => line(4000 * count, 4000 * count + 3500, 1));
  const moves = planHeldNotes(scriptOf(lines), noteOf(700, 0.4)).map(({ move }) => move);
  expect(moves).toContain('longNote');
});
