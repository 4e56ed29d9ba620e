import { type Head, onHead } from './head';
import type { Outline, Point } from './outline';
import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';
import { clamp, easeInOut, mix } from '../lib/curves';
import type { EyeStyle } from './styles/eyes';

const EYE_CENTER: Point = { x: 43, y: -36 };

/** A lid's edge arches when it is up and sags when it is down, as it would over a ball. */
const LID_CURVE = 0.0007;

export const LID_RADIUS = 36;

/** The half-width of the cheek that pushes up into a squinting eye. */
const CHEEK_REACH = 34;

/** A shut eye is a crescent this share of its height, which sags in sleep and arches in a laugh. */
const SHUT = { tallness: 0.2, y: 6, sag: 15, arch: -18 };

const PUPIL_TRAVEL = { x: 10, y: 7 };

/** One eye, in its place on the head. */
export interface ShapedEye {
  center: Point;
  outline: Outline;
  brow: Outline;
  /** The part of the outline that the lid covers, from the center in units of `LID_RADIUS`. */
  lid: Outline;
  pupil: Point & { width: number; height: number };
  /** From 0 to 1. */
  shut: number;
}

/** How an eye's carving is bent, and where it goes. */
interface Socket {
  head: Head;
  side: number;
  centerY: number;
  tallness: number;
  cheek: number;
  bow: number;
  slant: number;
}

function place(socket: Socket, x: number, y: number): Point {
  'worklet';
  const middle = 1 - (x * x) / (CHEEK_REACH * CHEEK_REACH);
  const height = socket.tallness * (y > 0 ? y - y * socket.cheek * middle : y);
  const bent = height + socket.slant * x + socket.bow * (middle - 0.7);
  return onHead(socket.head, socket.side * (EYE_CENTER.x + x), socket.centerY + bent);
}

/** What a pose asks of the eye on this side. */
function feelingOf(pose: Pose, side: number) {
  'worklet';
  const wink = clamp(side * pose.wink, 0, 1);
  const open = (1 - clamp(pose.lids, 0, 1)) * (1 - wink) * (1 - pose.blink);
  return {
    shut: 1 - open,
    wide: open * clamp(-pose.lids, 0, 1),
    squint: clamp(pose.squint + wink, 0, 1),
    raise: 1.3 * Math.tanh((pose.brows + 0.8 * side * pose.oneBrow - 0.5 * wink) / 1.3),
    worry: Math.tanh(1.2 * pose.worry),
  };
}

/** The eye on the viewer's right for a `side` of 1, and its mirror image for -1. */
export function shapeEye(
  style: EyeStyle,
  side: number,
  pose: Pose,
  head: Head,
  gaze: Gaze,
): ShapedEye {
  'worklet';
  const { shut, wide, squint, raise, worry } = feelingOf(pose, side);
  // The lid comes down first, and then the cut itself closes.
  const closed = easeInOut((shut - 0.35) / 0.65);
  const openTallness = 1 + 0.14 * raise + 0.12 * wide - 0.1 * squint;
  const tallness = mix(openTallness, SHUT.tallness, closed);
  const centerY = EYE_CENTER.y - 3.5 * raise - squint + SHUT.y * closed;
  const cheek = 0.55 * squint * (1 - closed);
  const bow = closed * mix(SHUT.sag, SHUT.arch, squint);
  // Eyes with no brows have only their own slant to show a feeling with.
  const slant = 0.2 * worry + 0.4 * closed * style.lid.slope;

  const socket = { head, side, centerY, tallness, cheek, bow, slant };

  const center = place(socket, 0, 0);
  const outline = style.outline.map(({ x, y }) => place(socket, x, y));

  const lidUpY = style.lid.open - 4 * raise - 12 * wide + 6 * worry * worry + 4 * gaze.y;
  const lidY = mix(lidUpY, style.lid.shut, shut);
  const lidSlope = style.lid.slope + 0.35 * worry * (1 - closed);
  const lid = style.outline.map(({ x, y }, index) => {
    const edge = lidY + x * (lidSlope - LID_CURVE * lidY * x);
    const point = (y <= edge && outline[index]) || place(socket, x, edge);
    return { x: (point.x - center.x) / LID_RADIUS, y: (point.y - center.y) / LID_RADIUS };
  });

  const browY = EYE_CENTER.y - 3.5 * raise - 4 * Math.max(0, raise) + 4 * closed;
  const brow = style.brow.map(({ x, y }) =>
    onHead(head, side * (EYE_CENTER.x + x), browY + y * openTallness + 0.3 * worry * x),
  );

  const pupilX = style.pupil.x + PUPIL_TRAVEL.x * (side * gaze.x - 1.1 * pose.cross);
  const pupilY = style.pupil.y + PUPIL_TRAVEL.y * gaze.y - 2 * squint;
  const { x, y } = place(socket, pupilX, pupilY);
  const size = 1 + 0.3 * clamp(pose.pupils, -1, 1);
  const narrowing = Math.abs(place(socket, pupilX + 1, pupilY).x - x);
  const width = size * style.pupil.width * narrowing;
  const height = size * style.pupil.height * head.scaleY * (1 - closed);

  // Holes run clockwise, and a mirror image runs the other way.
  if (side < 0) [outline, brow].forEach((hole) => hole.reverse());
  return { center, outline, lid, brow, pupil: { x, y, width, height }, shut: closed };
}
