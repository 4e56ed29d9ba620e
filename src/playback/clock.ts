/** Where the sound was at one moment. Frames between two readings carry it forward themselves. */
export interface ClockReading {
  positionMs: number;
  /** When it was read, by `clockNow`. */
  atMs: number;
  running: boolean;
}

/** A phone's audio clock moves a buffer at a time. A larger error than this is a real jump. */
const MAX_JITTER_MS = 60;

/** How much of a small error each reading corrects. */
const CORRECTION = 0.2;

/**
 * The one time base that the JavaScript and UI runtimes share. Their `performance.now()`s are
 * read from different system clocks on iOS.
 */
export function clockNow(): number {
  'worklet';
  return Date.now();
}

export function positionAt(reading: ClockReading, nowMs: number): number {
  'worklet';
  return reading.running ? reading.positionMs + (nowMs - reading.atMs) : reading.positionMs;
}

export function stoppedAt(positionMs: number): ClockReading {
  return { positionMs, atMs: 0, running: false };
}

/** Steers the clock toward where the sound is, without passing its jitter on to the faces. */
export function follow(reading: ClockReading, soundMs: number, nowMs: number): ClockReading {
  const expectedMs = positionAt(reading, nowMs);
  const errorMs = soundMs - expectedMs;
  const isJitter = reading.running && Math.abs(errorMs) < MAX_JITTER_MS;
  const positionMs = isJitter ? expectedMs + errorMs * CORRECTION : soundMs;
  return { positionMs, atMs: nowMs, running: true };
}
