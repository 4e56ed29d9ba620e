import type { Expression } from './expression';
import type { Viseme } from '../analysis/types';
import { mix } from '../lib/curves';

/** A mouth in terms that every carving can follow. Each runs from 0 to about 1. */
interface MouthShape {
  width: number;
  /** How far the upper lip arches up. */
  lip: number;
  /** How far the lower lip drops. */
  jaw: number;
  /** From the carving's own corners and curve to a plain oval. */
  pucker: number;
  /** How much of the carving's grin, or frown, is kept. */
  grin: number;
  upperTeeth: number;
  lowerTeeth: number;
  tongue: number;
}

export interface Mouth extends MouthShape {
  /** The shape that it has, or is moving to. */
  viseme: Viseme;
  /** From 0, shut, to 1 on the loudest notes. */
  openness: number;
}

// Exaggerated, so that each has its own outline from across a street.
// prettier-ignore
const SHAPES: Record<Viseme, MouthShape> = {
  rest: { width: 0.92, lip: 0,    jaw: 0.32,  pucker: 0,    grin: 1,    upperTeeth: 0.7,  lowerTeeth: 0.6,  tongue: 0 },
  ah:   { width: 0.82, lip: 0.36, jaw: 1,     pucker: 0.45, grin: 0.7,  upperTeeth: 1,    lowerTeeth: 0.8,  tongue: 0 },
  ee:   { width: 1.08, lip: 0.3,  jaw: 0.66,  pucker: 0.65, grin: 0.62, upperTeeth: 1,    lowerTeeth: 1,    tongue: 0 },
  oh:   { width: 0.42, lip: 1,    jaw: 0.72,  pucker: 1,    grin: 0,    upperTeeth: 0.4,  lowerTeeth: 0,    tongue: 0 },
  oo:   { width: 0.24, lip: 0.58, jaw: 0.38,  pucker: 1,    grin: 0,    upperTeeth: 0,    lowerTeeth: 0,    tongue: 0 },
  mbp:  { width: 0.66, lip: 0.1,  jaw: 0.1,   pucker: 0.6,  grin: 0.2,  upperTeeth: 0.15, lowerTeeth: 0.15, tongue: 0 },
  fv:   { width: 0.7,  lip: 0.72, jaw: 0,     pucker: 0.6,  grin: 0.2,  upperTeeth: 1.2,  lowerTeeth: 0,    tongue: 0 },
  l:    { width: 0.66, lip: 0.3,  jaw: 0.78,  pucker: 0.6,  grin: 0.5,  upperTeeth: 0.7,  lowerTeeth: 0,    tongue: 1 },
};

export const RESTING_MOUTH: Mouth = { viseme: 'rest', openness: 0, ...SHAPES.rest };

/** Between two words. Going back to the full grin for an instant would look like a twitch. */
export const PAUSING_MOUTH: Mouth = { ...RESTING_MOUTH, width: 0.7, jaw: 0.25, grin: 0.6 };

/** The quietest note opens this share of the loudest's height, or it would look like rest. */
const QUIET_HEIGHT = 0.58;
const QUIET_WIDTH = 0.9;
const QUIET_ROUND_WIDTH = 0.7;

/** The share by which a trembling jaw opens and closes. */
const TREMBLE = 0.08;

// Time constants. The eye catches a late start at once, but a quick finish looks like chatter.
const SNAP_MS = 16;
const MORPH_MS = 30;
const EASE_SHUT_MS = 55;

/** By now even the slowest move is too near its end to see. */
export const SETTLED_MS = 5 * EASE_SHUT_MS;

/** The mouth that sings this sound, with `openness` from 0 to 1. */
export function mouthOf(viseme: Viseme, openness: number): Mouth {
  'worklet';
  if (viseme === 'rest') return RESTING_MOUTH;
  const shape = SHAPES[viseme];
  const effort = viseme === 'mbp' || viseme === 'fv' ? 1 : openness;
  const height = mix(QUIET_HEIGHT, 1, effort);
  // A round mouth narrows as it closes, and so stays round.
  const quietWidth = shape.pucker === 1 ? QUIET_ROUND_WIDTH : QUIET_WIDTH;
  return {
    viseme,
    openness: viseme === 'mbp' ? 0 : openness,
    width: shape.width * mix(quietWidth, 1, effort),
    lip: shape.lip * height,
    jaw: shape.jaw * height,
    pucker: shape.pucker,
    grin: shape.grin,
    upperTeeth: shape.upperTeeth,
    lowerTeeth: shape.lowerTeeth,
    tongue: shape.tongue,
  };
}

function paceMs(from: Mouth, to: Mouth): number {
  'worklet';
  if (to.viseme === 'rest') return EASE_SHUT_MS;
  const opening = to.openness > 1.25 * from.openness;
  return opening || to.viseme === 'mbp' ? SNAP_MS : MORPH_MS;
}

export function mixMouths(from: Mouth, to: Mouth, share: number): Mouth {
  'worklet';
  return {
    viseme: to.viseme,
    openness: mix(from.openness, to.openness, share),
    width: mix(from.width, to.width, share),
    lip: mix(from.lip, to.lip, share),
    jaw: mix(from.jaw, to.jaw, share),
    pucker: mix(from.pucker, to.pucker, share),
    grin: mix(from.grin, to.grin, share),
    upperTeeth: mix(from.upperTeeth, to.upperTeeth, share),
    lowerTeeth: mix(from.lowerTeeth, to.lowerTeeth, share),
    tongue: mix(from.tongue, to.tongue, share),
  };
}

/** Where a mouth has got to, `elapsedMs` after setting off. It snaps open and eases shut. */
export function easeMouth(from: Mouth, to: Mouth, elapsedMs: number): Mouth {
  'worklet';
  if (elapsedMs >= SETTLED_MS) return to;
  return mixMouths(from, to, 1 - Math.exp(-Math.max(0, elapsedMs) / paceMs(from, to)));
}

/** The mouth with its laugh, yawn or tremble. Its viseme and openness still say what is sung. */
export function expressMouth(sung: Mouth, { gape, round, tongue, tremble }: Expression): Mouth {
  'worklet';
  let mouth = sung;
  if (gape > 0) mouth = mixMouths(mouth, mouthOf('ah', 1), Math.min(1, gape));
  if (round > 0) mouth = mixMouths(mouth, mouthOf('oh', 1), Math.min(1, round));
  if (tongue > 0) mouth = mixMouths(mouth, mouthOf('l', 1), Math.min(1, tongue));
  const jaw = mouth.jaw * (1 + TREMBLE * tremble);
  return { ...mouth, viseme: sung.viseme, openness: sung.openness, jaw };
}
