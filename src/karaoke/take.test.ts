import { createTake, MAX_TAKE_MS } from './take';
import { onsetsOf, sine } from '../../test/support/measureSound';

const STEP_MS = 50;
const QUIET = sine({ ms: STEP_MS, level: 0 });
const CLAP = sine({ ms: STEP_MS });

/** Records from one position of the backing to another, with one clap on the way. */
function record(take, fromMs, toMs, clapMs) {
  for (let atMs = fromMs; atMs < toMs; atMs += STEP_MS) {
    take.append(atMs === clapMs ? CLAP : QUIET);
    take.markPosition(atMs + STEP_MS);
  }
}

async function clapsIn(take, delayMs = 0) {
  const sound = take.toSound(delayMs);
  return onsetsOf(await sound.read(0, sound.frameCount), sound.sampleRate).map(Math.round);
}

test('the voice stays in step with the backing after the microphone drops out', async () => {
  const take = createTake();

  record(take, 0, 2000, 500);
  record(take, 2700, 5000, 4000);

  expect(await clapsIn(take)).toEqual([500, 4000]);
});

test('the first word after a dropout is in step too', async () => {
  const take = createTake();

  record(take, 0, 1200);
  take.markPosition(2700);
  record(take, 2700, 5000, 2800);

  expect(await clapsIn(take)).toEqual([2800]);
});

test('buffers that arrive late are not taken for a dropout', async () => {
  const take = createTake();

  record(take, 0, 1200);
  take.markPosition(1700);
  record(take, 1200, 3000, 1800);

  expect(await clapsIn(take)).toEqual([1800]);
});

test('the voice is moved earlier by the delay that it was recorded with', async () => {
  const take = createTake();

  record(take, 0, 2000, 500);

  expect(await clapsIn(take, 120)).toEqual([380]);
});

test('a recording stops growing at 15 minutes', () => {
  const take = createTake();
  const second = sine({ ms: 1000 });

  for (let ms = 0; ms < MAX_TAKE_MS + 2000; ms += 1000) take.append(second);

  expect(take.recordedMs()).toBe(15 * 60_000);
});

test('a sample beyond full scale is clipped, not wrapped around', async () => {
  const take = createTake();

  take.append(Float32Array.of(1.5, -1.5));

  expect([...(await take.toSound(0).read(0, 2))]).toEqual([32_767, -32_767]);
});
