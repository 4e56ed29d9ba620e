import { vowelLoopAt } from './vowelLoop';
import { onUiThread } from '../../test/support/onUiThread';
import { VISEMES } from '../analysis/types';

test('the vowel loop shows all eight shapes within five seconds', () => {
  const shown = Array.from({ length: 50 }, (_, step) => vowelLoopAt(100 * step).viseme);
  expect(new Set(shown)).toEqual(new Set(VISEMES));
});

test("a phone's UI thread gives the same loop", () => {
  expect(onUiThread(vowelLoopAt)(230)).toEqual(vowelLoopAt(230));
});
