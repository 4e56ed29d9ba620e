import type { MoveSheet } from '../move';

/** How a whole line is delivered. */
export const MOODS = {
  beaming: { fadeMs: 450, smile: 0.7, squint: 0.35, brows: 0.3, tiltDeg: { 0: -2, 100: 5 } },
  /** Sings to one end of the audience, and then the other. */
  sweeping: { fadeMs: 550, turn: { 0: -0.7, 15: -0.7, 85: 0.7, 100: 0.7 }, chin: 0.15, smile: 0.3 },
  pleading: { fadeMs: 500, worry: 0.9, pupils: 0.5, smile: -0.4, tiltDeg: { 0: 3, 100: 7 } },
  dreamy: {
    fadeMs: 600,
    worry: 0.4,
    lids: 0.12,
    lookX: 0.5,
    lookY: -0.7,
    turn: 0.3,
    chin: { 0: 0.1, 100: 0.5 },
    tiltDeg: -5,
  },
  sly: { fadeMs: 450, oneBrow: 0.9, smirk: 0.6, lids: 0.1, turn: -0.45, lookX: 0.6, chin: -0.15 },
  fierce: {
    fadeMs: 400,
    worry: -0.9,
    pupils: -0.4,
    smile: -0.35,
    lookY: -0.4,
    chin: { 0: -0.6, 100: -0.1 },
  },
  haughty: {
    fadeMs: 500,
    chin: 0.55,
    lids: 0.4,
    brows: 0.5,
    lookY: 0.5,
    turn: { 0: 0.1, 100: 0.6 },
  },
  amazed: { fadeMs: 350, lids: -0.7, brows: 0.7, stretch: 0.35, tiltDeg: { 0: 4, 100: -4 } },
} satisfies Record<string, MoveSheet>;

/** How far through an accent the stressed syllable falls. */
export const ACCENT_PEAK = 0.35;

/** What a stressed syllable gets. */
export const ACCENTS = {
  browFlash: { ms: 560, brows: { 30: 0.7 }, chin: { 33: 0.25 }, stretch: { 35: 0.35 } },
  punch: {
    ms: 560,
    brows: { 22: 0.45 },
    worry: { 40: -0.35 },
    chin: { 38: -0.4 },
    stretch: { 40: -0.45 },
  },
  toss: {
    ms: 680,
    brows: { 30: 0.5 },
    tiltDeg: { 38: 3.5 },
    turn: { 38: 0.18 },
    bob: { 33: 0.25 },
  },
} satisfies Record<string, MoveSheet>;

/** How far through a breath the line begins. */
export const BREATH_PEAK = 0.65;

export const SINGING = {
  breath: {
    ms: 760,
    stretch: { 45: 0.7, 76: -0.2 },
    chin: { 45: 0.35 },
    brows: { 42: 0.55 },
    round: { 44: 0.2, 66: 0 },
  },
  /** A singer dances less than the others, and its candle burns higher. */
  lead: { fadeMs: 500, still: 0.4, flare: 0.35 },
  bigNote: {
    fadeMs: 320,
    chin: { 0: 0.3, 100: 0.65 },
    stretch: 0.55,
    bob: 0.25,
    brows: 0.45,
    flare: 0.4,
    still: 0.3,
  },
  longNote: { fadeMs: 280, lids: 2, worry: 0.7, tiltDeg: { 0: 0, 100: 6 }, still: 0.2 },
  /** At the rate of a singer's vibrato. */
  vibrato: { fadeMs: 350, loopMs: 180, tremble: { 0: 1, 50: -1 } },
} satisfies Record<string, MoveSheet>;
