import { FULLY_OPEN, type MouthTrack, VISEMES } from '../../analysis/types';
import type { Span } from '../../lib/spans';
import { FRAME_MS, frameAt } from '../mouthTiming';

export type MouthFrames = Pick<MouthTrack, 'visemes' | 'openness'>;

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

export const HELD_NOTE_MS = 600;

/** A note has ended when it falls to this share of its loudest. */
export const NOTE_FADED = 0.45;

/** Nothing that is looked for here is shorter than this, so the frames between are skipped. */
const STRIDE = 3;

const IS_VOWEL = VISEMES.map((viseme) => ['ah', 'ee', 'oh', 'oo'].includes(viseme));

/** The strongest syllables of a line. */
export function stressesIn({ openness }: MouthFrames, line: Span): Stress[] {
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

/** The note that starts at a frame. It lasts until the voice dips, and may glide to one more vowel. */
function noteFrom({ visemes, openness }: MouthFrames, start: number, limit: number) {
  let loudest = 0;
  let glides = 0;
  let end = start;
  for (; end < limit && IS_VOWEL[visemes[end] ?? 0]; end += STRIDE) {
    const level = openness[end] ?? 0;
    if (end > start && visemes[end] !== visemes[end - STRIDE]) glides++;
    if (glides > 1 || level <= NOTE_FADED * loudest) break;
    if (level > loudest) loudest = level;
  }
  return { end, loudest };
}

export function heldNotesIn(frames: MouthFrames, line: Span): HeldNote[] {
  const notes: HeldNote[] = [];
  const limit = frameAt(line.endMs);
  for (let start = frameAt(line.startMs); start < limit;) {
    const { end, loudest } = noteFrom(frames, start, limit);
    if ((end - start) * FRAME_MS >= HELD_NOTE_MS) {
      notes.push({
        startMs: start * FRAME_MS,
        endMs: end * FRAME_MS,
        loudness: loudest / FULLY_OPEN,
      });
    }
    start = end > start ? end : start + STRIDE;
  }
  return notes;
}
