import { frameAt } from './mouthTiming';
import { scoreFor } from './scoreFor';
import { analysisSinging } from '../../test/support/analysisSinging';
import { nodeAssets } from '../../tools/node/assets';
import { VISEMES } from '../analysis/types';
import { importLyrics } from '../lyrics/importLyrics';
import { emptyDirection } from '../show/direction';
import { DEFAULT_SETTINGS } from '../show/settings';

/** "Move" is sung from 1 to 3 s, and "ah" from 4 to 6 s. */
async function shapesBetween(startMs, endMs, text) {
  const analysis = await analysisSinging(['Move', 'ah']);
  const lyrics = text && (await importLyrics({ name: '', text }, { assets: nodeAssets, analysis }));
  const direction = { ...emptyDirection('show'), lyrics };
  const { score } = scoreFor({ show: {}, analysis, direction, eyes: DEFAULT_SETTINGS });
  const shapes = new Set(score.visemes.subarray(frameAt(startMs), frameAt(endMs)));
  return [...shapes].map((shape) => VISEMES[shape]);
}

test.each(['Move', '[00:01]Move', '[00:01]<00:01>Move<00:03>'])(
  'the lyrics %j shape the mouth',
  async (text) => {
    expect(await shapesBetween(1000, 2900, text)).toEqual(['mbp', 'oo', 'fv']);
  },
);

test('singing without words still moves the mouth', async () => {
  expect(await shapesBetween(4000, 6000, 'Move')).toEqual(await shapesBetween(4000, 6000));
});

test('a line that is stamped at the wrong time shapes nothing', async () => {
  expect(await shapesBetween(4000, 6000, '[00:04]Move')).toEqual(await shapesBetween(4000, 6000));
});
