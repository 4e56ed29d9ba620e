import type { SkColor } from '@shopify/react-native-skia';

import type { Outline, Point } from './outline';

/** The cut walls of the rind that can be seen through the holes, as one triangle strip. */
export interface Walls {
  positions: Point[];
  textures: Point[];
  colors: SkColor[];
}

/** The inside of the rind is further away, so it looks this much the size of the outside. */
const INNER_SCALE = 0.925;

// A wall is hottest at its inner edge, and where it faces up.
const SKIN_HEAT = 0.43;
const INNER_EDGE_HEAT = 0.1;
const FACING_HEAT = 0.075;

/** Neighbouring strokes whose light differs by more than this meet at a crease. */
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

/** `shift` is how far the inside of the rind seems moved, from where the viewer stands. */
export function wallsOf(
  outlines: Outline[],
  shift: Point,
  shades: SkColor[],
  warmth: number,
): Walls {
  'worklet';
  const walls: Walls = { positions: [], textures: [], colors: [] };
  const { x: shiftX, y: shiftY } = shift;

  for (const outline of outlines) {
    let from = outline[outline.length - 1];
    // The heat of the wall before this one, if that could be seen.
    let lastHeat: number | null = null;
    let along = 0;
    if (!from) continue;

    for (const to of outline) {
      const dx = to.x - from.x;
      const dy = to.y - from.y;
      const innerX = to.x * INNER_SCALE + shiftX;
      const innerY = to.y * INNER_SCALE + shiftY;
      const seen = dx * (innerY - to.y) > dy * (innerX - to.x);

      if (seen) {
        const facing = (-0.8 * dx - 0.6 * dy) / Math.sqrt(dx * dx + dy * dy);
        const heat = SKIN_HEAT + warmth + FACING_HEAT * facing;
        // A rung of no length starts or ends a run, so nothing is drawn between runs.
        if (lastHeat === null) addRung(walls, shades, from, from, along, heat);
        if (lastHeat === null || Math.abs(heat - lastHeat) > CREASE) {
          const inner = { x: innerX - dx * INNER_SCALE, y: innerY - dy * INNER_SCALE };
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
  return walls;
}
