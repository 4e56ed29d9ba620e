import { onHead, turnedHead } from './head';
import { RESTING_MOUTH } from '../choreography/mouth';
import { stillPose } from '../choreography/pose';

const AHEAD = { x: 0, y: 0 };
const headOf = (pose, facing = AHEAD) =>
  turnedHead({ ...stillPose(RESTING_MOUTH), ...pose }, facing);
const widthOn = (head, from, to) => onHead(head, to, -36).x - onHead(head, from, -36).x;

test('a turn moves the nose further than the chin', () => {
  const head = headOf({ turn: 1 });
  expect(onHead(head, 0, 0).x).toBeGreaterThan(1.3 * onHead(head, 0, 80).x);
});

test('a turn narrows the far eye', () => {
  const head = headOf({ turn: 1 });
  expect(widthOn(head, 18, 68)).toBeLessThan(0.8 * widthOn(head, -68, -18));
});

test('a head turns toward whoever it faces', () => {
  expect(onHead(headOf({}, { x: -1, y: 0 }), 0, 0).x).toBeLessThan(-10);
});
