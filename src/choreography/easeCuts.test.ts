import { easeCuts, NOTHING_SHOWN } from './easeCuts';
import { RESTING_MOUTH } from './mouth';
import { stillPose } from './pose';
import { onUiThread } from '../../test/support/onUiThread';

/** How far a head is shown turned in each frame, given as [screen's time, pose's time, its turn]. */
function turnsShown(frames, ease = easeCuts) {
  let shown = NOTHING_SHOWN;
  return frames.map(([nowMs, aliveMs, turn]) => {
    shown = ease(shown, [{ ...stillPose(RESTING_MOUTH), aliveMs, turn }], nowMs);
    return shown.poses[0].turn;
  });
}

const A_SEEK = [
  [1000, 0, 0],
  [1016, 9000, 1],
  [1400, 9384, 1],
];

test('a song that plays on is shown exactly as it is posed', () => {
  const frames = [0, 0.5, 1].map((turn, frame) => [1000 + 16 * frame, 16 * frame, turn]);
  expect(turnsShown(frames)).toEqual([0, 0.5, 1]);
});

test('after a seek a head eases over to its new pose', () => {
  expect(turnsShown(A_SEEK)).toEqual([0, expect.closeTo(0, 1), 1]);
});

test("a phone's UI thread eases a cut the same way", () => {
  expect(turnsShown(A_SEEK, onUiThread(easeCuts))).toEqual(turnsShown(A_SEEK));
});
