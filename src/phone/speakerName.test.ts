import { speakerNameIn } from './speakerName';

const BUILT_IN = { category: 'Built-in Speaker', name: 'Pixel 8' };
const HDMI = { category: 'Other (9)', name: 'Pixel 8' };
const BLUETOOTH = { category: 'Bluetooth A2DP', name: 'Boom Box' };

test('iOS names its speaker itself', () => {
  const route = [{ category: 'AirPlay', name: 'Garden' }];

  expect(speakerNameIn({ currentOutputs: route, availableOutputs: route })).toBe('Garden');
});

test.each([
  ['Speaker', [BUILT_IN]],
  ['HDMI', [BUILT_IN, HDMI]],
  ['Boom Box', [BUILT_IN, HDMI, BLUETOOTH]],
])('Android plays on %s before anything else that is connected', (name, availableOutputs) => {
  expect(speakerNameIn({ currentOutputs: [], availableOutputs })).toBe(name);
});
