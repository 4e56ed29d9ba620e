import { takeLyrics, takeName } from './keptTake';

test.each([
  ['Boo', [], 'Boo (karaoke)'],
  ['Boo', ['Boo (karaoke)'], 'Boo (karaoke 2)'],
  ['Boo (karaoke)', ['Boo (karaoke)'], 'Boo (karaoke 2)'],
  ['o'.repeat(40), [], `${'o'.repeat(30)} (karaoke)`],
])('a take of %s beside %j is named %s', (title, takenNames, name) => {
  expect(takeName(title, takenNames)).toBe(name);
});

test('a take keeps only the lines that it reached', () => {
  const lines = [1000, 4500].map((tMs) => ({ tMs, text: 'Boo', singers: [] }));

  expect(takeLyrics({ lines, shiftMs: 1000 }, 5000).lines).toEqual([lines[0]]);
});
