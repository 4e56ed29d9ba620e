import { DEFAULT_PUMPKINS } from './defaultPumpkins';

test.each(['eyeStyle', 'mouthStyle'])("a new show's six pumpkins all differ in %s", (part) => {
  expect(new Set(DEFAULT_PUMPKINS.map(({ face }) => face[part])).size).toBe(6);
});
