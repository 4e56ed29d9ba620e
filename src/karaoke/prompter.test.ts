import { promptLinesOf, promptsOf } from './prompter';

const LINES = [
  {
    startMs: 5000,
    syllables: [
      { startMs: 5000, text: 'Pump' },
      { startMs: 5500, text: 'kin' },
    ],
  },
  { startMs: 7000, syllables: [{ startMs: 7000, text: 'pie' }] },
];

const promptAt = (tMs, lines = LINES) => promptsOf(lines).findLast(({ startMs }) => startMs <= tMs);

test('the first two lines wait unlit before the song', () => {
  expect(promptAt(0)).toMatchObject({ sung: '', unsung: 'Pumpkin', next: 'pie' });
});

test('the singer is counted in', () => {
  expect([2000, 3000, 4000].map((tMs) => promptAt(tMs).next)).toEqual(['3', '3 · 2', '3 · 2 · 1']);
});

test('a syllable lights up as it is due, above the next line', () => {
  expect(promptAt(5000)).toMatchObject({ sung: 'Pump', unsung: 'kin', next: 'pie' });
});

test('a line of an .lrc file lights up whole, and blank lines are skipped', () => {
  const lines = ['Boo', '', 'Hoo'].map((text, index) => ({ tMs: index * 1000, text, singers: [] }));

  const prompt = promptAt(0, promptLinesOf({ lines, shiftMs: 0 }));

  expect(prompt).toMatchObject({ sung: 'Boo', unsung: '', next: 'Hoo' });
});
