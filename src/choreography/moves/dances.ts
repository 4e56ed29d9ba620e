import type { MoveSheet } from '../move';

/** Dances are written and planned at this length of beat, and played at the song's. */
export const BEAT = 500;

/** A loop of this many beats, the first of them at 0. One dance becomes the next over a beat. */
const over = (beats: number) => ({ loopMs: beats * BEAT, fadeMs: BEAT });

export const DANCES = {
  nod: { ...over(1), chin: { 0: -0.5, 60: 0.3 }, stretch: { 6: -0.35, 62: 0.2 } },
  bounce: {
    ...over(2),
    bob: { 0: -0.5, 26: 0.7, 50: -0.5, 76: 0.7 },
    stretch: { 2: -0.65, 22: 0.45, 52: -0.65, 72: 0.45 },
    tiltDeg: { 26: 2.5, 76: -2.5 },
    smile: 0.3,
  },
  rock: {
    ...over(2),
    tiltDeg: { 0: 7, 50: -7 },
    slide: { 46: -0.4, 96: 0.4 },
    stretch: { 2: -0.4, 27: 0.35, 52: -0.4, 77: 0.35 },
  },
  twist: {
    ...over(2),
    turn: { 0: 0.6, 50: -0.6 },
    tiltDeg: { 6: -2.5, 56: 2.5 },
    bob: { 0: -0.35, 26: 0.3, 50: -0.35, 76: 0.3 },
    squint: 0.3,
  },
  /** Two nods to the right, and two to the left. */
  twoStep: {
    ...over(4),
    turn: { 0: 0.6, 29: 0.7, 50: -0.6, 79: -0.7 },
    tiltDeg: { 2: 4, 29: 5, 52: -4, 79: -5 },
    chin: { 0: -0.4, 14: 0.2, 25: -0.4, 39: 0.35, 50: -0.4, 64: 0.2, 75: -0.4, 89: 0.35 },
    stretch: { 1: -0.4, 14: 0.2, 26: -0.4, 38: 0.4, 51: -0.4, 64: 0.2, 76: -0.4, 88: 0.4 },
  },
  hop: {
    ...over(2),
    bob: { 0: -0.4, 26: 1.05, 50: -0.4, 76: 1.05 },
    stretch: { 1: -0.7, 22: 0.5, 51: -0.7, 72: 0.5 },
    slide: { 0: 0.55, 50: -0.55 },
    tiltDeg: { 14: -5, 64: 5 },
    brows: 0.4,
    smile: 0.5,
  },
  wiggle: {
    ...over(4),
    tiltDeg: { 0: 5, 13: -4, 25: 5, 50: -5, 63: 4, 75: -5 },
    slide: { 20: 0.5, 70: -0.5 },
    bob: { 0: -0.3, 13: 0.2, 25: -0.4, 38: 0.7, 50: -0.3, 63: 0.2, 75: -0.4, 88: 0.7 },
    smile: 0.4,
  },
  /** Rears up slowly, and comes down on every other beat. */
  stomp: {
    ...over(4),
    bob: { 0: -0.6, 12: -0.4, 38: 0.5, 50: -0.6, 62: -0.4, 88: 0.5 },
    stretch: { 2: -1, 14: -0.2, 38: 0.5, 52: -1, 64: -0.2, 88: 0.5 },
    tiltDeg: { 0: 0, 14: 0, 37: 5, 50: 0, 64: 0, 87: -5 },
    worry: { 2: -0.7, 36: 0, 52: -0.7, 86: 0 },
  },
  headbang: {
    ...over(2),
    chin: { 0: -0.85, 30: 0.35, 50: -0.55, 76: 0.55 },
    bob: { 2: -0.5, 30: 0.2, 52: -0.3, 80: 0.35 },
    stretch: { 3: -0.8, 30: 0.3, 53: -0.5, 80: 0.5 },
    worry: -0.6,
    squint: 0.4,
  },
  /** A slow figure of eight. */
  glide: {
    ...over(4),
    tiltDeg: { 0: 9, 50: -9 },
    slide: { 44: -0.6, 94: 0.6 },
    turn: { 38: -0.3, 88: 0.3 },
    chin: { 0: 0.35, 25: -0.2, 50: 0.35, 75: -0.2 },
    lids: 0.2,
  },
  circle: {
    ...over(4),
    turn: { 25: 0.6, 75: -0.6 },
    chin: { 0: -0.55, 50: 0.6 },
    tiltDeg: { 32: 5, 82: -5 },
    stretch: { 2: -0.5, 52: 0.5 },
  },
  /** Keels over, a little behind the beat, and catches itself. */
  loll: {
    ...over(8),
    tiltDeg: { 2: -3, 27: 10, 39: 11, 52: 3, 77: -10, 89: -11 },
    chin: { 2: 0.3, 14: -0.1, 20: 0, 39: -0.5, 52: 0.3, 64: -0.1, 70: 0, 89: -0.5 },
    stretch: { 2: 0.4, 27: -0.5, 39: -0.7, 52: 0.4, 77: -0.5, 89: -0.7 },
  },
  /** Wobbles like a jelly. */
  sag: {
    ...over(2),
    stretch: { 5: -1, 32: 0.3, 55: -0.35, 80: 0.5 },
    bob: { 5: -0.5, 70: 0.1 },
    chin: { 12: -0.35, 75: 0.2 },
  },
  /** The head shifts from side to side and stays level, like a cobra's. */
  slink: {
    ...over(2),
    slide: { 0: 0.9, 16: 0.8, 50: -0.9, 66: -0.8 },
    turn: { 4: -0.3, 54: 0.3 },
    tiltDeg: { 4: -2, 54: 2 },
    lids: 0.2,
  },
  /** Snaps to a new pose on each beat, and holds it. */
  prowl: {
    ...over(4),
    turn: { 0: 0.7, 12: 0.66, 25: 0, 37: 0, 50: -0.7, 62: -0.66, 75: 0, 87: 0 },
    chin: { 0: 0.25, 12: 0.2, 25: -0.5, 37: -0.45, 50: 0.25, 62: 0.2, 75: -0.5, 87: -0.45 },
    stretch: { 0: 0.4, 12: 0.3, 25: -0.6, 37: -0.4, 50: 0.4, 62: 0.3, 75: -0.6, 87: -0.4 },
    tiltDeg: { 1: 6, 12: 5, 25: 0, 37: 0, 51: -6, 62: -5, 75: 0, 87: 0 },
    oneBrow: { 5: 0.6, 55: -0.6 },
  },
  /** One jump a bar. Started in turn, it runs along the row. */
  jump: {
    ...over(4),
    bob: { 0: -0.7, 13: 1.4, 25: -0.5, 38: 0.1, 50: -0.2, 63: 0.1, 75: -0.2, 86: 0 },
    stretch: { 0: -1.1, 10: 0.9, 17: 0.3, 27: -0.8, 38: 0.2, 51: -0.3, 63: 0.1, 76: -0.3, 86: 0 },
    brows: { 0: -0.2, 13: 0.8, 40: 0 },
    smile: 0.4,
  },
} satisfies Record<string, MoveSheet>;
