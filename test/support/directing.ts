import { screen } from '@testing-library/react-native';

import { openShow } from './openShow';
import { press } from './press';
import { posesAfter } from './stagePoses';

/** Opens the Lyrics screen of a show with three pumpkins and phrases at 1, 4, 7 and 10 s. */
export async function openLyrics(options = {}) {
  const opened = await openShow({ durationMs: 13_000, pumpkinCount: 3, ...options });
  await press('Lyrics');
  return opened;
}

/** Plays half a second of a line or phrase, and tells whose mouths are open. */
export async function singersFrom(part, services) {
  await press(`Play from ${part}`);
  const poses = await posesAfter(services, 500);
  return poses.flatMap((pose, index) => (pose.mouth.openness > 0 ? [index + 1] : []));
}

export async function isChosen(name) {
  await screen.findByRole('checkbox', { name });
  return screen.queryByRole('checkbox', { name, checked: true }) !== null;
}
