import { RESTING_MOUTH } from './mouth';
import { MOVE_NAMES } from './moves';
import { poseAt } from './poseAt';
import { scoreFor } from './scoreFor';
import { framesOf, popsIn, withBand } from '../../test/support/acting';
import { evenPhrases, madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { chance } from '../lib/curves';
import { DEFAULT_SETTINGS } from '../show/settings';

const INTRO = [5000, 10_000];
const VERSE = [10_000, 21_000];
const BREAK = [21_000, 24_000];
const CHORUS = [25_000, 36_000];
const WHOLE = [0, 40_000];

const within = ([fromMs, toMs], tMs) => tMs >= fromMs && tMs < toMs;
const bandAt = (tMs) => (within(BREAK, tMs) ? 0 : tMs < BREAK[0] ? 0.45 : 0.95);

/** A verse of uneven syllables, and a chorus of long loud notes. */
function madeUpSong() {
  const isSung = ({ startMs }) => within(VERSE, startMs) || within(CHORUS, startMs);
  const analysis = madeUpAnalysis(WHOLE[1], evenPhrases(WHOLE[1]).filter(isSung));
  const { visemes, openness } = analysis.mouth;
  visemes.forEach((viseme, frame) => {
    if (within(CHORUS, frame / 0.06)) visemes[frame] = Math.min(viseme, 1);
    else openness[frame] *= chance(1, frame >> 3);
  });
  return withBand(analysis, bandAt);
}

function watch(part, show = {}, analysis = madeUpSong()) {
  const cast = { pumpkinCount: 3, shareMode: 'turns', ...show };
  const { score } = scoreFor({ show: cast, analysis, eyes: DEFAULT_SETTINGS, hasBodies: true });
  return framesOf((tMs) => poseAt(score, tMs), ...part);
}

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** How far a body moves in a frame, on average. */
function motionIn(frames) {
  const steps = frames.slice(1).flatMap((poses, frame) =>
    poses.map(({ bob, slide, stretch, tiltDeg }, index) => {
      const was = frames[frame][index];
      const lean = (tiltDeg - was.tiltDeg) / 8;
      return Math.hypot(bob - was.bob, slide - was.slide, stretch - was.stretch, lean);
    }),
  );
  return mean(steps);
}

test('nothing pops in the wildest show', () => {
  expect(popsIn(watch(WHOLE, { pumpkinCount: 6, energy: 'wild' }))).toEqual([]);
});

test("a listener's mouth stays as shut as a resting one", () => {
  const listeners = watch([0, CHORUS[1]], { shareMode: 'solo' }).flatMap((poses) => poses.slice(1));
  const heights = listeners.map(({ mouth }) => mouth.jaw + mouth.lip);
  expect(new Set(heights)).toEqual(new Set([RESTING_MOUTH.jaw]));
});

test("on a long note a singer's eyes are shut and its jaw trembles", () => {
  const singer = watch([26_000, 26_600], { shareMode: 'solo' }).map(([first]) => first);
  const jaws = singer.map(({ mouth }) => mouth.jaw);
  expect(singer.filter(({ lids }) => lids < 1)).toEqual([]);
  expect(Math.max(...jaws) / Math.min(...jaws)).toBeGreaterThan(1.1);
});

test('they move more in the chorus than in the verse', () => {
  expect(motionIn(watch(CHORUS))).toBeGreaterThan(1.3 * motionIn(watch(VERSE)));
});

test('they dance through the intro, and go still at the break', () => {
  expect(motionIn(watch([21_800, 23_500]))).toBeLessThan(0.2 * motionIn(watch(INTRO)));
});

describe('without a band', () => {
  const speech = withBand(madeUpAnalysis(WHOLE[1]), () => 0);
  const song = withBand(madeUpSong(), () => 0);
  const scoreOf = (analysis, shareMode = 'turns') =>
    scoreFor({ show: { pumpkinCount: 3, shareMode }, analysis, eyes: DEFAULT_SETTINGS }).score;
  const movesIn = (track) => Array.from(track.move, (index) => MOVE_NAMES[index]);

  test('nobody dances to speech', () => {
    expect(movesIn(scoreOf(speech).dances)).toEqual([]);
  });

  test('they dance to a voice that holds its notes', () => {
    expect(motionIn(watch(INTRO, {}, song))).toBeGreaterThan(0.5 * motionIn(watch(INTRO)));
  });

  test('a song still ends on its last note', () => {
    expect(movesIn(scoreOf(song).startAndEnd)).toContain('lastNote');
  });

  test.each(Object.entries({ speech, song }))("a solo's backing sways to %s", (_, analysis) => {
    const poses = poseAt(scoreOf(analysis, 'solo'), 11_000);
    expect(poses.map(({ swayDeg }) => swayDeg)).toEqual([0, 4, 4]);
  });
});

test('each step of energy moves them more', () => {
  const [calm, lively, wild] = ['calm', 'lively', 'wild'].map((energy) =>
    motionIn(watch(INTRO, { energy })),
  );
  expect([lively > 1.3 * calm, wild > 1.2 * lively]).toEqual([true, true]);
});

test('they land on the beats of a band that is speeding up', () => {
  const beatsMs = Array.from({ length: 90 }, (_, beat) => Math.round(600 * beat - 1.5 * beat ** 2));
  const frames = watch(WHOLE, {}, { ...madeUpAnalysis(WHOLE[1], []), beatsMs });
  const heightAfter = (lateMs) =>
    mean(
      beatsMs
        .slice(10, 70)
        .flatMap((beatMs) => frames[Math.round(0.06 * (beatMs + lateMs))])
        .map(({ bob, stretch }) => bob + stretch),
    );
  expect(heightAfter(0)).toBeLessThan(Math.min(heightAfter(-100), heightAfter(100)));
});

test('the candles burn higher in the chorus', () => {
  const flareIn = (part) => mean(watch(part).flatMap((poses) => poses.map(({ flare }) => flare)));
  expect(flareIn(CHORUS)).toBeGreaterThan(flareIn(VERSE) + 0.7);
});

test("a dancer's stem swings both ways", () => {
  const bends = watch(INTRO).map((poses) => poses[1].stemDeg);
  expect([Math.min(...bends) < -5, Math.max(...bends) > 5]).toEqual([true, true]);
});

test('a song starts with its pumpkins asleep, unless it is paused', () => {
  const { score } = scoreFor({ show: {}, analysis: madeUpSong(), eyes: DEFAULT_SETTINGS });
  expect([poseAt(score, 0)[0].asleep, poseAt(score, 0, 5000)[0].asleep]).toEqual([1, 0]);
});
