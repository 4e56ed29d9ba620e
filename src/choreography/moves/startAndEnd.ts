import type { MoveSheet } from '../move';

/** The candle sputters, catches and flares before the eyes open. */
const CATCH = {
  asleep: { 0: 1, 14: 0 },
  dim: { 0: 0.6, 9: 0.35, 15: 0.42, 30: 0 },
  flare: { 15: 0, 32: 1.3, 60: 0 },
  purse: { 0: 0.5, 40: 0.5, 75: 0 },
  still: { 0: 1, 72: 1 },
};

export const WAKINGS = {
  blinkAwake: {
    ...CATCH,
    ms: 2400,
    lids: { 0: 1.2, 32: 1.2, 44: 0.45, 51: 1, 60: -0.4, 85: -0.2 },
    chin: { 0: -0.5, 34: -0.5, 60: 0.2 },
    stretch: { 0: -0.3, 34: -0.3, 58: 0.5 },
    lookX: { 58: 0, 64: -0.9, 74: -0.9, 81: 0.9, 91: 0.9 },
    turn: { 58: 0, 72: -0.35, 88: 0.3 },
    brows: { 36: 0, 58: 0.7 },
  },
  springAwake: {
    ...CATCH,
    ms: 1900,
    lids: { 0: 1.2, 42: 1.2, 51: -1, 80: -0.6 },
    chin: { 0: -0.5, 40: -0.6, 54: 0.3 },
    stretch: { 0: -0.3, 28: -0.3, 41: -1, 53: 1, 68: -0.6, 82: 0.2 },
    bob: { 41: -0.4, 55: 1.1, 68: -0.3, 82: 0 },
    brows: { 42: 0, 54: 1 },
    smile: { 45: 0, 70: 0.9 },
  },
  /** One eye first. */
  peekAwake: {
    ...CATCH,
    ms: 2600,
    lids: { 0: 1.2, 30: 1.2, 42: 0.1 },
    wink: { 20: 1, 70: 1, 82: 0 },
    oneBrow: { 30: 0, 44: -1, 70: -1 },
    lookX: { 44: 0, 50: 0.9, 58: 0.9, 65: -0.8, 76: -0.8, 83: 0 },
    chin: { 0: -0.5, 66: -0.4, 86: 0.15 },
    stretch: { 0: -0.3, 66: -0.3, 84: 0.4 },
  },
} satisfies Record<string, MoveSheet>;

export const ENDINGS = {
  laugh: {
    ms: 2200,
    gape: { 10: 0.9, 17: 0.45, 24: 0.95, 31: 0.45, 38: 0.9, 45: 0.4, 53: 0.75, 61: 0.3, 70: 0.5 },
    stretch: {
      10: 0.7,
      17: -0.1,
      24: 0.6,
      31: -0.2,
      38: 0.4,
      45: -0.4,
      53: 0.1,
      61: -0.6,
      70: -0.2,
    },
    chin: { 16: 0.75, 38: 0.6, 68: -0.4 },
    tiltDeg: { 24: -5, 68: 4 },
    lids: { 10: 1.3, 74: 1.3, 90: 0 },
    squint: { 10: 1, 80: 1 },
    smile: { 14: 1, 84: 0.9 },
    still: { 12: 1, 85: 1 },
  },
  /** With the eyes open, which makes it wicked. */
  cackle: {
    ms: 2300,
    gape: { 12: 0.35, 20: 0.15, 31: 1, 39: 0.55, 46: 1, 53: 0.55, 60: 0.95, 67: 0.45, 75: 0.7 },
    stretch: { 16: -0.6, 31: 0.9, 39: 0.3, 46: 0.8, 53: 0.2, 60: 0.7, 67: 0.1, 75: 0.4 },
    chin: { 16: -0.6, 36: 0.85, 72: 0.7 },
    worry: { 14: -1, 82: -0.8 },
    squint: { 14: 0.7, 82: 0.6 },
    smile: { 14: 1, 84: 0.9 },
    flare: { 36: 1, 72: 0.8 },
    still: { 12: 1, 85: 1 },
  },
  bow: {
    ms: 2200,
    chin: { 14: 0.4, 40: -1.5, 62: -1.5, 86: 0.2 },
    stretch: { 14: 0.6, 40: -1.3, 62: -1.2, 86: 0.3 },
    bob: { 14: 0.2, 40: -0.8, 62: -0.8, 86: 0 },
    tiltDeg: { 42: 3, 62: 3 },
    lids: { 16: 0, 30: 1.2, 66: 1.2, 80: 0 },
    smile: { 20: 0.5, 84: 0.9 },
    still: { 12: 1, 85: 1 },
  },
} satisfies Record<string, MoveSheet>;

export const START_AND_END = {
  sleep: { asleep: 1 },
  /** For a song that leaves no time to wake in. */
  wakeAtOnce: { ms: 450, asleep: { 0: 1, 80: 0 }, brows: { 55: 0.5 } },
  /** Crouches, springs up into the note, and holds it. */
  lastNote: {
    ms: 2100,
    stretch: { 20: -1.1, 33: 1.3, 46: 0.7, 84: 1.2 },
    bob: { 20: -0.5, 35: 1.1, 50: 0.2, 84: 0.3 },
    chin: { 20: -0.55, 37: 0.6, 84: 0.8 },
    tiltDeg: { 20: -2, 40: 7, 84: 9 },
    turn: { 20: 0, 40: 0.3, 84: 0.35 },
    lids: { 18: 0.4, 32: -0.7, 84: -0.6 },
    brows: { 18: -0.3, 34: 1, 84: 1 },
    smile: { 34: 1, 84: 1 },
    flare: { 20: -0.3, 42: 1.2, 84: 1.2 },
    still: { 20: 1, 84: 1 },
    stare: { 20: 1, 84: 1 },
  },
} satisfies Record<string, MoveSheet>;
