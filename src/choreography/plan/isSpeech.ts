import { heldNotesIn, type MouthFrames } from './notes';
import { type Span, totalMs } from '../../lib/spans';

/** A speaker may draw out a "boo" or two, but a singer holds a note at least this often. */
const FEWEST_NOTES = 3;
const NOTE_EVERY_MS = 30_000;

/** Tells a joke or a greeting from a song that is sung without a band. */
export function isSpeech(phrases: readonly Span[], frames: MouthFrames): boolean {
  const notes = phrases.flatMap((phrase) => heldNotesIn(frames, phrase));
  return notes.length < Math.max(FEWEST_NOTES, totalMs(phrases) / NOTE_EVERY_MS);
}
