import { findBeats } from './beats';
import { BEAT_RATE_HZ } from './tempo';

const SECONDS = 60;
const PASSAGE_FRAMES = 10 * BEAT_RATE_HZ;

function beatsOf(bpmAt) {
  const beatsMs = [];
  for (let tMs = 230; tMs < SECONDS * 1000 - 100; tMs += 60_000 / bpmAt(tMs / 1000))
    beatsMs.push(tMs);
  return beatsMs;
}

/** What a model would say that heard exactly these beats. */
function passagesOf(beatsMs) {
  const all = new Float32Array(SECONDS * BEAT_RATE_HZ);
  for (const tMs of beatsMs)
    all.set([0.3, 0.7, 1, 0.7, 0.3], Math.round((tMs * BEAT_RATE_HZ) / 1000) - 2);
  return Array.from({ length: all.length / PASSAGE_FRAMES }, (_, index) => {
    const chances = all.subarray(index * PASSAGE_FRAMES, (index + 1) * PASSAGE_FRAMES);
    const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
    const periodicity = Float32Array.from(
      { length: 4 * BEAT_RATE_HZ },
      (_, lag) =>
        mean(chances.slice(lag).map((chance, at) => chance * chances[at])) - mean(chances) ** 2,
    );
    return { chances, periodicity };
  });
}

async function worstErrorMs(trueMs, heardMs = trueMs) {
  const foundMs = await findBeats(passagesOf(heardMs));
  return Math.max(...trueMs.map((tMs, beat) => Math.abs(foundMs[beat] - tMs)));
}

test.each([
  ['a slow beat', () => 66],
  ['a fast beat', () => 183],
  ['a tempo that drifts by 5%', (second) => 120 + 6 * Math.sin(second / 5)],
  ['a band that speeds up by half', (second) => 100 + second * 0.8],
  ['a sudden jump from 90 to 140', (second) => (second < 30 ? 90 : 140)],
  ['a sudden drop in mid-passage', (second) => (second < 34 ? 140 : 90)],
])('%s is followed beat for beat', async (_, bpmAt) => {
  expect(await worstErrorMs(beatsOf(bpmAt))).toBeLessThan(70);
});

test('the beat runs on through a break', async () => {
  const beatsMs = beatsOf(() => 120);
  const heardMs = beatsMs.filter((tMs) => tMs < 22_000 || tMs > 27_000);
  expect(await worstErrorMs(beatsMs, heardMs)).toBeLessThan(70);
});

test('a few notes off the beat do not move it', async () => {
  const beatsMs = beatsOf(() => 120);
  const heardMs = beatsMs.map((tMs, beat) => (beat % 16 > 13 ? tMs + 250 : tMs));
  expect(await worstErrorMs(beatsMs, heardMs)).toBeLessThan(70);
});
