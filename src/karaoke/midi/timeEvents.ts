import type { MidiData, MidiEvent, MidiHeader } from 'midi-file';

import { MIDI_PROBLEMS, MidiError } from './parseMidiFile';

export interface TimedEvent {
  tMs: number;
  track: number;
  event: MidiEvent;
}

/** 120 beats a minute, which the standard assumes until a file says otherwise. */
const DEFAULT_BEAT_MS = 500;

/** In this format the tracks follow one another instead of sounding together. */
const SEQUENTIAL_FORMAT = 2;

/** Every track's events in one list, by time. A tempo change on any track applies to all. */
export function timeEvents({ header, tracks }: MidiData): TimedEvent[] {
  let tick = 0;
  const ticked = tracks.flatMap((events, track) => {
    if (header.format !== SEQUENTIAL_FORMAT) tick = 0;
    return events.map((event) => {
      if (event.deltaTime < 0) throw new MidiError(MIDI_PROBLEMS.damaged);
      tick += event.deltaTime;
      return { tick, track, event };
    });
  });
  ticked.sort((a, b) => a.tick - b.tick);

  let tempo = { tick: 0, tMs: 0, tickMs: tickMs(header, DEFAULT_BEAT_MS) };
  return ticked.map(({ tick, track, event }) => {
    const tMs = tempo.tMs + (tick - tempo.tick) * tempo.tickMs;
    if (event.type === 'setTempo') {
      tempo = { tick, tMs, tickMs: tickMs(header, event.microsecondsPerBeat / 1000) };
    }
    return { tMs, track, event };
  });
}

/** A file counts its ticks by the beat, or by the film frame, where tempo plays no part. */
function tickMs(header: MidiHeader, beatMs: number): number {
  const { ticksPerBeat, framesPerSecond, ticksPerFrame } = header;
  if (ticksPerBeat) return beatMs / ticksPerBeat;
  if (framesPerSecond && ticksPerFrame) return 1000 / (framesPerSecond * ticksPerFrame);
  throw new MidiError(MIDI_PROBLEMS.damaged);
}
