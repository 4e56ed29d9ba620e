import { stepPoseAt } from './stepPoseAt';
import { onUiThread } from '../../test/support/onUiThread';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { scoreFor } from '../choreography/scoreFor';
import { DEFAULT_SETTINGS } from '../show/settings';

const { score } = scoreFor({ show: {}, analysis: madeUpAnalysis(10_000), eyes: DEFAULT_SETTINGS });

test.each([
  ['before the song', -2000],
  ['in the song', 2000],
  ['in the pause', 12_000],
])('the pose %s can be worked out on the UI thread', (_, tMs) => {
  expect(onUiThread(stepPoseAt)(score, tMs, 5000)).toEqual(stepPoseAt(score, tMs, 5000));
});
