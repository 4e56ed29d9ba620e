import { chance } from '../../lib/curves';
import type { Point } from '../outline';
import { type Brush, downward } from './brush';

/** The sky above the porch floor. */
export interface Sky {
  width: number;
  horizonY: number;
  floorY: number;
  moon: Point & { radius: number };
}

const SKY_PER_STAR = 7000;
const SILHOUETTE = '#0C0D22';

// The moon's seas, and a cloud, on a moon of radius 1.
const SEAS = [
  { x: -0.34, y: -0.3, size: 0.3 },
  { x: 0.12, y: -0.44, size: 0.19 },
  { x: 0.42, y: -0.04, size: 0.25 },
  { x: -0.5, y: 0.22, size: 0.16 },
  { x: -0.02, y: 0.42, size: 0.22 },
  { x: 0.46, y: 0.5, size: 0.09 },
];
const CLOUDS = [
  { x: 0.9, y: 0.72, length: 1.9 },
  { x: -0.9, y: 0.98, length: 2.3 },
  { x: -4.6, y: 0.1, length: 2.6 },
  { x: -3.4, y: 0.36, length: 1.8 },
];

function paintStars(brush: Brush, { width, horizonY }: Sky) {
  for (let star = 0; star < (width * horizonY) / SKY_PER_STAR; star++) {
    const size = 2 + 5 * chance(3, star) ** 5;
    const x = width * chance(1, star);
    const y = horizonY * 0.9 * chance(2, star);
    brush.oval([x, y], [size, size], { 25: '#F4EFE1E0', 50: '#C5CEFF50', 100: '#C5CEFF00' });
  }
}

function paintMoon(brush: Brush, { x, y, radius }: Sky['moon']) {
  brush.at([x, y], [radius, radius], () => {
    brush.oval([0, 0], [4.5, 4.5], {
      20: '#D5D2FF70',
      32: '#A5A5F038',
      60: '#8088E014',
      100: '#8088E000',
    });
    brush.oval([0, 0], [1, 1], { 0: '#FFFAE8', 75: '#F8EFD2', 100: '#EBDFC0' });
    for (const sea of SEAS) {
      brush.oval([sea.x, sea.y], [sea.size, 0.9 * sea.size], { 60: '#B5A99A40', 100: '#B5A99A00' });
    }
    for (const cloud of CLOUDS) {
      brush.oval([cloud.x, cloud.y], [cloud.length, 0.2], { 10: '#7773B0A8', 100: '#5A5A9800' });
    }
  });
}

function paintHills(brush: Brush, { width, horizonY, floorY }: Sky) {
  const ridge = (y: number, swell: number) =>
    `M0 ${y} Q${0.2 * width} ${y - swell} ${0.48 * width} ${y} T${width} ${y - 0.4 * swell} V${floorY} H0Z`;
  brush.fill(
    ridge(horizonY - 20, 90),
    downward(horizonY - 70, floorY, { 0: '#2C2655', 100: '#433468' }),
  );

  for (let pine = 0; pine * 26 < width; pine++) {
    const height = 46 + 60 * chance(4, pine) * (1.1 + Math.cos((pine * 26 * 2 * Math.PI) / width));
    brush.at([26 * (pine + chance(5, pine)), horizonY + 56], [height / 100, height / 100], () =>
      brush.fill(
        'M0 -100 L13 -66 H7 L21 -36 H12 L30 0 V40 H-30 V0 L-12 -36 H-21 L-7 -66 H-13Z',
        '#191838',
      ),
    );
  }
  brush.box(
    0,
    horizonY + 54,
    width,
    floorY - horizonY - 54,
    downward(horizonY + 54, floorY, { 0: '#191838', 100: '#39325F' }),
  );
}

/** A bare tree: each crooked branch forks into two smaller ones. */
function paintBranch(
  brush: Brush,
  from: Point,
  angle: number,
  length: number,
  thickness: number,
  id: number,
) {
  const along = (share: number, turn = 0) => ({
    x: from.x + share * length * Math.sin(angle + turn),
    y: from.y - share * length * Math.cos(angle + turn),
  });
  const bend = along(0.5, chance(6, id) - 0.5);
  const to = along(1);
  brush.stroke(`M${from.x} ${from.y} Q${bend.x} ${bend.y} ${to.x} ${to.y}`, thickness, SILHOUETTE);
  if (thickness < 2.5) return;
  const side = chance(7, id) < 0.5 ? -1 : 1;
  paintBranch(
    brush,
    to,
    angle - side * (0.15 + 0.25 * chance(8, id)),
    0.76 * length,
    0.76 * thickness,
    2 * id,
  );
  paintBranch(
    brush,
    to,
    angle + side * (0.55 + 0.4 * chance(9, id)),
    0.66 * length,
    0.52 * thickness,
    2 * id + 1,
  );
}

export function paintNight(brush: Brush, sky: Sky): void {
  const { width, horizonY, floorY } = sky;
  brush.box(
    0,
    0,
    width,
    floorY,
    downward(0, horizonY, { 0: '#080C22', 45: '#171C48', 80: '#3A2F6C', 100: '#6A4278' }),
  );
  paintStars(brush, sky);
  paintMoon(brush, sky.moon);
  paintHills(brush, sky);
  const trunk = Math.min(0.27 * (horizonY + 60), 0.17 * width);
  const foot = { x: 130, y: horizonY + 60 };
  brush.stroke(`M${foot.x} ${floorY} V${foot.y}`, 0.19 * trunk, SILHOUETTE);
  paintBranch(brush, foot, 0.1, trunk, 0.18 * trunk, 1);
}
