import { planEnd, planStart } from './planStartAndEnd';
import { line, scriptOf, whoMakes } from '../../../test/support/acting';

const wakingsBefore = (firstLineMs) =>
  planStart(scriptOf([line(firstLineMs, 30_000, 1)])).filter(({ move }) => move !== 'sleep');
const isEnding = ({ move }) => ['bow', 'laugh', 'cackle'].includes(move);

test('the candles catch one after another', () => {
  const [first, second, third] = wakingsBefore(20_000).map(({ startMs }) => startMs);
  expect([second - first > 200, third - second > 200]).toEqual([true, true]);
});

test.each([700, 2500, 9000])('everyone is awake for a first line at %d ms', (firstLineMs) => {
  expect(wakingsBefore(firstLineMs).filter(({ endMs }) => endMs > firstLineMs + 1)).toEqual([]);
});

test('everyone hits the last note', () => {
  const acts = planEnd(scriptOf([line(50_000, 56_000, 1)]));
  const onTheNote = acts.filter(({ startMs, endMs }) => startMs < 55_500 && endMs > 56_000);
  expect(whoMakes(onTheNote, 'lastNote')).toEqual([1, 2, 3]);
});

test('after a long outro the laugh or bow comes just before the song is over', () => {
  const endings = planEnd(scriptOf([line(10_000, 20_000, 1)])).filter(isEnding);
  expect(endings.filter(({ endMs }) => endMs > 59_000 && endMs <= 60_000)).toHaveLength(3);
});

test('nobody laughs or bows while the last line is being sung', () => {
  const endings = planEnd(scriptOf([line(50_000, 59_500, 1)])).filter(isEnding);
  expect(Math.min(...endings.map(({ startMs }) => startMs))).toBeGreaterThanOrEqual(59_500);
});

test('those who hear a punch line laugh at it', () => {
  const acts = planEnd(scriptOf([line(700, 2000, 1), line(2500, 4000, 2)], { isSpeech: true }));
  expect(whoMakes(acts, 'laugh', 'cackle')).toEqual([1, 3]);
});
