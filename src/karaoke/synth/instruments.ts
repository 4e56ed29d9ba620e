/** How a sound swells and fades. The fades are exponential, and these are their time constants. */
export interface Envelope {
  attackMs: number;
  decayMs: number;
  /** The share of the peak that a held note settles at. */
  sustain: number;
  releaseMs: number;
}

export interface Instrument {
  /** The strength of each harmonic, from the fundamental up. */
  harmonics: number[];
  envelope: Envelope;
  /** Balances it against the others, as the FluidR3 sound font does. */
  level: number;
  /** A struck or plucked string loses its overtones first, at this pace. */
  mellowMs?: number;
}

const struck = (decayMs: number, releaseMs: number): Envelope => ({
  attackMs: 4,
  decayMs,
  sustain: 0,
  releaseMs,
});

const held = (attackMs: number, releaseMs: number): Envelope => ({
  attackMs,
  decayMs: 300,
  sustain: 0.8,
  releaseMs,
});

const PIANO: Instrument = {
  harmonics: [1, 0.6, 0.35, 0.25, 0.16, 0.1, 0.04, 0.05, 0.03, 0.02],
  envelope: struck(1100, 80),
  level: 0.75,
  mellowMs: 450,
};
const ELECTRIC_PIANO: Instrument = {
  harmonics: [1, 0.3, 0.06, 0.12, 0, 0, 0.05],
  envelope: struck(1300, 80),
  level: 0.7,
  mellowMs: 300,
};
const HARPSICHORD: Instrument = {
  harmonics: [1, 0.8, 0.7, 0.5, 0.5, 0.35, 0.3, 0.2, 0.2, 0.12, 0.1, 0.08],
  envelope: struck(450, 60),
  level: 1.25,
};
const MALLETS: Instrument = {
  harmonics: [1, 0, 0, 0.35, 0, 0, 0, 0, 0, 0.1],
  envelope: struck(550, 220),
  level: 0.7,
  mellowMs: 180,
};
const ORGAN: Instrument = {
  harmonics: [1, 0.8, 0.5, 0.45, 0, 0.25, 0, 0.2],
  envelope: held(10, 35),
  level: 0.8,
};
const GUITAR: Instrument = {
  harmonics: [1, 0.75, 0.5, 0.2, 0.05, 0.12, 0.12, 0.07, 0.03],
  envelope: struck(750, 90),
  level: 0.75,
  mellowMs: 200,
};
const DRIVEN_GUITAR: Instrument = {
  harmonics: [1, 0.5, 0.8, 0.35, 0.55, 0.25, 0.35, 0.15, 0.2, 0.08, 0.1],
  envelope: struck(2200, 50),
  level: 1.7,
};
// Rich in low overtones, since a phone's loudspeaker can't sound a bass's fundamental.
const BASS: Instrument = {
  harmonics: [1, 0.8, 0.45, 0.25, 0.14, 0.08, 0.04],
  envelope: struck(1000, 45),
  level: 1.1,
};
const VIOLIN: Instrument = {
  harmonics: [1, 0.55, 0.45, 0.3, 0.33, 0.18, 0.16, 0.1, 0.07, 0.05, 0.03],
  envelope: held(45, 90),
  level: 0.9,
};
const TIMPANI: Instrument = {
  harmonics: [1, 0.45, 0.2, 0.08],
  envelope: struck(380, 300),
  level: 0.5,
  mellowMs: 80,
};
const STRINGS: Instrument = {
  harmonics: [1, 0.5, 0.33, 0.22, 0.16, 0.11, 0.08, 0.05, 0.03, 0.02],
  envelope: held(60, 140),
  level: 0.9,
};
const CHOIR: Instrument = {
  harmonics: [1, 0.55, 0.4, 0.08, 0.03, 0.02, 0.04, 0.03],
  envelope: held(60, 140),
  level: 0.75,
};
const BRASS: Instrument = {
  harmonics: [1, 0.9, 0.8, 0.6, 0.42, 0.28, 0.18, 0.11, 0.06, 0.03],
  envelope: held(30, 60),
  level: 1.1,
};
const SAXOPHONE: Instrument = {
  harmonics: [1, 0.7, 0.3, 0.45, 0.25, 0.2, 0.08, 0.08, 0.04],
  envelope: held(25, 55),
  level: 1.05,
};
const CLARINET: Instrument = {
  harmonics: [1, 0.04, 0.6, 0.06, 0.3, 0.04, 0.12, 0.02, 0.04],
  envelope: held(30, 55),
  level: 1,
};
const FLUTE: Instrument = {
  harmonics: [1, 0.25, 0.1, 0.03],
  envelope: held(45, 80),
  level: 0.9,
};
const SYNTH_LEAD: Instrument = {
  harmonics: [1, 0.15, 0.33, 0.08, 0.2, 0.05, 0.14, 0.03, 0.11, 0.02, 0.08],
  envelope: held(8, 50),
  level: 0.55,
};
const PAD: Instrument = {
  harmonics: [1, 0.4, 0.15, 0.12, 0.04, 0.03],
  envelope: held(220, 280),
  level: 0.65,
};
const BANJO: Instrument = {
  harmonics: [1, 0.85, 0.8, 0.55, 0.45, 0.3, 0.2, 0.15, 0.1],
  envelope: struck(300, 90),
  level: 0.85,
  mellowMs: 160,
};
const BLOCKS: Instrument = {
  harmonics: [1, 0.15, 0.4, 0, 0.12],
  envelope: struck(130, 110),
  level: 0.95,
};

/** General MIDI's programs, counted from 0. Each entry runs up to and includes `last`. */
const PROGRAMS = [
  { last: 3, instrument: PIANO },
  { last: 5, instrument: ELECTRIC_PIANO },
  { last: 7, instrument: HARPSICHORD },
  { last: 15, instrument: MALLETS },
  { last: 23, instrument: ORGAN },
  { last: 28, instrument: GUITAR },
  { last: 31, instrument: DRIVEN_GUITAR },
  { last: 39, instrument: BASS },
  { last: 44, instrument: VIOLIN },
  { last: 46, instrument: GUITAR }, // Pizzicato and harp.
  { last: 47, instrument: TIMPANI },
  { last: 51, instrument: STRINGS },
  { last: 54, instrument: CHOIR },
  { last: 63, instrument: BRASS },
  { last: 70, instrument: SAXOPHONE },
  { last: 71, instrument: CLARINET },
  { last: 79, instrument: FLUTE },
  { last: 87, instrument: SYNTH_LEAD },
  { last: 103, instrument: PAD },
  { last: 108, instrument: BANJO },
  { last: 111, instrument: VIOLIN }, // Bagpipe, fiddle and shanai.
  { last: 118, instrument: BLOCKS },
];

/** The last programs are effects such as applause. They have none: a pitch would be a wrong note. */
export function instrumentFor(program: number): Instrument | undefined {
  return PROGRAMS.find(({ last }) => program <= last)?.instrument;
}
