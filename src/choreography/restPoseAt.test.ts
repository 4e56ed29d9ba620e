import { REST_LOOP_MS } from './plan/planRest';
import { poseAt } from './poseAt';
import { restPoseAt, sleepPoseAt } from './restPoseAt';
import { scoreFor } from './scoreFor';
import { framesOf, popsIn } from '../../test/support/acting';
import { onUiThread } from '../../test/support/onUiThread';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { DEFAULT_SETTINGS } from '../show/settings';

const scoreOf = (pumpkinCount, durationMs, range?) =>
  scoreFor({
    show: { pumpkinCount },
    analysis: madeUpAnalysis(durationMs),
    eyes: DEFAULT_SETTINGS,
    range,
    hasBodies: true,
  }).score;

const TRIO = scoreOf(3, 20_000);

describe.each([1, 3])('with %d at rest', (pumpkinCount) => {
  const score = scoreOf(pumpkinCount, 20_000);
  const poses = Array.from({ length: 160 }, (_, step) =>
    restPoseAt(score, 2000 + 200 * step, Infinity),
  ).flat();

  test.each([
    ['yawns', (pose) => pose.round > 0.9 && pose.lids > 1],
    ['dozes', (pose) => pose.dim > 0.2 && pose.lids > 1],
    ['pulls a face', (pose) => Math.abs(pose.cross) > 0.7],
    ['stares', (pose) => pose.stare > 0.9 && pose.worry < -0.5],
  ])('someone %s within half a minute', (_, isDoingIt) => {
    expect(poses.some(isDoingIt)).toBe(true);
  });
});

test('nothing pops from a song, through a rest and a sleep, into the middle of another', () => {
  const next = scoreOf(3, 31_000, { startMs: 9500, endMs: 20_000 });
  const frames = [
    ...framesOf((tMs) => poseAt(TRIO, tMs), 19_000, 20_000),
    ...framesOf((tMs) => restPoseAt(TRIO, tMs, 34_500 - tMs), 0, 34_500),
    ...framesOf((tMs) => sleepPoseAt(TRIO, tMs, 5000 - tMs), 0, 5000),
    ...framesOf((tMs) => poseAt(next, tMs), 9500, 11_000),
  ];
  expect(popsIn(frames)).toEqual([]);
});

test('nothing pops where a long rest starts over', () => {
  const restAt = (tMs) => restPoseAt(TRIO, REST_LOOP_MS + tMs, Infinity);
  expect(popsIn(framesOf(restAt, -500, 500))).toEqual([]);
});

test('sleepers keep their eyes shut and their candles low', () => {
  const poses = sleepPoseAt(TRIO, 9000, Infinity);
  expect(poses.map(({ lids, dim }) => lids >= 1 && dim > 0.4)).toEqual([true, true, true]);
});

test.each([restPoseAt, sleepPoseAt])("a phone's UI thread gives the same poses from %p", (at) => {
  expect(onUiThread(at)(onUiThread(TRIO), 4000, 500)).toEqual(at(TRIO, 4000, 500));
});
