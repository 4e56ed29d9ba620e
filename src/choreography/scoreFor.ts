import memoizeOne from 'memoize-one';

import { bitsOf, trackOf } from './acts';
import { castSong, type Cue } from './casting';
import type { EyeSettings } from './eyes';
import { closeLipsEarly, frameAt, holdShapes } from './mouthTiming';
import { musicOf } from './music';
import { isSpeech } from './plan/isSpeech';
import { cuesWithin, linesOf } from './plan/lines';
import { planDances } from './plan/planDances';
import { planGestures } from './plan/planGestures';
import { planRest } from './plan/planRest';
import { planEnd, planStart, withBowsOverBy } from './plan/planStartAndEnd';
import type { Script } from './plan/script';
import type { Score } from './score';
import { troupeOf } from './troupe';
import { shapesWithWords } from './wordShapes';
import type { Analysis } from '../analysis/types';
import type { Span } from '../lib/spans';
import type { Direction } from '../show/direction';
import { type Cast, DEFAULT_CAST } from '../show/newShow';
import type { Face } from '../show/pumpkin';

interface Production {
  show: Partial<Cast>;
  analysis: Analysis;
  direction?: Direction;
  eyes: EyeSettings;
  /** Everyone on stage, if not the show's own pumpkins. Those beyond its count only listen. */
  faces?: readonly Face[];
  /** The part of the song that is performed, if not all. They wake at its start and bow at its end. */
  range?: Span;
  /** Leaves out the waking. */
  startsAwake?: boolean;
  /** True if nothing is shown after the range. */
  stopsAtEnd?: boolean;
  /** True where whole pumpkins are drawn, and not only their faces. */
  hasBodies?: boolean;
}

/** Every edit to a show scores the same song again. */
const latestMusicOf = memoizeOne(musicOf);

export function cuesFor({ show, analysis: { phrases }, direction }: Production): Cue[] {
  const { pumpkinCount, shareMode } = { ...DEFAULT_CAST, ...show };
  return castSong({ phrases, shareMode, pumpkinCount, direction });
}

/** A show's cues and score. The editor, the projector and videos all ask here, so they all match. */
export function scoreFor(
  production: Production,
  cues = cuesFor(production),
): { cues: Cue[]; score: Score } {
  const { show, analysis, direction, eyes, hasBodies = false } = production;
  const { pumpkinCount, shareMode, pumpkins, energy } = { ...DEFAULT_CAST, ...show };
  const { mouth, phrases, durationMs } = analysis;
  const faces = production.faces ?? pumpkins.slice(0, pumpkinCount).map(({ face }) => face);
  const range = production.range ?? { startMs: 0, endMs: durationMs };
  const company = { pumpkinCount, shareMode, energy, faces, eyes };
  const { troupe, performers, playfulness } = troupeOf(company, durationMs);

  const sung = cuesWithin(cues, range);
  const shapes = shapesWithWords(analysis, direction?.lyrics);
  // A view of the track file would take the whole file with it to the UI thread.
  const frames = { visemes: holdShapes(closeLipsEarly(shapes)), openness: mouth.openness.slice() };
  const music = latestMusicOf(analysis);
  const script: Script = {
    ...troupe,
    performers,
    playfulness,
    lines: linesOf(sung),
    music,
    isSpeech: !music.hasBand && isSpeech(phrases, frames),
    range,
  };
  const wholeEnding = planEnd(script);
  const ending = production.stopsAtEnd ? withBowsOverBy(range.endMs, wholeEnding) : wholeEnding;

  const score = {
    ...troupe,
    ...frames,
    singers: castTrack(sung, mouth.visemes.length),
    music,
    gestures: trackOf(planGestures(script, frames)),
    dances: trackOf(planDances(script)),
    startAndEnd: trackOf([...(production.startsAwake ? [] : planStart(script)), ...ending]),
    rest: trackOf(planRest(script)),
    endMs: range.endMs,
    overrunMs: Math.max(0, ...ending.map(({ endMs }) => endMs - range.endMs)),
    hasBodies,
  };
  return { cues, score };
}

/** Each cue's singers, frame by frame. */
function castTrack(cues: readonly Cue[], frameCount: number): Uint8Array {
  const track = new Uint8Array(frameCount);
  for (const { startMs, endMs, singers } of cues) {
    track.fill(bitsOf(singers), frameAt(startMs), frameAt(endMs));
  }
  return track;
}
