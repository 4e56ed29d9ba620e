import { drumFor, type DrumPart } from './drums';
import { type Envelope, instrumentFor } from './instruments';
import type { Curve, Note } from '../midi/channel';

/** A frequency that may start somewhere else and slide home. */
export interface Sweep {
  hz: number;
  from?: { hz: number; slideMs: number };
}

/** One sound for native nodes to make: a source, perhaps a filter, and an envelope. */
export interface Tone {
  startMs: number;
  letGoMs: number;
  /** When it has faded to nothing. */
  endMs: number;
  /** Null for noise. */
  wave: { harmonics: number[]; pitch: Sweep; bend: Curve } | null;
  filter: { type: 'lowpass' | 'highpass' | 'bandpass'; cutoff: Sweep } | null;
  envelope: Envelope;
  peakGain: number;
  volume: Curve;
  pan: number;
  /** Drums stay as they are when the key changes. */
  isDrum: boolean;
}

const CONCERT_A = { key: 69, hz: 440 };
const SINE = [1];
const NO_BEND: Curve = { initial: 0, changes: [] };

/** After this many time constants a fade is 43 dB down, and can be cut unheard. */
export const FADE_LENGTHS = 5;

/** A note whose end was lost from the file must not drone through the song. */
const LONGEST_NOTE_MS = 30_000;

/** Under half of any output rate, above which a filter is unstable. */
const BRIGHTEST_HZ = 7500;

/** General MIDI's curve from a velocity or a volume, between 0 and 1, to a gain. */
export function gainOf(setting: number): number {
  return setting * setting;
}

/** The share of its peak that a tone has faded to, if it is still held. */
export function heldLevelAt({ startMs, envelope }: Tone, tMs: number): number {
  const { attackMs, decayMs, sustain } = envelope;
  return sustain + (1 - sustain) * Math.exp(-Math.max(0, tMs - startMs - attackMs) / decayMs);
}

export function tonesOf(note: Note): Tone[] {
  if (note.isDrum) return drumFor(note.key).map((part) => drumTone(note, part));

  const instrument = instrumentFor(note.program);
  if (!instrument || note.endMs <= note.startMs) return [];
  const { harmonics, mellowMs } = instrument;
  const { attackMs, decayMs, sustain, releaseMs } = instrument.envelope;
  const hz = CONCERT_A.hz * 2 ** ((note.key - CONCERT_A.key) / 12);
  const ringsMs = sustain > 0 ? LONGEST_NOTE_MS : decayMs * FADE_LENGTHS;
  const heldMs = Math.min(note.endMs - note.startMs, ringsMs);
  return [
    {
      startMs: note.startMs,
      letGoMs: note.startMs + heldMs,
      endMs: note.startMs + heldMs + releaseMs * FADE_LENGTHS,
      wave: { harmonics, pitch: { hz }, bend: note.bend },
      filter: mellowMs ? { type: 'lowpass', cutoff: mellowing(hz, mellowMs) } : null,
      // A slow instrument speaks sooner in a fast passage.
      envelope: { ...instrument.envelope, attackMs: Math.min(attackMs, heldMs / 2) },
      peakGain: instrument.level * gainOf(note.velocity),
      volume: note.volume,
      pan: note.pan,
      isDrum: false,
    },
  ];
}

/** Opens on every overtone, and closes until little but the lowest two or three is left. */
function mellowing(noteHz: number, slideMs: number): Sweep {
  return {
    hz: Math.min(BRIGHTEST_HZ, noteHz * 2 + 300),
    from: { hz: Math.min(BRIGHTEST_HZ, noteHz * 12), slideMs },
  };
}

/** A drum rings for as long as it will, however short its note. */
function drumTone(note: Note, { kind, hz, decayMs, level }: DrumPart): Tone {
  const endMs = note.startMs + decayMs * FADE_LENGTHS;
  // A slack skin starts sharp. Wood and metal, which are higher, hardly do.
  const pitch = { hz, from: { hz: hz + 90, slideMs: 20 } };
  return {
    startMs: note.startMs,
    letGoMs: endMs,
    endMs,
    wave: kind === 'skin' ? { harmonics: SINE, pitch, bend: NO_BEND } : null,
    filter: kind === 'skin' ? null : { type: kind, cutoff: { hz } },
    envelope: { attackMs: 1, decayMs, sustain: 0, releaseMs: decayMs },
    peakGain: level * gainOf(note.velocity),
    volume: note.volume,
    pan: note.pan,
    isDrum: true,
  };
}
