import { easeMouth, type Mouth, mouthOf } from './mouth';
import type { Viseme } from '../analysis/types';

/** "Ma, me, fo, loo", then a breath: all eight shapes, each with how long it lasts. */
const WARM_UP: { viseme: Viseme; ms: number }[] = [
  { viseme: 'mbp', ms: 200 },
  { viseme: 'ah', ms: 700 },
  { viseme: 'mbp', ms: 200 },
  { viseme: 'ee', ms: 700 },
  { viseme: 'fv', ms: 240 },
  { viseme: 'oh', ms: 700 },
  { viseme: 'l', ms: 240 },
  { viseme: 'oo', ms: 700 },
  { viseme: 'rest', ms: 1100 },
];

const LOOP_MS = WARM_UP.reduce((sum, { ms }) => sum + ms, 0);

const OPENNESS = 0.85;

/** The mouth of a pumpkin that is trying out its carving, with `tMs` from any steady clock. */
export function vowelLoopAt(tMs: number): Mouth {
  'worklet';
  let sinceMs = tMs % LOOP_MS;
  let last = mouthOf('rest', 0);
  for (const { viseme, ms } of WARM_UP) {
    const next = mouthOf(viseme, OPENNESS);
    if (sinceMs < ms) return easeMouth(last, next, sinceMs);
    sinceMs -= ms;
    last = next;
  }
  return last;
}
