import { type ChannelEvent, KIND } from './trackEvents';

export interface Change {
  tMs: number;
  value: number;
}

/** A value as a note begins, and how it moves while the note sounds. */
export interface Curve {
  initial: number;
  changes: Change[];
}

/** A note with all that its channel does to it, so that it can be sounded on its own. */
export interface Note {
  startMs: number;
  /** When both the key and the sustain pedal are up. */
  endMs: number;
  /** 60 is middle C. For a drum, it says which drum. */
  key: number;
  /** From 0 to 1. */
  velocity: number;
  /** The General MIDI instrument, from 0. */
  program: number;
  isDrum: boolean;
  /** From -1 (left) to 1. */
  pan: number;
  /** Volume times expression, from 0 to 1. */
  volume: Curve;
  /** In semitones. */
  bend: Curve;
}

const MAX_VALUE = 127;
const MIDDLE_VALUE = 64;
const DEFAULT_VOLUME = 100 / MAX_VALUE;
const FULL_BEND = 8192;
const DEFAULT_BEND_SEMITONES = 2;

/** Smooth to the ear and, at two events each, within what a native parameter can queue. */
export const MAX_CHANGES_PER_NOTE = 30;

/** A repeated note may be struck this long before the one ahead of it is let go. */
const OVERLAP_MS = 100;

const CONTROL = {
  dataEntry: 6,
  volume: 7,
  pan: 10,
  expression: 11,
  sustain: 64,
  makersParameterLow: 98,
  makersParameterHigh: 99,
  parameterLow: 100,
  parameterHigh: 101,
  allSoundOff: 120,
  reset: 121,
  allNotesOff: 123,
};

interface Sounding {
  note: Note;
  /** Zero once the key is up, and two if it was struck while still down. */
  releasesDue: number;
  /** Where the note's own changes start among the channel's. */
  firstVolume: number;
  firstBend: number;
}

/** Follows one channel's events, and adds each note to `notes` as it starts. */
export function createChannel(notes: Note[], playsDrums: () => boolean) {
  const sounding = new Map<number, Sounding>();
  const volumes: Change[] = [];
  const bends: Change[] = [];
  let program = 0;
  let volume = DEFAULT_VOLUME;
  let expression = 1;
  let pan = 0;
  let pedalDown = false;
  let bendSemitones = DEFAULT_BEND_SEMITONES;
  // Data entry sets the bend's range while both halves of the parameter's number are 0.
  const parameter = { high: MAX_VALUE, low: MAX_VALUE };

  function start(key: number, velocity: number, tMs: number) {
    const releasesDue = sounding.get(key)?.releasesDue ? 2 : 1;
    end(key, tMs);
    const note: Note = {
      startMs: tMs,
      endMs: tMs,
      key,
      velocity: Math.min(1, velocity / MAX_VALUE),
      program,
      isDrum: playsDrums(),
      pan,
      volume: { initial: volume * expression, changes: [] },
      bend: { initial: bends.at(-1)?.value ?? 0, changes: [] },
    };
    notes.push(note);
    sounding.set(key, { note, releasesDue, firstVolume: volumes.length, firstBend: bends.length });
  }

  function end(key: number, tMs: number) {
    const ending = sounding.get(key);
    if (!ending) return;
    sounding.delete(key);
    ending.note.endMs = tMs;
    ending.note.volume.changes = spreadSample(volumes, ending.firstVolume);
    ending.note.bend.changes = spreadSample(bends, ending.firstBend);
  }

  /** Files lose releases, so only a prompt one is taken to be the earlier note's. */
  function release(key: number, tMs: number) {
    const held = sounding.get(key);
    if (!held) return;
    const isEarlierNotes = held.releasesDue === 2 && tMs - held.note.startMs <= OVERLAP_MS;
    held.releasesDue = isEarlierNotes ? 1 : 0;
    endReleased(tMs);
  }

  function endReleased(tMs: number) {
    if (pedalDown) return;
    for (const [key, { releasesDue }] of sounding) if (releasesDue === 0) end(key, tMs);
  }

  function endAll(tMs: number) {
    for (const key of sounding.keys()) end(key, tMs);
  }

  function control(type: number, value: number, tMs: number) {
    switch (type) {
      case CONTROL.volume:
        volume = value / MAX_VALUE;
        volumes.push({ tMs, value: volume * expression });
        break;
      case CONTROL.expression:
        expression = value / MAX_VALUE;
        volumes.push({ tMs, value: volume * expression });
        break;
      case CONTROL.pan:
        pan = (value - MIDDLE_VALUE) / MIDDLE_VALUE;
        break;
      case CONTROL.sustain:
        pedalDown = value >= MIDDLE_VALUE;
        endReleased(tMs);
        break;
      case CONTROL.parameterHigh:
        parameter.high = value;
        break;
      case CONTROL.parameterLow:
        parameter.low = value;
        break;
      case CONTROL.makersParameterHigh:
      case CONTROL.makersParameterLow:
        parameter.high = MAX_VALUE;
        break;
      case CONTROL.dataEntry:
        if (parameter.high === 0 && parameter.low === 0) bendSemitones = value;
        break;
      case CONTROL.reset:
        control(CONTROL.expression, MAX_VALUE, tMs);
        control(CONTROL.sustain, 0, tMs);
        bends.push({ tMs, value: 0 });
        break;
      case CONTROL.allSoundOff:
      case CONTROL.allNotesOff:
        endAll(tMs);
    }
  }

  function follow({ kind, first, second }: ChannelEvent, tMs: number) {
    if (kind === KIND.noteOn && second > 0) start(first, second, tMs);
    else if (kind === KIND.noteOn || kind === KIND.noteOff) release(first, tMs);
    else if (kind === KIND.control) control(first, Math.min(MAX_VALUE, second), tMs);
    else if (kind === KIND.program) program = first;
    else if (kind === KIND.bend) {
      bends.push({ tMs, value: ((second * 128 + first) / FULL_BEND - 1) * bendSemitones });
    }
  }

  return { follow, endAll };
}

/** The changes from `first` on, thinned evenly. The last is always kept. */
function spreadSample(changes: Change[], first: number): Change[] {
  const available = changes.length - first;
  const count = Math.min(available, MAX_CHANGES_PER_NOTE);
  const kept: Change[] = [];
  for (let step = 1; step <= count; step++) {
    const change = changes[first + Math.ceil((step * available) / count) - 1];
    if (change) kept.push(change);
  }
  return kept;
}
