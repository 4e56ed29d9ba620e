import { greetingName, nextSpeaker } from './parts';

const spokenBy = (...voices) => voices.map((voice, index) => ({ voice, pumpkin: index + 1 }));

test('the next part goes to the next pumpkin', () => {
  expect(nextSpeaker(spokenBy('Witch'), 3)).toEqual({ pumpkin: 2, voice: 'Mine' });
});

test('a pumpkin whose turn comes again keeps its voice', () => {
  expect(nextSpeaker(spokenBy('Witch', 'Ghost'), 2)).toEqual({ pumpkin: 1, voice: 'Witch' });
});

test.each([
  [['Mine'], 'My greeting'],
  [['Mine', 'Witch', 'Witch'], 'Witch greeting'],
  [['Monster', 'Ghost', 'Squeaky'], 'Monster and Ghost greeting'],
])('a greeting in the voices %j is named %s', (voices, name) => {
  expect(greetingName(spokenBy(...voices), [])).toBe(name);
});

test('a name that is taken gets the next free number', () => {
  expect(greetingName(spokenBy('Mine'), ['My greeting', 'My greeting 2'])).toBe('My greeting 3');
});
