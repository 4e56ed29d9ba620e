import { cutIntoBlocks, framesSpanned, MODEL_RATE, planResampling } from './resampling';

const BLOCKS = 4;

const tone = (hertz, rate, length, first = 0) =>
  Float32Array.from({ length }, (_, n) => Math.sin((2 * Math.PI * hertz * (first + n)) / rate));

const largest = (values) => Math.max(...values.map(Math.abs));

/** Does the graph's matrix product in JavaScript. */
function resampleTone(hertz, rate) {
  const plan = planResampling(rate);
  const [taps, outputs] = plan.filter.dims;
  const blocks = new Float32Array(BLOCKS * taps);
  cutIntoBlocks(plan, 1, tone(hertz, rate, framesSpanned(plan, BLOCKS), -plan.margin), blocks);
  return Array.from({ length: BLOCKS * outputs }, (_, n) => {
    const start = Math.floor(n / outputs) * taps;
    const weight = (tap) => plan.filter.weights[tap * outputs + (n % outputs)];
    return blocks.subarray(start, start + taps).reduce((sum, x, tap) => sum + x * weight(tap), 0);
  });
}

function errorOfResampling(hertz, rate) {
  const resampled = resampleTone(hertz, rate);
  const expected = tone(hertz, MODEL_RATE, resampled.length);
  return largest(resampled.map((sample, n) => sample - expected[n]));
}

test.each([8000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000])(
  'a tone sampled at %i Hz keeps its pitch, level and timing',
  (rate) => {
    expect(errorOfResampling(1000, rate)).toBeLessThan(0.002);
  },
);

test('a tone at a rate that fills no whole block is still close', () => {
  expect(errorOfResampling(440, 44_056)).toBeLessThan(0.04);
});

test('a tone too high for the models is removed instead of folding down', () => {
  expect(largest(resampleTone(30_000, 96_000))).toBeLessThan(0.001);
});
