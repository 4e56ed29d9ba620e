import type { Outline } from './outline';
import type { Expression } from '../choreography/expression';
import type { Mouth } from '../choreography/mouth';
import { mix } from '../lib/curves';
import type { LipPoint } from './styles/lips';
import type { MouthStyle } from './styles/mouths';

/** The height on the face of a closed, straight mouth. */
const MOUTH_Y = 42;
const FULL_LIP_ARCH = 32;
const FULL_JAW_DROP = 51;

// How far a smile lifts the corners, a frown drops them, and a smirk lifts one and pulls the mouth over.
const SMILE = 11;
const FROWN = 32;
const SMIRK = { lift: 11, pull: 10 };

/** The share by which a pursed mouth shrinks. */
const PURSE = 0.5;

/** A tooth stops just short of the other lip, so the outline never crosses itself. */
const LONGEST_BITE = 0.92;

export interface ShapedMouth {
  outline: Outline;
  halfWidth: number;
  /** The heights of the two lips, in the middle. */
  top: number;
  bottom: number;
}

interface Opening {
  halfWidth: number;
  middle: number;
  grin: number;
  height: number;
  pucker: number;
  smirk: number;
}

/** `reach` is how far the lip's middle moves, and `teeth` which way and how far its teeth grow. */
function shapeLip(points: LipPoint[], opening: Opening, reach: number, teeth: number): Outline {
  'worklet';
  const { halfWidth, middle, grin, height, pucker, smirk } = opening;
  const pull = SMIRK.pull * smirk;
  const lift = SMIRK.lift * smirk;
  const rippling = 1 - 0.8 * pucker * pucker;
  const longest = (LONGEST_BITE * height) / Math.max(Math.abs(teeth), 0.01);
  return points.map(({ across, tooth, ripple, pointed, rounded }) => {
    const share = pointed + (rounded - pointed) * pucker;
    const bite = tooth < longest * share ? tooth : longest * share;
    const curve = (grin * across + lift) * across;
    return {
      x: across * halfWidth + pull,
      y: middle - curve + ripple * rippling + reach * share + bite * teeth,
    };
  });
}

export function shapeMouth(style: MouthStyle, mouth: Mouth, expression: Expression): ShapedMouth {
  'worklet';
  const arch = FULL_LIP_ARCH * mouth.lip;
  // A round mouth has no corners to show a feeling with.
  const smile = mouth.grin * Math.tanh(1.2 * expression.smile);
  const smirk = mouth.grin * Math.tanh(1.2 * expression.smirk);
  const purse = mouth.grin * Math.tanh(1.2 * expression.purse);
  const frown = Math.max(0, -smile);
  // Left as far open as a grin, a frown would look like a sung note.
  const drop = FULL_JAW_DROP * mouth.jaw * (1 - 0.35 * frown * frown - 0.12 * purse);
  const curve = mix(style.grin * mouth.grin, -FROWN, frown * frown) + SMILE * smile;
  const grin = curve * (1 - PURSE * purse);
  const narrowing = 0.1 * smile - 0.2 * frown * frown - 0.2 * smirk * smirk;
  const halfWidth = style.halfWidth * mouth.width * (1 + narrowing) * (1 - PURSE * purse);
  const height = arch + drop;
  // As in a skull, the upper lip rises only a little, and the jaw does the rest.
  const top = MOUTH_Y + 0.25 * Math.max(0, grin) - 0.28 * height;
  const opening = { halfWidth, middle: top + arch, grin, height, pucker: mouth.pucker, smirk };

  const upper = shapeLip(style.upper, opening, -arch, mouth.upperTeeth);
  const lower = shapeLip(style.lower, opening, drop, -mouth.lowerTeeth);
  // The lips share their corners.
  const outline = upper.concat(lower.slice(1, -1).reverse());
  return { outline, halfWidth, top, bottom: top + height };
}
