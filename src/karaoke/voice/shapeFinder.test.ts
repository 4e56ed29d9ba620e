import { createShapeFinder, WITHOUT_MODEL } from './shapeFinder';
import { MICROPHONE_BUFFER_SAMPLES, MICROPHONE_RATE } from '../../services/microphone';

async function hearOneSecond(answer) {
  const shaper = { windowSamples: 1024, shape: jest.fn(answer), release: jest.fn() };
  const onShape = jest.fn();
  const finder = createShapeFinder(shaper, onShape);
  for (let heard = 0; heard < MICROPHONE_RATE; heard += MICROPHONE_BUFFER_SAMPLES) {
    finder.hear(new Float32Array(MICROPHONE_BUFFER_SAMPLES));
    await new Promise(setImmediate);
  }
  return { shaper, onShape, finder };
}

const neverAnswer = () => new Promise(() => {});

test('the model runs about 30 times a second', async () => {
  const { shaper } = await hearOneSecond(async () => ({ viseme: 'oo', voice: 1 }));

  expect(shaper.shape).toHaveBeenCalledTimes(31);
});

test('a slow model is given no more work until it has answered', async () => {
  const { shaper } = await hearOneSecond(neverAnswer);

  expect(shaper.shape).toHaveBeenCalledTimes(1);
});

test('an answer about sound from a second ago is not used', async () => {
  const { onShape, finder } = await hearOneSecond(async () => ({ viseme: 'mbp', voice: 0 }));

  finder.hear(new Float32Array(MICROPHONE_RATE));
  finder.hear(new Float32Array(MICROPHONE_RATE));
  await new Promise(setImmediate);

  expect(onShape).toHaveBeenLastCalledWith(WITHOUT_MODEL, 1000);
});

test('the model is not released while it runs', async () => {
  const { shaper, finder } = await hearOneSecond(neverAnswer);

  void finder.release();
  await new Promise(setImmediate);

  expect(shaper.release).not.toHaveBeenCalled();
});

test('a model that fails leaves the mouth to the jaw', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const { onShape } = await hearOneSecond(() => Promise.reject(new Error('Out of memory')));

  expect(onShape.mock.calls).toEqual([[WITHOUT_MODEL, 0]]);
});
