import type { SkColor } from '@shopify/react-native-skia';

import type { Outline, Point } from './outline';

/** The cut walls of the rind that can be seen through the holes, as one triangle strip. */
export interface Walls {
  positions: Point[];
  textures: Point[];
  colors: SkColor[];
}

export interface Hole {
  outline: Outline;
  /** The share of the rind's thickness left here. Narrow cuts are pared thin, to let light out. */
  depth: number;
}

interface View {
  /** How far the inside of the rind seems moved, from where the viewer stands. */
  shift: Point;
  shades: SkColor[];
  /** Heat added by the candle's flicker. */
  warmth: number;
}

// The inside of the rind is further away than the skin, so it looks smaller.
const SHRINK_ACROSS = 0.11;
const SHRINK_DOWN = 0.03;

// A wall is hottest at its inner edge, and where it faces up.
const LIT_SIDE: Point = { x: 0.44, y: -0.9 };
const SKIN_HEAT = 0.405;
const INNER_EDGE_HEAT = 0.085;
const FACING_HEAT = 0.085;

/** Neighboring strokes whose light differs by more than this meet at a crease. */
const CREASE = 0.035;

/** Adds the line across a wall, from the skin to the inner edge. */
function addRung(
  walls: Walls,
  shades: SkColor[],
  skin: Point,
  inner: Point,
  along: number,
  heat: number,
) {
  'worklet';
  const skinColor = shades[(heat * shades.length) | 0];
  const innerColor = shades[((heat + INNER_EDGE_HEAT) * shades.length) | 0];
  if (!skinColor || !innerColor) return;
  walls.positions.push(skin, inner);
  walls.textures.push({ x: along, y: 0 }, { x: along, y: 1 });
  walls.colors.push(skinColor, innerColor);
}

function addWallsOf({ outline, depth }: Hole, walls: Walls, { shift, shades, warmth }: View) {
  'worklet';
  const scaleX = 1 - SHRINK_ACROSS * depth;
  const scaleY = 1 - SHRINK_DOWN * depth;
  const shiftX = shift.x * depth;
  const shiftY = shift.y * depth;
  let from = outline[outline.length - 1];
  // The heat of the wall before this one, if that could be seen.
  let lastHeat: number | null = null;
  let along = 0;
  if (!from) return;

  for (const to of outline) {
    const { x, y } = to;
    const dx = x - from.x;
    const dy = y - from.y;
    const innerX = x * scaleX + shiftX;
    const innerY = y * scaleY + shiftY;
    const seen = dx * (innerY - y) > dy * (innerX - x);

    if (seen) {
      const facing = (dx * LIT_SIDE.y - dy * LIT_SIDE.x) / Math.sqrt(dx * dx + dy * dy);
      const heat = SKIN_HEAT + warmth + FACING_HEAT * facing;
      // A rung of no length starts or ends a run, so nothing is drawn between runs.
      if (lastHeat === null) addRung(walls, shades, from, from, along, heat);
      if (lastHeat === null || Math.abs(heat - lastHeat) > CREASE) {
        const inner = { x: innerX - dx * scaleX, y: innerY - dy * scaleY };
        addRung(walls, shades, from, inner, along, heat);
      }
      addRung(walls, shades, to, { x: innerX, y: innerY }, along + 1, heat);
      lastHeat = heat;
    } else if (lastHeat !== null) {
      addRung(walls, shades, from, from, along, lastHeat);
      lastHeat = null;
    }
    from = to;
    along++;
  }
  if (lastHeat !== null) addRung(walls, shades, from, from, along, lastHeat);
}

export function wallsOf(holes: Hole[], view: View): Walls {
  'worklet';
  const walls: Walls = { positions: [], textures: [], colors: [] };
  for (const hole of holes) addWallsOf(hole, walls, view);
  return walls;
}
