import fc from 'fast-check';

import { poseAt } from './poseAt';
import { restPoseAt } from './restPoseAt';
import { scoreFor } from './scoreFor';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { CHARACTERS } from '../show/characters';
import { DEFAULT_SETTINGS } from '../show/settings';
import { ENERGIES, SHARE_MODES } from '../show/show';

const eyes = DEFAULT_SETTINGS;
const FACES = Object.values(CHARACTERS);

test('pumpkins beyond the count have no part, even in together mode', () => {
  const show = { pumpkinCount: 2, shareMode: 'together' };
  const { score } = scoreFor({
    show,
    analysis: madeUpAnalysis(9000),
    eyes,
    faces: FACES.slice(0, 3),
  });
  expect(poseAt(score, 2000).map(({ singing }) => singing)).toEqual([true, true, false]);
});

test('nobody sings on after the end of a range', () => {
  const range = { startMs: 0, endMs: 4500 };
  const { score } = scoreFor({ show: {}, analysis: madeUpAnalysis(9000), eyes, range });
  expect(restPoseAt(score, 500, Infinity)[0].singing).toBe(false);
});

test('any song, however short or odd, gives poses that are all numbers', () => {
  const ms = fc.integer({ min: 0, max: 12_000 });
  const times = (maxLength) => fc.array(ms, { maxLength }).map((all) => all.sort((a, b) => a - b));
  const show = fc.record({
    pumpkinCount: fc.integer({ min: 1, max: 6 }),
    shareMode: fc.constantFrom(...SHARE_MODES),
    energy: fc.constantFrom(...ENERGIES),
  });

  const givesNumbers = (cast, durationMs, edges, beatsMs, tMs) => {
    const phrases = edges
      .map((endMs, index) => ({ startMs: edges[index - 1], endMs, voiceCount: 1 }))
      .filter(
        ({ startMs, endMs }, index) => index % 2 === 1 && startMs < endMs && endMs <= durationMs,
      );
    const analysis = { ...madeUpAnalysis(durationMs, phrases), beatsMs };
    const { score } = scoreFor({ show: cast, analysis, eyes });
    const poses = [...poseAt(score, tMs - 500), ...restPoseAt(score, tMs, 12_000 - tMs)];
    const values = poses.flatMap((pose) => Object.values({ ...pose, ...pose.mouth }).flat());
    expect(values.filter(Number.isNaN)).toEqual([]);
  };
  fc.assert(fc.property(show, ms, times(8), times(30), ms, givesNumbers), { seed: 1, numRuns: 60 });
});
