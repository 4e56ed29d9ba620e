import type { MoveSheet } from '../move';

export const FUNNY_FACES = {
  crossEyes: {
    ms: 2200,
    fadeMs: 320,
    loopMs: 700,
    cross: 1,
    tongue: 1,
    lids: -0.5,
    brows: 0.7,
    tiltDeg: { 0: 6, 50: -6 },
  },
  fishFace: {
    ms: 2300,
    fadeMs: 350,
    loopMs: 520,
    round: { 0: 0.95, 50: 0.6 },
    lids: -1,
    pupils: -0.7,
    cross: -0.8,
    stretch: 1,
  },
  /** Crouches, and leaps out with a roar. */
  boo: {
    ms: 2300,
    stretch: { 30: -1.2, 41: 1.2, 75: 0.8 },
    bob: { 30: -0.6, 42: 0.8, 60: 0.2 },
    chin: { 30: -0.8, 42: 0.3, 75: 0.2 },
    gape: { 31: 0, 40: 1, 74: 0.9 },
    lids: { 28: 0.5, 38: -1, 75: -0.8 },
    worry: { 22: -1, 78: -1 },
    flare: { 28: -0.8, 46: 1.4, 75: 1 },
  },
} satisfies Record<string, MoveSheet>;

export const RESTING = {
  yawn: {
    ms: 3200,
    round: { 14: 0.3, 38: 1, 58: 1, 76: 0 },
    lids: { 14: 0.3, 32: 1.3, 72: 1.3, 86: 0.45 },
    worry: { 34: 0.9, 66: 0.8 },
    brows: { 34: 0.7, 60: 0.6 },
    chin: { 42: 0.8, 58: 0.85, 80: -0.3 },
    stretch: { 44: 1.1, 58: 1.2, 78: -0.6 },
    tiltDeg: { 50: 6, 82: -1 },
  },
  doze: {
    ms: 6000,
    lids: { 10: 0.7, 15: 0.35, 28: 1.3, 92: 1.3, 96: 0 },
    chin: { 10: -0.3, 15: -0.1, 36: -0.55, 92: -0.75, 97: 0 },
    tiltDeg: { 36: 5, 92: 10 },
    purse: { 30: 0.7, 92: 0.7 },
    dim: { 36: 0.35, 92: 0.35 },
  },
  snore: {
    fadeMs: 1000,
    loopMs: 3600,
    stretch: { 0: -0.3, 45: 0.6 },
    chin: { 4: -0.1, 48: 0.3 },
    round: { 8: 0, 50: 0.45, 85: 0 },
    purse: { 4: 0, 50: 1 },
    dim: { 0: 0, 45: -0.12 },
  },
  stare: {
    fadeMs: 600,
    stare: 1,
    worry: -0.9,
    squint: { 0: 0.3, 55: 0.8, 100: 0.2 },
    lids: { 0: 0.2, 50: 0.2, 90: -1, 100: -1 },
    smile: -0.7,
    purse: 0.5,
    chin: -0.2,
    stretch: { 0: -0.3, 100: 0.7 },
  },
  /** The strain of not blinking. */
  quiver: { fadeMs: 700, loopMs: 240, tiltDeg: { 0: 0.9, 50: -0.9 }, wink: 0.35, worry: 1.4 },
  loseStare: {
    ms: 2400,
    lids: { 7: 2, 24: 1.4, 32: 0.1, 39: 1, 48: 0.35, 80: 0.35 },
    stretch: { 12: -1, 34: -0.4, 80: -0.5 },
    worry: { 25: 0.9, 80: 0.9 },
    smile: { 25: -1, 80: -1 },
    chin: { 30: -0.45, 80: -0.45 },
  },
} satisfies Record<string, MoveSheet>;
