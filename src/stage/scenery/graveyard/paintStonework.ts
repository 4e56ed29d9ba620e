import { chance } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import type { Step } from '../seating';
import type { Setting } from '../setting';

const BLOCK = { width: 190, height: 72 };
const LEDGE_HEIGHT = 24;
const IVY_PITCH = 150;
const GROUND_PER_TUFT = 7000;

/** The farthest row of flagstones. Each nearer row is larger. */
const FLAGSTONE = { width: 160, depth: 34, growth: 1.22, corners: 8 };

const TUFT =
  'M-16 0 Q-18 -18 -32 -30 Q-14 -24 -8 -8 Q-10 -32 -16 -48 Q-2 -34 1 -10 Q4 -36 18 -52 Q11 -30 10 -8 Q18 -24 34 -28 Q20 -16 17 0Z';

function paintWall(brush: Brush, width: number, top: number, bottom: number) {
  brush.box(0, top, width, bottom - top + 1, '#070E14');
  const courses = Math.max(1, Math.round((bottom - top - LEDGE_HEIGHT) / BLOCK.height));
  const height = (bottom - top - LEDGE_HEIGHT) / courses;
  for (let course = 0; course < courses; course++) {
    const y = top + LEDGE_HEIGHT + course * height;
    for (let x = -BLOCK.width * (0.3 + (course % 2) / 2); x < width; x += BLOCK.width) {
      const face = chance(61, Math.round(x + y)) < 0.5 ? '#1E303A' : '#182832';
      const ink = downward(y, y + height, { 0: '#34505A', 12: face, 100: '#111D26' });
      brush.box(x + 3, y + 2, BLOCK.width - 6, height - 4, ink);
    }
  }
  brush.box(0, top, width, 80, downward(top, top + 80, { 25: '#03070CE0', 100: '#03070C00' }));
  const ledge = downward(top, top + LEDGE_HEIGHT, { 0: '#7C9C9C', 22: '#3C545C', 100: '#22343E' });
  brush.box(0, top, width, LEDGE_HEIGHT, ledge);
  paintIvy(brush, width, top);
}

/** Strands that trail over a ledge. */
function paintIvy(brush: Brush, width: number, top: number) {
  for (let strand = 0; strand * IVY_PITCH < width; strand++) {
    const seed = Math.round(top) + strand;
    const x = IVY_PITCH * (strand + chance(62, seed));
    for (let leaf = 0; leaf < 2 + 8 * chance(63, seed); leaf++) {
      const side = leaf % 2 === 0 ? 1 : -1;
      const size = 1.15 - 0.07 * leaf;
      brush.at([x + 7 * Math.sin(leaf + seed), top + 12 * leaf], [side * size, size], () =>
        brush.fill('M0 0 Q12 -12 22 -2 Q26 8 22 20 Q2 20 0 0', side > 0 ? '#2C5A3C' : '#1C4030'),
      );
    }
  }
}

function paintSlab(brush: Brush, width: number, { backY, frontY }: Step) {
  const ink = downward(backY, frontY, { 0: '#182830', 40: '#344A52', 100: '#3A5056' });
  brush.box(0, backY, width, frontY - backY, ink);
  for (let x = 110; x < width; x += 1.6 * BLOCK.width) {
    brush.stroke(`M${x} ${backY} L${x + 0.22 * (x - width / 2)} ${frontY}`, 3, '#0A141CB0');
  }
}

/** A rough, many-sided slab, about 1 across. */
function flagstoneOutline(seed: number): string {
  const corners = Array.from({ length: FLAGSTONE.corners }, (_, corner) => {
    const angle = (2 * Math.PI * (corner + 0.7 * chance(seed, corner))) / FLAGSTONE.corners;
    return `${0.49 * Math.cos(angle)} ${0.52 * Math.sin(angle)}`;
  });
  return `M${corners.join(' L')}Z`;
}

/** A path that widens toward the viewer. */
function paintFlagstones(brush: Brush, width: number, { backY, frontY }: Step) {
  for (let row = 0, y = backY + 14; y < frontY; row++) {
    const depth = FLAGSTONE.depth * FLAGSTONE.growth ** row;
    const length = FLAGSTONE.width * (1 + 0.2 * row);
    for (let place = -1.5 - (row % 2) / 2; place <= 2; place++) {
      const seed = 9 * row + 2 * place;
      const stone = flagstoneOutline(seed);
      const x = width / 2 + (place + 0.12 * chance(64, seed)) * length;
      brush.at([x, y + 0.62 * depth], [length, depth], () => brush.fill(stone, '#050C10'));
      brush.at([x, y + 0.5 * depth], [length, depth], () =>
        brush.fill(stone, downward(-0.4, 0.4, { 0: '#263A42', 100: '#364C52' })),
      );
    }
    y += depth;
  }
}

function paintGround(brush: Brush, width: number, ground: Step) {
  const { backY, frontY } = ground;
  const depth = frontY - backY;
  const ink = downward(backY, frontY, { 0: '#10262A', 30: '#183430', 100: '#0C1C1E' });
  brush.box(0, backY, width, depth, ink);
  paintFlagstones(brush, width, ground);

  const tufts = (width * depth) / GROUND_PER_TUFT;
  for (let tuft = 0; tuft < tufts; tuft++) {
    const down = depth * (tuft / tufts) ** 2;
    const x = width * chance(68, tuft);
    const isOnPath = down > 12 && Math.abs(x - width / 2) < 380 + 1.1 * down;
    const size = 0.6 + 0.3 * chance(69, tuft) + down / 260;
    const blades = downward(-50, 0, { 0: '#4C8464', 100: '#10282400' });
    if (!isOnPath) brush.at([x, backY + down + 8], [size, size], () => brush.fill(TUFT, blades));
  }
}

/** Terraces of old stone, down to a path through the grass. */
export function paintTerraces(brush: Brush, { width, steps }: Setting): void {
  steps.forEach((step, index) => {
    const below = steps[index + 1];
    if (below) {
      paintSlab(brush, width, step);
      paintWall(brush, width, step.frontY, below.backY);
    } else {
      paintGround(brush, width, step);
    }
  });
}
