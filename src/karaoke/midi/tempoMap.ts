import { MIDI_PROBLEMS, MidiError } from './MidiError';

/** 120 beats a minute, which the standard assumes until a file says otherwise. */
const DEFAULT_BEAT_MS = 500;

/** More than the fastest music has in the longest song. */
const MOST_BEATS = 6000;

/** Turns ticks into time, and notes the beats on the way. Ticks must be given in order. */
export function createTempoMap(division: number) {
  const beatsMs: number[] = [];
  let nextBeatTick = 0;
  let tempo = { tick: 0, tMs: 0, ...paceOf(division, DEFAULT_BEAT_MS) };
  const timeOf = (tick: number) => tempo.tMs + (tick - tempo.tick) * tempo.tickMs;

  return {
    beatsMs,
    advanceTo(tick: number): number {
      for (; nextBeatTick <= tick && beatsMs.length < MOST_BEATS; nextBeatTick += tempo.beatTicks) {
        beatsMs.push(Math.round(timeOf(nextBeatTick)));
      }
      return timeOf(tick);
    },
    change(tick: number, beatMs: number) {
      tempo = { tick, tMs: timeOf(tick), ...paceOf(division, beatMs) };
    },
  };
}

/** A file counts its ticks by the beat, or by the film frame, where tempo plays no part. */
function paceOf(division: number, beatMs: number) {
  const isByFrame = division >= 0x8000;
  const framesPerSecond = 256 - (division >> 8);
  const tickMs = isByFrame ? 1000 / (framesPerSecond * (division & 0xff)) : beatMs / division;
  if (!Number.isFinite(tickMs)) throw new MidiError(MIDI_PROBLEMS.damaged);
  return { tickMs, beatTicks: isByFrame ? beatMs / tickMs : division };
}
