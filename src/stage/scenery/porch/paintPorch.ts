import { paintCobweb, paintLights, paintSpider } from './paintTrimmings';
import { paintRailing, paintRoof, paintSteps } from './paintWoodwork';
import { chance } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import { paintBranch } from '../paintBranch';
import { GOURDS, paintCandles, paintGourd } from '../paintProps';
import { paintHills, paintSky, type SkyColors } from '../paintSky';
import type { Setting } from '../setting';

const SKY: SkyColors = {
  air: { 0: '#080C22', 45: '#171C48', 80: '#3A2F6C', 100: '#6A4278' },
  moon: { 0: '#FFFAE8', 75: '#F8EFD2', 100: '#EBDFC0' },
  moonlight: '#B8B6F8',
  cloud: '#7370AC',
};

const SILHOUETTE = '#0C0D22';
const PINE = 'M0 -100 L13 -66 H7 L21 -36 H12 L30 0 V40 H-30 V0 L-12 -36 H-21 L-7 -66 H-13Z';
const PINE_PITCH = 26;
const EAVE_Y = 110;

function paintWoods(brush: Brush, { width, horizonY, floorY }: Setting) {
  const footY = horizonY + 56;
  for (let pine = 0; pine * PINE_PITCH < width; pine++) {
    const x = PINE_PITCH * (pine + chance(5, pine));
    const size = 0.46 + 0.6 * chance(4, pine) * (1.1 + Math.cos((2 * Math.PI * x) / width));
    brush.at([x, footY], [size, size], () => brush.fill(PINE, '#191838'));
  }
  const mist = downward(footY, floorY, { 0: '#191838', 100: '#39325F' });
  brush.box(0, footY, width, floorY - footY, mist);

  const length = Math.min(0.27 * footY, 0.17 * width);
  const from = { x: 130, y: footY };
  brush.stroke(`M${from.x} ${floorY} V${footY}`, 0.19 * length, SILHOUETTE);
  paintBranch(brush, SILHOUETTE, { from, angle: 0.1, length, thickness: 0.18 * length, seed: 1 });
}

/** Porch steps under a string of lights. */
export function paintPorch(brush: Brush, setting: Setting): void {
  const { width, height, horizonY, floorY, steps, isTall } = setting;
  paintSky(brush, setting, SKY);
  paintHills(brush, setting, { 0: '#2C2655', 100: '#433468' });
  paintWoods(brush, setting);
  paintRailing(brush, width, horizonY + 50, floorY);
  paintSteps(brush, setting, steps);
  if (isTall) {
    paintSpider(brush, 104, 0.62 * horizonY);
    paintRoof(brush, width, EAVE_Y, floorY);
    paintCandles(brush, [150, height - 130], 1.2);
    paintGourd(brush, [width - 130, height - 130], 190, GOURDS.cream);
    paintGourd(brush, [width - 270, height - 95], 125);
  }
  brush.at([0, isTall ? EAVE_Y : 0], [1, 1], () => {
    paintCobweb(brush, width);
    paintLights(brush, width);
  });
}
