import { timeLeft } from './timeLeft';

test.each([
  [0, null, 'Getting started…'],
  [10, 200, 'About 3 minutes left'],
  [60, 22, 'About 25 seconds left'],
  [99, 0, 'About 5 seconds left'],
  [100, 0, 'Adding the sound…'],
])('%i%% done with %p seconds left reads "%s"', (percent, secondsLeft, words) => {
  expect(timeLeft({ percent, secondsLeft })).toBe(words);
});
