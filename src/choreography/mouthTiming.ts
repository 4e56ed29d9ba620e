import { FRAME_RATE_HZ, VISEMES } from '../analysis/types';

export const FRAME_MS = 1000 / FRAME_RATE_HZ;

export const frameAt = (ms: number) => Math.max(0, Math.round(ms / FRAME_MS));

/** Lips move before the sound comes out, so a mouth that is exactly on time looks late. */
export const LEAD_MS = 40;

/** A shape shown for less than 70 ms reads as a flicker. */
const HOLD_FRAMES = Math.ceil(70 / FRAME_MS);

/** What is heard of a b or a p is the lips parting, so they must have met before it. */
const CLOSE_EARLY_FRAMES = 2;

const AT_REST = VISEMES.indexOf('rest');
const LIPS_CLOSED = VISEMES.indexOf('mbp');

/** Starts each m, b and p early enough to be held without delaying the vowel after it. */
export function closeLipsEarly(visemes: Uint8Array): Uint8Array {
  const timed = new Uint8Array(visemes);
  let start = visemes.indexOf(LIPS_CLOSED);
  while (start >= 0) {
    let end = start;
    while (visemes[end] === LIPS_CLOSED) end++;
    const earlyStart = Math.min(start - CLOSE_EARLY_FRAMES, end - HOLD_FRAMES);
    timed.fill(LIPS_CLOSED, Math.max(0, earlyStart), start);
    start = visemes.indexOf(LIPS_CLOSED, end);
  }
  return timed;
}

/** A hold takes the shape in its middle. None starts where it would keep the lips from closing. */
function shapeToHold(visemes: Uint8Array, start: number): number | undefined {
  if (visemes[start] === LIPS_CLOSED) return LIPS_CLOSED;
  for (let frame = start + 1; frame < start + HOLD_FRAMES; frame++) {
    if (visemes[frame] === LIPS_CLOSED) return undefined;
  }
  return visemes[start + Math.floor(HOLD_FRAMES / 2)];
}

/** Makes every shape last long enough to be seen. */
export function holdShapes(visemes: Uint8Array): Uint8Array {
  const { length } = visemes;
  const timed = new Uint8Array(visemes);
  let held = AT_REST;
  for (let frame = 0; frame < length; frame++) {
    if (visemes[frame] === held) continue;
    const next = shapeToHold(visemes, frame) ?? held;
    const frames = next === held ? 1 : HOLD_FRAMES;
    timed.fill(next, frame, frame + frames);
    frame += frames - 1;
    held = next;
  }
  return timed;
}
