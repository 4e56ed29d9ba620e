import { createChannel, type Note } from './channel';
import { createDrumParts } from './drumParts';
import { MIDI_PROBLEMS, MidiError } from './MidiError';
import { bigEndian, parseMidiFile } from './parseMidiFile';
import { createTempoMap } from './tempoMap';
import { KIND } from './trackEvents';
import { readWords, type TextEvent } from './words';
import { forEachPaced } from '../../lib/uiBreaks';
import { MAX_SONG_MINUTES } from '../../songs/songLength';
import type { PromptLine } from '../prompter';

export interface MidiSong {
  durationMs: number;
  /** By start time. */
  notes: Note[];
  lines: PromptLine[];
  beatsMs: number[];
}

const CHANNEL_COUNT = 16;

/** An end mark that comes later than this after the last note was left there by an editor. */
const LONGEST_TAIL_MS = 30_000;

/** Reads a .mid or .kar file. Throws `MidiError`, or `NotUnicodeError` until given an encoding. */
export async function readMidi(bytes: Uint8Array, encoding?: string): Promise<MidiSong> {
  const { division, events } = parseMidiFile(bytes);
  const tempoMap = createTempoMap(division);
  const drumParts = createDrumParts();
  const notes: Note[] = [];
  const texts: TextEvent[] = [];
  const channels = Array.from({ length: CHANNEL_COUNT }, (_, number) =>
    createChannel(notes, () => drumParts.includes(number)),
  );
  let tMs = 0;
  let lastNoteMs = 0;

  await forEachPaced(events, (event) => {
    const { kind, tick } = event;
    tMs = tempoMap.advanceTo(tick);
    if (kind === KIND.noteOn || kind === KIND.noteOff) lastNoteMs = tMs;
    drumParts.follow(event);
    if ('channel' in event) channels[event.channel]?.follow(event, tMs);
    else if (kind === KIND.tempo)
      tempoMap.change(tick, bigEndian(event.data.subarray(0, 3)) / 1000);
    else if (kind === KIND.text || kind === KIND.lyrics) texts.push({ ...event, tMs });
  });

  if (notes.length === 0) throw new MidiError(MIDI_PROBLEMS.noNotes);
  if (lastNoteMs > MAX_SONG_MINUTES * 60_000) throw new MidiError(MIDI_PROBLEMS.tooLong);
  const endMs = tMs - lastNoteMs > LONGEST_TAIL_MS ? lastNoteMs : tMs;
  for (const channel of channels) channel.endAll(endMs);
  return {
    durationMs: Math.round(endMs),
    notes,
    lines: await readWords(texts, encoding),
    beatsMs: tempoMap.beatsMs.filter((beatMs) => beatMs <= endMs),
  };
}
