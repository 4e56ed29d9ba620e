import { paintCorn, paintField, paintVine } from './paintCrops';
import { paintBales, paintStraw } from './paintHay';
import { paintScarecrow, SCARECROW_HEIGHT } from './paintScarecrow';
import { clamp } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import { paintBranch } from '../paintBranch';
import { GOURDS, paintGourd, paintLeaf } from '../paintProps';
import { paintHills, paintSky, type SkyColors } from '../paintSky';
import type { Step } from '../seating';
import type { Setting } from '../setting';

const SKY: SkyColors = {
  air: { 0: '#140E34', 38: '#381A52', 72: '#80305A', 100: '#E0703E' },
  moon: { 0: '#FFF0BC', 75: '#FFD98A', 100: '#F8BC62' },
  moonlight: '#FFB070',
  cloud: '#B4506A',
};

const FAR = '#2E1434';

// The farm stands on the origin.
const BARN =
  'M-80 0 V-70 H-88 L-58 -122 L0 -150 L58 -122 L88 -70 H80 V0Z M90 20 V-140 A27 27 0 0 1 144 -140 V20Z';
const BARN_LIGHTS = 'M-11 -116 H11 V-92 H-11Z M-28 -58 H-2 V0 H-28Z M2 -58 H28 V0 H2Z';
const BARN_DOORS = 'M-28 -58 L-2 0 M-2 -58 L-28 0 M2 -58 L28 0 M28 -58 L2 0';
const WINDMILL = 'M-24 206 L0 0 L24 206 M-18 150 L13 110 L-9 74 M18 150 L-13 110 L9 74 M0 0 H58';
const SAILS = 10;

function paintFarm(brush: Brush, { width, horizonY }: Setting) {
  const scale = clamp(horizonY / 560, 0.7, 1.1);
  brush.at([0.66 * width, horizonY - 20], [scale, scale], () => {
    brush.fill('M-420 90 Q-200 -6 0 -4 Q260 -6 480 90Z', FAR);
    brush.fill(BARN, FAR);
    brush.oval([0, -30], [80, 70], { 0: '#FFB64850', 100: '#FFB64800' });
    brush.fill(BARN_LIGHTS, '#FFC060');
    brush.stroke(BARN_DOORS, 3, FAR);
    brush.at([-150, -180], [1, 1], () => {
      brush.stroke(WINDMILL, 4, FAR);
      brush.fill('M48 0 L76 -14 V14Z', FAR);
      for (let sail = 0; sail < SAILS; sail++) {
        brush.canvas.rotate(360 / SAILS, 0, 0);
        brush.fill('M0 0 L-8 -42 H8Z', FAR);
      }
    });
  });
}

/** Maple boughs that reach in from both top corners. */
function paintBoughs(brush: Brush, width: number) {
  const boughs = [
    { from: { x: -20, y: 70 }, angle: 1.62, length: 170, thickness: 20, seed: 2 },
    { from: { x: width + 20, y: 40 }, angle: -1.7, length: 140, thickness: 16, seed: 7 },
  ];
  boughs
    .flatMap((bough) => paintBranch(brush, '#12081A', bough))
    .forEach(({ x, y }, seed) => brush.at([x, y], [1.5, 1.5], () => paintLeaf(brush, seed)));
}

function paintSoil(brush: Brush, { width, height, isTall }: Setting, { backY }: Step) {
  const soil = { x: 0, y: backY, width, height: height - backY };
  const ink = downward(backY, height, { 0: '#22121A', 35: '#3A2222', 100: '#26161A' });
  brush.box(0, backY, width, soil.height, ink);
  paintStraw(brush, soil, 1500, '#12080C70');
  paintStraw(brush, soil, 2600, '#B8863C58');
  brush.at([-20, backY + 14], [0.7, 0.7], () => paintVine(brush, Math.ceil(width / 56), 3));

  const [scale, footY] = isTall ? [1.4, height - 120] : [1.05, height - 56];
  paintGourd(brush, [100 * scale, footY - 14], 130 * scale, GOURDS.cream);
  paintGourd(brush, [width - 90 * scale, footY - 20], 120 * scale, GOURDS.green);
  brush.at([0, footY + 24], [scale, scale], () => paintVine(brush, 4, 5));
  brush.at([width, footY + 20], [-scale, scale], () => paintVine(brush, 4, 8));
}

/** Hay bales in a field of pumpkins, under a harvest moon. */
export function paintPatch(brush: Brush, setting: Setting): void {
  const { width, horizonY, floorY, steps, isTall } = setting;
  paintSky(brush, setting, SKY);
  paintHills(brush, setting, { 0: '#6A2A50', 100: '#4A2040' });
  paintFarm(brush, setting);
  paintField(brush, setting);
  if (isTall) paintBoughs(brush, width);

  // Tall enough to look over the pumpkins.
  const scale = (floorY - (isTall ? 0.62 : 0.45) * horizonY) / SCARECROW_HEIGHT;
  brush.at([10, floorY + 10], [scale, scale], () => paintCorn(brush, 1));
  brush.at([width - 10, floorY + 10], [-scale, scale], () => paintCorn(brush, 2));
  brush.at([190 * scale, floorY + 10], [scale, scale], () => paintScarecrow(brush));

  steps.forEach((step, row) => {
    const below = steps[row + 1];
    if (below) paintBales(brush, width, step, below.backY, row);
    else paintSoil(brush, setting, step);
  });
}
