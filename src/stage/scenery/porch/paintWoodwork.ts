import { chance } from '../../../lib/curves';
import type { Size } from '../../layout';
import { type Brush, downward } from '../brush';
import { paintFallenLeaves } from '../paintProps';
import type { Step } from '../seating';

const BALUSTER_PITCH = 67.5;
const BOARD_WIDTH = 120;
const GRAIN_LINES_PER_BOARD = 5;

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

export function paintSteps(brush: Brush, { width }: Size, steps: Step[]): void {
  steps.forEach((step, index) => {
    // Lower steps are seen from more nearly above.
    paintTread(brush, width, step, step.backY - 360 - 160 * index);
    paintFallenLeaves(brush, width, step);
    const below = steps[index + 1];
    if (below) paintRiser(brush, width, step.frontY, below.backY);
  });
}

const POST_WIDTH = 46;
const SCALLOP = 54;
/** From the corner where the left post meets the roof. */
const BRACKET = 'M0 150 Q18 18 150 0 M46 24 a22 22 0 1 0 0.1 0';

/** The edge of the roof, down to `eaveY`, on a post at each side. */
export function paintRoof(brush: Brush, width: number, eaveY: number, floorY: number): void {
  for (const side of [1, -1]) {
    brush.at([side > 0 ? 0 : width, eaveY], [side, 1], () => {
      brush.at([POST_WIDTH - 14, -14], [1, 1], () => brush.stroke(BRACKET, 11, '#26254A'));
      brush.box(0, 0, POST_WIDTH, floorY - eaveY, {
        from: [0, 0],
        to: [POST_WIDTH, 0],
        stops: { 0: '#121126', 78: '#24234A', 100: '#6A6490' },
      });
    });
  }
  const scallops = `a${SCALLOP / 2} 22 0 0 0 ${SCALLOP} 0 `.repeat(Math.ceil(width / SCALLOP));
  brush.fill(
    `M0 0 V${eaveY} ${scallops} V0Z`,
    downward(0, eaveY + 22, { 0: '#0C0A1A', 60: '#221C38', 100: '#5A4252' }),
  );
  for (const y of [0.3 * eaveY, 0.6 * eaveY, 0.9 * eaveY]) {
    brush.stroke(`M0 ${y} H${width}`, 3, '#06040C90');
  }
}
