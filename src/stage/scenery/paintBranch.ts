import type { Brush } from './brush';
import { chance } from '../../lib/curves';
import type { Point } from '../outline';

interface Branch {
  from: Point;
  /** In radians, clockwise from straight up. */
  angle: number;
  length: number;
  thickness: number;
  /** Each seed grows its own way. */
  seed: number;
}

const THINNEST = 2.5;

/** A bare, crooked branch that forks into two smaller ones. Returns the tips of its twigs. */
export function paintBranch(brush: Brush, color: string, branch: Branch): Point[] {
  const { from, angle, length, thickness, seed } = branch;
  const along = (share: number, turn = 0) => ({
    x: from.x + share * length * Math.sin(angle + turn),
    y: from.y - share * length * Math.cos(angle + turn),
  });
  const bend = along(0.5, chance(6, seed) - 0.5);
  const to = along(1);
  brush.stroke(`M${from.x} ${from.y} Q${bend.x} ${bend.y} ${to.x} ${to.y}`, thickness, color);
  if (thickness < THINNEST) return [to];

  const side = chance(7, seed) < 0.5 ? -1 : 1;
  const leader = {
    angle: angle - side * (0.15 + 0.25 * chance(8, seed)),
    length: 0.76 * length,
    thickness: 0.76 * thickness,
    seed: 2 * seed,
  };
  const offshoot = {
    angle: angle + side * (0.55 + 0.4 * chance(9, seed)),
    length: 0.66 * length,
    thickness: 0.52 * thickness,
    seed: 2 * seed + 1,
  };
  return [leader, offshoot].flatMap((fork) => paintBranch(brush, color, { ...fork, from: to }));
}
