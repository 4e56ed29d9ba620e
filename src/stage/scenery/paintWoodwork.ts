import { chance } from '../../lib/curves';
import type { Size } from '../layout';
import { type Brush, downward } from './brush';
import type { Step } from './seating';

const BALUSTER_PITCH = 67.5;
const BOARD_WIDTH = 120;
const GRAIN_LINES_PER_BOARD = 5;
const FLOOR_PER_LEAF = 34_000;

const LEAF =
  'M0 -20 L5 -9 L12 -13 L10 -3 L20 -4 L13 6 L15 11 L2 10 L1 20 H-1 L-2 10 L-15 11 L-13 6 L-20 -4 L-10 -3 L-12 -13 L-5 -9Z';
const LEAF_COLORS = ['#8A3C1A', '#9A6220', '#6C261C'] as const;

export function paintRailing(brush: Brush, width: number, top: number, floorY: number): void {
  const rail = (y: number, height: number) =>
    brush.box(
      0,
      y,
      width,
      height,
      downward(y, y + height, { 0: '#7478A8', 18: '#34345A', 100: '#1A1932' }),
    );

  for (let x = BALUSTER_PITCH / 2; x < width; x += BALUSTER_PITCH) {
    brush.box(x - 10, top, 20, floorY - top, {
      from: [x - 10, 0],
      to: [x + 10, 0],
      stops: { 0: '#121126', 72: '#201F3C', 100: '#54568A' },
    });
  }
  rail(top - 4, 26);
  rail(floorY - 18, 18);
}

/** Boards run toward the viewer, and would meet at `vanishingY`. */
function paintTread(brush: Brush, width: number, { backY, frontY }: Step, vanishingY: number) {
  const spread = (frontY - vanishingY) / (backY - vanishingY);
  const back = (board: number) => `${width / 2 + board * BOARD_WIDTH} ${backY}`;
  const front = (board: number) => `${width / 2 + board * BOARD_WIDTH * spread} ${frontY}`;

  brush.box(
    0,
    backY,
    width,
    frontY - backY,
    downward(backY, frontY, { 0: '#261C2E', 35: '#40303C', 100: '#3A2830' }),
  );
  const reach = Math.ceil(width / BOARD_WIDTH / 2) + 0.5;
  for (let board = -reach; board < reach; board++) {
    const id = Math.round(backY + board);
    if (chance(11, id) < 0.5) {
      brush.fill(
        `M${back(board)} L${front(board)} L${front(board + 1)} L${back(board + 1)}`,
        '#10081424',
      );
    }
    for (let line = 0; line < GRAIN_LINES_PER_BOARD; line++) {
      const grain = board + chance(12 + line, id);
      brush.stroke(`M${back(grain)} L${front(grain)}`, 1.5, '#10081428');
    }
    brush.stroke(`M${back(board)} L${front(board)}`, 3, '#0E0812C0');
  }
}

/** The upright board under a tread, in the shadow of the tread's lip. */
function paintRiser(brush: Brush, width: number, top: number, bottom: number) {
  brush.box(
    0,
    top,
    width,
    bottom - top + 1,
    downward(top, bottom, { 0: '#08060F', 40: '#1A1322', 90: '#241A28', 100: '#0E0914' }),
  );
  for (let line = 0; line * 9 < bottom - top; line++) {
    const y = top + (bottom - top) * chance(21, line);
    const x = width * (1.4 * chance(22, Math.round(top) + line) - 0.4);
    brush.stroke(
      `M${x} ${y} q${0.15 * width} -5 ${0.3 * width} 0 t${0.3 * width} 0`,
      1.5,
      '#06040C50',
    );
  }
  brush.box(
    0,
    top,
    width,
    18,
    downward(top, top + 18, { 0: '#6A5460', 25: '#3A2A36', 100: '#1E1520' }),
  );
}

function paintLeaves(brush: Brush, width: number, { backY, frontY }: Step) {
  const depth = frontY - backY;
  const leaves = Math.ceil((width * depth) / FLOOR_PER_LEAF);
  for (let leaf = 0; leaf < leaves; leaf++) {
    const id = Math.round(backY) + leaf;
    const nearness = 0.25 + 0.6 * chance(31, id);
    const size = 1.1 + (nearness * depth) / 220;
    brush.at(
      [(width * (leaf + chance(32, id))) / leaves, backY + nearness * depth],
      [size, 0.5 * size],
      () => {
        brush.canvas.rotate(360 * chance(33, id), 0, 0);
        brush.fill(LEAF, '#08040CB0', 3);
        brush.fill(LEAF, LEAF_COLORS[leaf % LEAF_COLORS.length] ?? LEAF_COLORS[0]);
        brush.stroke('M0 10 V-14 M0 8 L14 -1 M0 8 L-14 -1', 0.8, '#2A0E0890');
      },
    );
  }
}

export function paintSteps(brush: Brush, { width }: Size, steps: Step[]): void {
  steps.forEach((step, index) => {
    // Lower steps are seen from more nearly above.
    paintTread(brush, width, step, step.backY - 360 - 160 * index);
    paintLeaves(brush, width, step);
    const below = steps[index + 1];
    if (below) paintRiser(brush, width, step.frontY, below.backY);
  });
}
