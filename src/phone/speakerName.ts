import type { AudioDevicesInfo } from 'react-native-audio-api';

/** Bluetooth's A2DP, and its LE speaker and headset, as the audio library words them on Android. */
const WIRELESS = ['Bluetooth A2DP', 'Other (27)', 'Other (26)'];

/** In Android's order of preference. It calls most of these by the phone's own name. */
const WIRED = [
  { category: 'Wired Headphones', name: 'Headphone jack' },
  { category: 'Wired Headset', name: 'Headphone jack' },
  { category: 'Other (22)', name: 'USB' },
  { category: 'Other (11)', name: 'USB' },
  { category: 'Other (9)', name: 'HDMI' },
  { category: 'Built-in Speaker', name: 'Speaker' },
];

/** iOS says where the sound goes. Android only lists what is connected, and prefers Bluetooth. */
export function speakerNameIn({
  currentOutputs,
  availableOutputs,
}: Pick<AudioDevicesInfo, 'currentOutputs' | 'availableOutputs'>): string | undefined {
  const categories = availableOutputs.map(({ category }) => category);
  const speaker =
    currentOutputs[0] ??
    availableOutputs.find(({ category }) => WIRELESS.includes(category)) ??
    WIRED.find(({ category }) => categories.includes(category));
  return speaker?.name;
}
