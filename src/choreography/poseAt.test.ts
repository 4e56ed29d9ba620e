import { poseAt } from './poseAt';
import { scoreFor } from './scoreFor';
import { onUiThread } from '../../test/support/onUiThread';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { DEFAULT_SETTINGS } from '../show/settings';

/** Three pumpkins sing from 1 to 3 s, 4 to 6 s and so on, with a beat every 500 ms. */
function scoreOf(shareMode, { eyes = {}, analysis = madeUpAnalysis(30_000) } = {}) {
  const show = { pumpkinCount: 3, shareMode };
  return scoreFor({ show, analysis, eyes: { ...DEFAULT_SETTINGS, ...eyes } }).score;
}

const ALL_OFF = { blink: false, glance: false, followSinger: false };
const LOUD = 0.8;
const openMouths = (score, tMs) => poseAt(score, tMs).map(({ mouth }) => mouth.openness > 0.05);
const opennessAt = (tMs) => poseAt(scoreOf('solo'), tMs)[0].mouth.openness;
const sways = (score, tMs) => poseAt(score, tMs).map(({ swayDeg }) => swayDeg);
const largestStep = (values) =>
  Math.max(...values.slice(1).map((value, index) => Math.abs(value - values[index])));
const throughout = (score) => Array.from({ length: 600 }, (_, step) => poseAt(score, 50 * step));

test('only the pumpkin whose turn it is opens its mouth', () => {
  expect(openMouths(scoreOf('turns'), 5000)).toEqual([false, true, false]);
});

test('every mouth rests between phrases', () => {
  expect(openMouths(scoreOf('together'), 3500)).toEqual([false, false, false]);
});

test.each([-200, 31_000])('every mouth rests outside the song, at %d ms', (tMs) => {
  expect(openMouths(scoreOf('together'), tMs)).toEqual([false, false, false]);
});

test('the mouth is half open about 40 ms before the sound', () => {
  expect(opennessAt(1000 - 50)).toBeLessThan(LOUD / 2);
  expect(opennessAt(1000 - 30)).toBeGreaterThan(LOUD / 2);
});

test('the mouth has snapped open by the time the sound starts', () => {
  expect(opennessAt(1000)).toBeGreaterThan(0.9 * LOUD);
});

test('the mouth is still easing shut when the sound stops', () => {
  expect(opennessAt(3000)).toBeGreaterThan(0.3 * LOUD);
});

test('the mouth morphs from shape to shape without a jump', () => {
  const score = scoreOf('solo');
  const widths = Array.from({ length: 2600 }, (_, ms) => poseAt(score, 800 + ms)[0].mouth.width);
  expect(largestStep(widths)).toBeLessThan(0.03);
});

test('in solo mode the others lean 4 degrees right on one beat and left on the next', () => {
  const score = scoreOf('solo');
  expect([sways(score, 2000), sways(score, 2500)]).toEqual([
    [0, 4, 4],
    [0, -4, -4],
  ]);
});

test('the sway keeps to a beat that slows down', () => {
  const analysis = { ...madeUpAnalysis(30_000), beatsMs: [130, 630, 1180, 1780, 2430, 3130] };
  expect(sways(scoreOf('solo', { analysis }), 2430)).toEqual([0, 4, 4]);
});

test('nobody sways in turns mode', () => {
  expect(sways(scoreOf('turns'), 2000)).toEqual([0, 0, 0]);
});

test('the waiting pumpkins watch the singer, who watches nobody', () => {
  const score = scoreOf('turns', { eyes: { glance: false } });
  expect(poseAt(score, 4400).map(({ watching }) => watching)).toEqual([
    [0, 1, 0],
    [0, 0, 0],
    [0, 1, 0],
  ]);
});

test('pumpkins who sing together each have a mouth of their own', () => {
  const jaws = poseAt(scoreOf('together'), 1240).map(({ mouth }) => mouth.jaw.toFixed(2));
  expect(new Set(jaws).size).toBe(3);
});

test('a singer does not break into its full grin between two words', () => {
  const analysis = madeUpAnalysis(30_000);
  analysis.mouth.visemes.fill(0, 120, 138);
  const [singer, listener] = poseAt(scoreOf('solo', { analysis }), 2240);
  expect(singer.mouth.width).toBeLessThan(0.8 * listener.mouth.width);
});

test('a paused face holds its mouth while its candle flickers on', () => {
  const [before, after] = [0, 500].map((aliveMs) => poseAt(scoreOf('solo'), 2000, aliveMs)[0]);
  expect(after.mouth).toEqual(before.mouth);
  expect(after.flare).not.toBe(before.flare);
});

test('pumpkins blink at times of their own', () => {
  const moments = throughout(scoreOf('together'));
  expect(moments.some(([first, second]) => first.blink > 0.9 && second.blink === 0)).toBe(true);
});

test.each([
  ['blink', (pose) => pose.blink > 0],
  ['glance', (pose) => pose.lookX !== 0],
  ['followSinger', (pose, index) => pose.watching.some((share, at) => share > 0 && at !== index)],
])('the %s setting turns that movement on and off', (setting, moving) => {
  const moves = (on) =>
    throughout(scoreOf('turns', { eyes: { ...ALL_OFF, [setting]: on } })).some((poses) =>
      poses.some(moving),
    );
  expect([moves(true), moves(false)]).toEqual([true, false]);
});

test('a pose is the same whether it is played up to or jumped to', () => {
  expect(throughout(scoreOf('auto'))[100]).toEqual(poseAt(scoreOf('auto'), 5000));
});

test("a phone's UI thread gives the same poses", () => {
  const score = scoreOf('solo');
  expect(onUiThread(poseAt)(onUiThread(score), 1300)).toEqual(poseAt(score, 1300));
});
