import { heldNotesIn, type Sound } from './notes';
import type { Analysis } from '../../analysis/types';
import { hasBand } from '../music';

/** A speaker may draw out a "boo" or two, but a singer holds a note at least this often. */
const FEWEST_NOTES = 3;
const NOTE_EVERY_MS = 30_000;

/** Tells a joke or a greeting from a song, even one that is sung without a band. */
export function isSpeech(analysis: Pick<Analysis, 'intensity' | 'phrases'>, sound: Sound): boolean {
  if (hasBand(analysis)) return false;
  const { phrases } = analysis;
  const voicedMs = phrases.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  const notes = phrases.flatMap((phrase) => heldNotesIn(sound, phrase));
  return notes.length < Math.max(FEWEST_NOTES, voicedMs / NOTE_EVERY_MS);
}
