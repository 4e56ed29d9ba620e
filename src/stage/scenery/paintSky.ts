import { type Brush, downward, type Stops } from './brush';
import type { Setting } from './setting';
import { chance } from '../../lib/curves';

export interface SkyColors {
  /** From overhead to the horizon. */
  air: Stops;
  moon: Stops;
  /** These two have no alpha. */
  moonlight: string;
  cloud: string;
}

const SKY_PER_STAR = 7000;

// The moon's seas, and the clouds, around a moon of radius 1.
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

function paintStars(brush: Brush, { width, horizonY }: Setting) {
  for (let star = 0; star < (width * horizonY) / SKY_PER_STAR; star++) {
    const size = 2 + 5 * chance(3, star) ** 5;
    const x = width * chance(1, star);
    const y = horizonY * 0.8 * chance(2, star);
    brush.oval([x, y], [size, size], { 25: '#F4EFE1E0', 50: '#C5CEFF50', 100: '#C5CEFF00' });
  }
}

function paintMoon(brush: Brush, { x, y, radius }: Setting['moon'], colors: SkyColors) {
  const { moonlight, cloud } = colors;
  brush.at([x, y], [radius, radius], () => {
    brush.oval([0, 0], [4.5, 4.5], {
      20: `${moonlight}70`,
      32: `${moonlight}34`,
      60: `${moonlight}10`,
      100: `${moonlight}00`,
    });
    brush.oval([0, 0], [1, 1], colors.moon);
    for (const sea of SEAS) {
      brush.oval([sea.x, sea.y], [sea.size, 0.9 * sea.size], { 60: '#A5907A38', 100: '#A5907A00' });
    }
    for (const each of CLOUDS) {
      brush.oval([each.x, each.y], [each.length, 0.2], { 10: `${cloud}A8`, 100: `${cloud}00` });
    }
  });
}

export function paintSky(brush: Brush, setting: Setting, colors: SkyColors): void {
  const { width, horizonY, floorY, moon } = setting;
  brush.box(0, 0, width, floorY + 1, downward(0, horizonY, colors.air));
  paintStars(brush, setting);
  paintMoon(brush, moon, colors);
}

/** Far hills along the horizon, shaded from their tops down. */
export function paintHills(brush: Brush, { width, horizonY, floorY }: Setting, stops: Stops): void {
  const y = horizonY - 20;
  brush.fill(
    `M0 ${y} Q${0.2 * width} ${y - 90} ${0.48 * width} ${y} T${width} ${y - 36} V${floorY + 1} H0Z`,
    downward(horizonY - 70, floorY, stops),
  );
}
