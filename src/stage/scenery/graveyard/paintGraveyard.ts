import { paintFence, paintGraves, stoneOutline } from './paintGraves';
import { paintTerraces } from './paintStonework';
import { chance, clamp } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import { paintBranch } from '../paintBranch';
import { paintCandles } from '../paintProps';
import { paintHills, paintSky, type SkyColors } from '../paintSky';
import type { Setting } from '../setting';

const SKY: SkyColors = {
  air: { 0: '#061022', 40: '#0D2A40', 78: '#1C5A62', 100: '#58A08C' },
  moon: { 0: '#F8FFF0', 75: '#E6F6DE', 100: '#CCE6CC' },
  moonlight: '#A0F0D8',
  cloud: '#4C8C90',
};

const FAR = '#0F2E3A';
const NEAR = '#040B12';

// The chapel stands on the origin, on top of its hill.
const HILL = 'M-520 190 Q-300 150 -170 30 Q0 -36 190 30 Q330 150 560 190 V400 H-520Z';
const CHAPEL =
  'M-84 20 V-128 H-92 L-58 -226 V-240 H-67 V-246 H-58 V-258 H-52 V-246 H-43 V-240 H-52 V-226 ' +
  'L-18 -128 H-26 V-98 H62 L96 -52 H86 V20Z';
const WINDOW = 'M-7 0 V-20 Q-7 -29 0 -34 Q7 -29 7 -20 V0Z';
const WINDOWS: [number, number][] = [
  [-55, -84],
  [-2, -16],
  [28, -16],
  [58, -16],
];
const HILL_GRAVES: [number, number][] = [
  [-250, 104],
  [-196, 60],
  [-140, 26],
  [132, 20],
  [196, 44],
  [256, 90],
];

const OWL =
  'M-24 -84 L-10 -73 H10 L24 -84 Q30 -62 27 -48 Q34 -14 10 2 L0 20 L-10 2 Q-34 -14 -27 -48 Q-30 -62 -24 -84';

function paintChapel(brush: Brush, { width, horizonY, isTall }: Setting) {
  const scale = clamp(horizonY / 640, 0.5, 1.15);
  brush.at([(isTall ? 0.24 : 0.35) * width, horizonY - 110 * scale], [scale, scale], () => {
    brush.fill(HILL, downward(0, 220, { 0: FAR, 100: '#24585C' }));
    brush.fill(CHAPEL, FAR);
    HILL_GRAVES.forEach((spot, seed) =>
      brush.at(spot, [0.2, 0.2], () => brush.fill(stoneOutline(seed), FAR)),
    );
    for (const spot of WINDOWS) {
      brush.at(spot, [1, 1], () => {
        brush.oval([0, -16], [34, 40], { 0: '#FFB64858', 100: '#FFB64800' });
        brush.fill(WINDOW, '#FFCE70');
      });
    }
  });
}

function paintFog(brush: Brush, width: number, y: number) {
  for (let bank = 0; bank * 300 < width + 300; bank++) {
    const seed = Math.round(y) + bank;
    const center: [number, number] = [300 * bank, y + 50 * (chance(71, seed) - 0.5)];
    brush.oval(center, [340, 44 + 40 * chance(72, seed)], { 0: '#9CDCCC48', 100: '#9CDCCC00' });
  }
}

/** A dead tree at the left edge, with an owl on its lowest bough. */
function paintTree(brush: Brush, { horizonY, floorY, isTall }: Setting) {
  const perchY = Math.max(150, horizonY - 190);
  brush.fill(
    `M0 0 H34 Q74 ${0.4 * floorY} 44 ${0.7 * floorY} Q40 ${floorY} 96 ${floorY} H0Z`,
    NEAR,
  );
  const length = isTall ? 230 : 130;
  const crown = { from: { x: 20, y: 0.8 * length }, angle: 1.15, length, seed: 3 };
  paintBranch(brush, NEAR, { ...crown, thickness: 0.15 * length });
  const from = { x: 40, y: perchY };
  brush.stroke(`M${from.x} ${perchY + 16} Q80 ${perchY} 140 ${perchY}`, 15, NEAR);
  paintBranch(brush, NEAR, {
    from: { ...from, x: 140 },
    angle: 1.4,
    length: 48,
    thickness: 12,
    seed: 5,
  });
  brush.at([112, perchY - 6], [1, 1], () => {
    brush.fill(OWL, NEAR);
    for (const x of [-11, 11]) {
      brush.oval([x, -56], [9, 9], { 50: '#FFE27A', 100: '#E09A28' });
      brush.oval([x + 2, -54], [4, 4.5], NEAR);
    }
  });
}

/** Headstones in the fog, below a chapel. */
export function paintGraveyard(brush: Brush, setting: Setting): void {
  const { width, height, horizonY, floorY, isTall } = setting;
  paintSky(brush, setting, SKY);
  paintChapel(brush, setting);
  paintHills(brush, { ...setting, horizonY: horizonY + 70 }, { 0: '#20525A', 100: '#12303A' });
  paintFog(brush, width, horizonY + 50);
  paintFence(brush, setting);
  paintFog(brush, width, floorY - 70);
  paintTree(brush, setting);
  paintGraves(brush, setting);
  paintTerraces(brush, setting);
  paintFog(brush, width, floorY);

  const [scale, footY] = isTall ? [1.2, height - 130] : [0.85, height - 70];
  paintCandles(brush, [110 * scale, footY], scale);
  paintCandles(brush, [width - 110 * scale, footY - 20], -0.8 * scale);
}
