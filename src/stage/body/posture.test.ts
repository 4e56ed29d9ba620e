import { postureOf } from './posture';
import { RESTING_MOUTH } from '../../choreography/mouth';
import { stillPose } from '../../choreography/pose';

const postureWith = (moves) => postureOf({ ...stillPose(RESTING_MOUTH), ...moves });

test('a pumpkin that bobs up leaves the ground', () => {
  expect(postureWith({ bob: 1 }).height).toBeGreaterThan(15);
});

test('a pumpkin that bobs down squashes against the ground', () => {
  const { height, scaleX, scaleY } = postureWith({ bob: -1 });
  expect([height, scaleX > 1, scaleY < 1]).toEqual([0, true, true]);
});

test('a pumpkin rolls the way that it leans', () => {
  expect(postureWith({ tiltDeg: -8 }).x).toBeLessThan(-5);
});
