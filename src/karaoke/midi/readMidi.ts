import { MAX_SONG_MINUTES } from '../../songs/songErrors';
import type { PromptLine } from '../prompter';
import { createChannel, type Note } from './channel';
import { MIDI_PROBLEMS, MidiError, parseMidiFile } from './parseMidiFile';
import { type TimedEvent, timeEvents } from './timeEvents';
import { readWords } from './words';

export interface MidiSong {
  durationMs: number;
  /** By start time. */
  notes: Note[];
  lines: PromptLine[];
}

const CHANNEL_COUNT = 16;

/** Reads a .mid or .kar file. Throws `MidiError`, or `NotUnicodeError` until given an encoding. */
export function readMidi(bytes: Uint8Array, encoding?: string): MidiSong {
  const events = timeEvents(parseMidiFile(bytes));
  const endMs = events.at(-1)?.tMs ?? 0;
  if (endMs > MAX_SONG_MINUTES * 60_000) throw new MidiError(MIDI_PROBLEMS.tooLong);
  const notes = readNotes(events, endMs);
  if (notes.length === 0) throw new MidiError(MIDI_PROBLEMS.noNotes);
  return { durationMs: Math.round(endMs), notes, lines: readWords(events, encoding) };
}

function readNotes(events: TimedEvent[], endMs: number): Note[] {
  const notes: Note[] = [];
  const channels = Array.from({ length: CHANNEL_COUNT }, (_, number) =>
    createChannel(number, notes),
  );
  for (const { tMs, event } of events) {
    if ('channel' in event) channels[event.channel]?.follow(event, tMs);
  }
  for (const channel of channels) channel.endAll(endMs);
  return notes;
}
