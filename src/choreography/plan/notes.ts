import { FULLY_OPEN, type MouthTrack, VISEMES } from '../../analysis/types';
import type { Span } from '../../lib/spans';
import { FRAME_MS, frameAt } from '../mouthTiming';

export type Sound = Pick<MouthTrack, 'visemes' | 'openness'>;

export interface Stress {
  atMs: number;
  /** How far the voice jumps, from 0 to 1. */
  rise: number;
}

export interface HeldNote extends Span {
  /** From 0 to 1. */
  loudness: number;
}

/** A syllable is stressed when the voice jumps by this share of its range, this quickly. */
export const STRESS_RISE = 0.25;
const RISE_FRAMES = 6;

/** Accents any closer than this look like a twitch. */
export const STRESSES_APART_MS = 750;

export const HELD_NOTE_MS = 550;

/** A note has ended when it falls to this share of its loudest. */
export const NOTE_FADED = 0.5;

/** Nothing that is looked for here is shorter than this, so the frames between are skipped. */
const STRIDE = 3;

const IS_VOWEL = VISEMES.map((viseme) => ['ah', 'ee', 'oh', 'oo'].includes(viseme));

/** The strongest syllables of a line. */
export function stressesIn({ openness }: Sound, line: Span): Stress[] {
  const stresses: Stress[] = [];
  const end = frameAt(line.endMs);
  for (let frame = frameAt(line.startMs); frame < end; frame += STRIDE) {
    const rise = ((openness[frame] ?? 0) - (openness[frame - RISE_FRAMES] ?? 0)) / FULLY_OPEN;
    if (rise < STRESS_RISE) continue;
    const atMs = frame * FRAME_MS;
    const last = stresses.at(-1);
    if (!last || atMs - last.atMs >= STRESSES_APART_MS) stresses.push({ atMs, rise });
    else if (rise > last.rise) Object.assign(last, { atMs, rise });
  }
  return stresses;
}

/** The stretches of a line that stay on one vowel without a dip. */
export function heldNotesIn({ visemes, openness }: Sound, line: Span): HeldNote[] {
  const notes: HeldNote[] = [];
  const end = frameAt(line.endMs);
  let frame = frameAt(line.startMs);
  while (frame < end) {
    const start = frame;
    const viseme = visemes[start] ?? 0;
    let loudest = 0;
    do {
      loudest = Math.max(loudest, openness[frame] ?? 0);
      frame += STRIDE;
    } while (
      frame < end &&
      visemes[frame] === viseme &&
      (openness[frame] ?? 0) > NOTE_FADED * loudest
    );
    if (IS_VOWEL[viseme] && (frame - start) * FRAME_MS >= HELD_NOTE_MS) {
      const loudness = loudest / FULLY_OPEN;
      notes.push({ startMs: start * FRAME_MS, endMs: frame * FRAME_MS, loudness });
    }
  }
  return notes;
}
