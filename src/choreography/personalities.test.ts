import { PERSONALITIES, personalityOf } from './personalities';
import { CHARACTERS, GLOW_COLORS } from '../show/characters';

test.each(Object.keys(CHARACTERS))('%s has its own personality', (name) => {
  expect(personalityOf(CHARACTERS[name])).toBe(PERSONALITIES[name]);
});

test('a character keeps its personality with a new nose and color', () => {
  const face = { ...CHARACTERS.Grim, noseStyle: 'heart', glowColor: GLOW_COLORS.Potion };
  expect(personalityOf(face)).toBe(PERSONALITIES.Grim);
});
