import { hearSinging, NO_SINGING } from './hearSinging';
import { livePoseAt } from './livePoseAt';
import { IDLING_LOOP_MS, liveScoreFor } from './liveScoreFor';
import { framesOf, popsIn } from '../../../test/support/acting';
import { onUiThread } from '../../../test/support/onUiThread';
import { madeUpAnalysis } from '../../../tools/node/madeUpAnalysis';
import { chance } from '../../lib/curves';
import { CHARACTERS } from '../../show/characters';
import { DEFAULT_SETTINGS } from '../../show/settings';
import { mouthOf } from '../mouth';

const EVENING_MS = Date.UTC(2030, 9, 31);
const COMPANY = {
  faces: Object.values(CHARACTERS).slice(0, 3),
  pumpkinCount: 2,
  shareMode: 'turns',
  energy: 'lively',
  eyes: { ...DEFAULT_SETTINGS, glance: false },
};
const SCORE = liveScoreFor(COMPANY, madeUpAnalysis(30_000, []));

/** Uneven syllables from 1 to 4 s, and in the next turn one note from 5 to 8 s. */
function heardAt(tMs) {
  const turn = tMs < 5000 ? 0 : 1;
  if (tMs > 1000 && tMs < 4000) return { viseme: 'oh', openness: chance(1, tMs >> 7), turn };
  if (tMs >= 5000 && tMs < 8000) return { viseme: 'ah', openness: 0.9, turn };
  return { viseme: 'rest', openness: 0, turn };
}

function singUntil(endMs, { backing = false, poseAt = livePoseAt, score = SCORE } = {}) {
  let singing = NO_SINGING;
  const hearAndPose = (tMs) => {
    const { viseme, openness, turn } = heardAt(tMs);
    singing = hearSinging(singing, { viseme, openness, turn }, EVENING_MS + tMs);
    const voice = { mouth: mouthOf(viseme, openness), turn, singing };
    return poseAt(score, voice, EVENING_MS + tMs, backing ? tMs : undefined);
  };
  return framesOf(hearAndPose, 0, endMs);
}

test('only the pumpkin whose turn it is takes the live mouth', () => {
  const poses = singUntil(6000).at(-1);
  expect(poses.map(({ mouth }) => mouth.viseme)).toEqual(['rest', 'ah', 'rest']);
});

test('a pumpkin with no part watches the live singer', () => {
  expect(singUntil(1400).at(-1)[2].watching).toEqual([1, 0, 0]);
});

test('listeners jump when a live singer starts', () => {
  expect(singUntil(1320).at(-1)[1].bob).toBeGreaterThan(0.5);
});

test('a live singer shuts its eyes on a long note, and opens them after it', () => {
  const [during, after] = [7000, 8600].map((tMs) => singUntil(tMs).at(-1)[1].lids);
  expect([during > 0.9, after < 0.5]).toEqual([true, true]);
});

test('they dance while the backing plays, and not without it', () => {
  const bobs = (backing) => singUntil(900, { backing }).some(([, pip]) => pip.bob > 0.2);
  expect([bobs(true), bobs(false)]).toEqual([true, false]);
});

test('the others sway behind a live solo', () => {
  const frames = singUntil(2000, { score: liveScoreFor({ ...COMPANY, shareMode: 'solo' }) });
  expect(Math.max(...frames.map((poses) => poses[1].swayDeg))).toBeCloseTo(4, 1);
});

test('listeners have something to do all through their loop, however short the backing', () => {
  const { idling } = liveScoreFor(COMPANY, madeUpAnalysis(60_000, []));
  expect(idling.allOverMs.at(-1)).toBeGreaterThan(0.95 * IDLING_LOOP_MS);
});

test('nothing pops in a live performance', () => {
  expect(popsIn(singUntil(10_000, { backing: true }))).toEqual([]);
});

test("a phone's UI thread gives the same live poses", () => {
  const onPhone = { poseAt: onUiThread(livePoseAt), score: onUiThread(SCORE) };
  expect(singUntil(1500, onPhone).at(-1)).toEqual(singUntil(1500).at(-1));
});
