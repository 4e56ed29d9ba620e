import type { MoveSheet } from '../move';

// None of these opens the mouth, which would look like singing.

/** The face that a listener wears through a line. Each comes on slowly, under any reaction. */
export const MANNERS = {
  content: { fadeMs: 700, purse: 0.55, smile: 0.4, lids: 0.25, tiltDeg: 4 },
  rapt: { fadeMs: 700, purse: 1, lids: -0.35, pupils: 0.5, brows: 0.35, stretch: 0.3 },
  amused: { fadeMs: 700, purse: 0.3, smirk: 0.8, squint: 0.45, tiltDeg: -3 },
  touched: { fadeMs: 800, purse: 0.7, worry: 0.8, pupils: 0.6, tiltDeg: 6 },
  doubtful: { fadeMs: 700, purse: 0.6, smile: -0.55, smirk: -0.5, oneBrow: 0.9, tiltDeg: -4 },
  bored: { fadeMs: 900, purse: 0.45, smile: -0.6, lids: 0.3, stretch: -0.4, tiltDeg: 3 },
  smug: { fadeMs: 700, purse: 0.5, smile: 0.6, lids: 0.3, brows: 0.5, chin: 0.35 },
} satisfies Record<string, MoveSheet>;

/** What a listener makes of a line. */
export const REACTIONS = {
  smirk: { ms: 1900, fadeMs: 420, smirk: 1, oneBrow: 0.7, lids: 0.25, tiltDeg: -2 },
  wink: {
    ms: 1200,
    stare: { 15: 1, 85: 1 },
    wink: { 24: 0, 36: 1, 58: 1, 74: 0 },
    smirk: { 36: 0.9, 66: 0.8 },
    tiltDeg: { 18: -1.5, 42: 5, 66: 4 },
    chin: { 18: 0.15, 42: -0.2 },
    still: { 30: 0.6, 70: 0.6 },
  },
  eyeRoll: {
    ms: 1700,
    lookX: { 16: -1, 62: 1, 80: 0.9 },
    lookY: { 12: 0, 38: -1.5, 66: -0.2 },
    lids: { 14: 0.2, 38: -0.2, 70: 0.5, 84: 0.45 },
    chin: { 42: 0.45, 76: -0.1 },
    tiltDeg: { 22: -2, 68: 5 },
    smile: { 30: -0.65, 76: -0.65 },
    still: { 25: 0.7, 75: 0.7 },
  },
  approve: {
    ms: 1500,
    chin: { 14: 0.2, 34: -0.4, 52: 0.15, 72: -0.3 },
    smile: { 30: 0.7, 70: 0.7 },
    brows: { 25: 0.5, 65: 0.4 },
    still: { 20: 0.8, 80: 0.8 },
  },
  disapprove: {
    ms: 1800,
    turn: { 20: 0.35, 42: -0.35, 64: 0.3, 84: -0.12 },
    smile: { 28: -0.9, 74: -0.9 },
    worry: { 25: -0.6, 75: -0.6 },
    lids: { 25: 0.45, 75: 0.45 },
    still: { 20: 0.8, 80: 0.8 },
  },
  swoon: { ms: 2300, fadeMs: 520, lids: 1.2, worry: 0.7, smile: 0.6, tiltDeg: 7, chin: 0.3 },
  giggle: {
    ms: 1400,
    fadeMs: 340,
    loopMs: 260,
    stretch: { 0: -0.4, 50: 0 },
    lids: 1.2,
    squint: 1,
    smile: 0.9,
    chin: -0.2,
    still: 0.7,
  },
  waggleBrows: {
    ms: 1300,
    brows: { 20: 1, 36: 0, 54: 1, 72: 0 },
    smirk: { 30: 0.6, 70: 0.6 },
    chin: { 30: -0.25, 70: -0.25 },
  },
  marvel: { ms: 2000, fadeMs: 420, lids: -0.6, pupils: 0.9, brows: 0.8, smile: 0.4, tiltDeg: 5 },
  glower: { ms: 2400, fadeMs: 520, worry: -1, squint: 0.5, smile: -0.85, chin: -0.4 },
  /** Drops off, and comes to with a start. */
  nodOff: {
    ms: 3000,
    lids: { 25: 0.6, 34: 0.4, 55: 1.1, 72: 1.1, 77: -0.9, 90: -0.5 },
    chin: { 70: -0.8, 79: 0.3 },
    tiltDeg: { 70: 7, 81: -1.5 },
    stretch: { 70: -0.6, 78: 0.6 },
    smile: { 55: -0.4, 82: -0.4 },
    still: { 35: 1, 85: 1 },
  },
} satisfies Record<string, MoveSheet>;

export const LISTENING = {
  /** Its act says at whom. */
  look: { fadeMs: 450, brows: 0.12 },
  shareLook: { fadeMs: 500, brows: 0.4, smile: 0.6, squint: 0.25 },
  startle: {
    ms: 1200,
    stretch: { 8: -0.35, 24: 0.95, 44: -0.35, 60: 0.1 },
    bob: { 8: -0.15, 26: 1, 44: -0.2, 60: 0 },
    lids: { 6: 0.3, 17: -1.2, 62: -0.9 },
    brows: { 18: 1, 62: 0.8 },
    pupils: { 18: -0.8, 62: -0.7 },
    smile: { 24: -0.7, 62: -0.6 },
    purse: { 24: 0.7, 62: 0.6 },
    still: { 18: 1, 60: 1 },
  },
  /** When the band stops, only the eyes move. */
  freeze: {
    fadeMs: 300,
    loopMs: 1700,
    lookX: { 0: 0.9, 38: 0.9, 50: -0.9, 88: -0.9 },
    lids: -0.5,
    brows: 0.5,
    smile: -0.45,
    purse: 0.8,
  },
} satisfies Record<string, MoveSheet>;
