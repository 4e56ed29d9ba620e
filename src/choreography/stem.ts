import type { Acting } from './playActs';
import type { Score } from './score';

/** Half of one swing of a stem. */
const SWING_MS = 120;

/**
 * A stem is left behind by a sudden move, overshoots by half, and comes to rest. So its bend is
 * these shares of where its pumpkin is now, and was one and two swings ago.
 */
const SPRING = [-1, 1.5, -0.5];

const MOST_BEND_DEG = 22;

/** Where the top of a pumpkin is, as the bend of a stem that hadn't followed it at all. */
function pushDeg({ actor, expression, swayDeg }: Acting): number {
  'worklet';
  const { tiltDeg, slide, turn, bob, stretch } = expression;
  const leanDeg = actor.sways ? swayDeg : tiltDeg;
  return Math.sqrt(actor.size) * (1.5 * leanDeg + 10 * slide + 7 * turn - 4 * bob - 3 * stretch);
}

/** The acting at `tMs`, with any stems wobbling. Looking back saves keeping a spring's state. */
export function withStems(
  score: Score,
  actingAt: (tMs: number) => Acting[],
  tMs: number,
): Acting[] {
  'worklet';
  const cast = actingAt(tMs);
  if (!score.hasBodies) return cast;
  SPRING.forEach((share, swings) => {
    const earlier = swings === 0 ? cast : actingAt(tMs - swings * SWING_MS);
    cast.forEach((acting, index) => (acting.stemDeg += share * pushDeg(earlier[index] ?? acting)));
  });
  for (const acting of cast) {
    acting.stemDeg = MOST_BEND_DEG * Math.tanh(acting.stemDeg / MOST_BEND_DEG);
  }
  return cast;
}
