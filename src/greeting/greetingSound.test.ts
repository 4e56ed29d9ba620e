import { greetingSound } from './greetingSound';
import { timeParts } from './parts';
import { createFakeSoundGraphs } from '../../test/support/fakeSoundGraphs';
import { peakOf, pitchOf, rmsOf } from '../../test/support/measureSound';
import { spokenPart } from '../../test/support/spokenPart';
import { MICROPHONE_RATE } from '../services/microphone';

async function hear(parts) {
  const timed = timeParts(await Promise.all(parts.map(spokenPart)));
  const samples = await greetingSound(createFakeSoundGraphs(), timed).read(0, Infinity);
  const frameAt = (ms) => (ms * MICROPHONE_RATE) / 1000;
  return (fromMs, toMs = Infinity) => samples.subarray(frameAt(fromMs), frameAt(toMs));
}

const semitonesUp = (samples) =>
  Math.round(12 * Math.log2(pitchOf(samples, MICROPHONE_RATE) / 220));

test.each([
  ['Monster', -5],
  ['Ghost', -2],
  ['Witch', 3],
  ['Squeaky', 6],
])('%s moves the pitch by %d semitones', async (voice, semitones) => {
  const between = await hear([{ voice }]);
  expect(semitonesUp(between(0, 660))).toBe(semitones);
});

test("the witch's pitch quavers", async () => {
  const between = await hear([{ voice: 'Witch' }]);
  expect(semitonesUp(between(150, 185)) - semitonesUp(between(215, 250))).toBe(2);
});

test('the ghost echoes after its words end', async () => {
  const between = await hear([{ voice: 'Ghost' }]);
  expect(peakOf(between(1600))).toBeGreaterThan(100);
});

test('a murmured part comes out as loud as a shouted one', async () => {
  const between = await hear([{ level: 0.04 }, { level: 0.9 }]);
  expect(rmsOf(between(0, 1000)) / rmsOf(between(1000))).toBeCloseTo(1, 1);
});

test('a part starts in its own voice when the slower one before it has ended', async () => {
  const between = await hear([{ voice: 'Monster' }, { voice: 'Squeaky' }]);
  expect([between(1100, 1300), between(1330, 1530)].map(semitonesUp)).toEqual([-5, 6]);
});
