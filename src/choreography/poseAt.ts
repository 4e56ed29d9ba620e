import { dance } from './dance';
import { musicAt } from './music';
import { type Acting, playActs, startActing } from './playActs';
import { type Pose, finishPose } from './pose';
import type { Score } from './score';
import { withStems } from './stem';
import { voiceAt } from './voiceAt';
import { easeInOut } from '../lib/curves';

/** Where a show ends before its music does, the dancing dies away over this long. */
const WIND_DOWN_MS = 1500;

/** What the song's acts add up to at `tMs`. */
export function actingAt(score: Score, tMs: number, paused: boolean): Acting[] {
  'worklet';
  const cast = startActing(score.actors);
  playActs(cast, score.gestures, tMs);
  if (!paused) playActs(cast, score.startAndEnd, tMs);
  const music = musicAt(score.music, tMs);
  const left = easeInOut((score.endMs - tMs) / WIND_DOWN_MS);
  dance(cast, score.dances, { ...music, swell: left * music.swell, playing: left * music.playing });
  return cast;
}

/**
 * The pose of each pumpkin, `tMs` into the song. Give `pausedNowMs`, from a clock that runs on,
 * only while the song is paused: the faces are then awake, blinking and flickering.
 */
export function poseAt(score: Score, tMs: number, pausedNowMs?: number): Pose[] {
  'worklet';
  const paused = pausedNowMs !== undefined;
  return withStems(score, (atMs) => actingAt(score, atMs, paused), tMs).map((acting, index) =>
    finishPose(score, index, acting, voiceAt(score, index, tMs), pausedNowMs ?? tMs),
  );
}
