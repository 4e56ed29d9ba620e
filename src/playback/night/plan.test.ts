import { lengthOf, planRound } from './plan';
import { nightSources } from '../../../test/support/nightSources';
import { JOKES } from '../../jokes/jokes';

const firstRound = (...sources) => planRound(nightSources(...sources), 7, 0);
const namesIn = (steps) => steps.map((step) => (step.kind === 'joke' ? 'joke' : step.show.name));
const roundsOf = (sources, count) =>
  Array.from({ length: count }, (_, round) => planRound(sources, 7, round));

function playedLufs(...songsLufs) {
  const ids = songsLufs.map(String);
  const details = Object.fromEntries(songsLufs.map((lufs) => [lufs, { loudnessLufs: lufs }]));
  return firstRound(ids, {}, details).map(({ gain }, place) =>
    Math.round(songsLufs[place] + 20 * Math.log10(gain)),
  );
}

test('a show that is listed twice plays twice', () => {
  expect(namesIn(firstRound(['a', 'b', 'a']))).toEqual(['a', 'b', 'a']);
});

test('a round lasts as long as its trimmed songs and their pauses', () => {
  const details = { b: { range: { startMs: 2000, endMs: 6000 } } };

  expect(lengthOf(firstRound(['a', 'b'], { pauseSeconds: 5 }, details))).toBe(24_000);
});

test('loud songs are turned down to the quietest', () => {
  expect(playedLufs(-8.6, -16, -19)).toEqual([-19, -19, -19]);
});

test('a faint recording meets the rest at broadcast loudness', () => {
  expect(playedLufs(-9, -40)).toEqual([-23, -23]);
});

test('near silence is raised by no more than 20 dB', () => {
  expect(playedLufs(-65)).toEqual([-45]);
});

test('a joke comes after every other song', () => {
  const steps = firstRound(['a', 'b', 'c'], { betweenSongs: 'jokes' });

  expect(namesIn(steps)).toEqual(['a', 'joke', 'b', 'c', 'joke']);
});

test('a joke is told in the middle of the pause', () => {
  const steps = firstRound(['a'], { betweenSongs: 'jokes', pauseSeconds: 30 });

  expect(steps.map(({ pauseMs }) => pauseMs)).toEqual([15_000, 15_000]);
});

test('every joke is told before any is told again', () => {
  const steps = roundsOf(nightSources(['a', 'b'], { betweenSongs: 'jokes' }), JOKES.length).flat();

  expect(new Set(steps.flatMap((step) => step.joke ?? [])).size).toBe(JOKES.length);
});

test('the songs before a greeting are counted from round to round', () => {
  const sources = nightSources(['a', 'b'], { greetingShowId: 'hello', songsPerGreeting: 3 });

  expect(namesIn(roundsOf(sources, 2).flat())).toEqual(['a', 'b', 'a', 'hello', 'b']);
});

describe('a shuffle', () => {
  const sources = nightSources(['a', 'b', 'c'], { shuffle: true });
  const orders = roundsOf(sources, 50).map((steps) => namesIn(steps).join(''));

  test('comes to every order, with each show once', () => {
    expect([...new Set(orders)].sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
  });

  test('never plays a show twice running', () => {
    expect(orders.join('')).not.toMatch(/aa|bb|cc/);
  });

  test('is the same for the same seed', () => {
    expect(roundsOf(sources, 5)).toEqual(roundsOf(sources, 5));
  });
});
