import { MIDI_PROBLEMS, MidiError } from './MidiError';

/** An event's kind is its status byte without the channel, or a meta event's type. */
export const KIND = {
  text: 0x01,
  lyrics: 0x05,
  endOfTrack: 0x2f,
  tempo: 0x51,
  noteOff: 0x80,
  noteOn: 0x90,
  control: 0xb0,
  program: 0xc0,
  pressure: 0xd0,
  bend: 0xe0,
  sysEx: 0xf0,
  moreSysEx: 0xf7,
  meta: 0xff,
};

type Placed = { tick: number; track: number; kind: number };
export type ChannelEvent = Placed & { channel: number; first: number; second: number };
export type DataEvent = Placed & { data: Uint8Array };
export type MidiEvent = ChannelEvent | DataEvent;

const HIGH_BIT = 0x80;
const LONGEST_NUMBER_BYTES = 4;

/** Reads one event at a time, so that a long track blocks nothing. `midi-file` can't be paused. */
export function* trackEvents(bytes: Uint8Array, track: number): Generator<MidiEvent, void> {
  let at = 0;
  let tick = 0;
  let runningStatus = 0;
  const readByte = () => bytes[at++] ?? 0;

  function readNumber(): number {
    for (let value = 0, count = 0; count < LONGEST_NUMBER_BYTES; count++) {
      const byte = readByte();
      value = value * HIGH_BIT + (byte % HIGH_BIT);
      if (byte < HIGH_BIT) return value;
    }
    throw new MidiError(MIDI_PROBLEMS.damaged);
  }

  function readEvent(): MidiEvent {
    tick += readNumber();
    const status = (bytes[at] ?? 0) < HIGH_BIT ? runningStatus : readByte();
    if (status === KIND.meta || status === KIND.sysEx || status === KIND.moreSysEx) {
      const kind = status === KIND.meta ? readByte() % HIGH_BIT : status;
      const length = readNumber();
      at += length;
      return { tick, track, kind, data: bytes.subarray(at - length, at) };
    }
    if (status === 0 || status > KIND.sysEx) throw new MidiError(MIDI_PROBLEMS.damaged);
    runningStatus = status;
    const kind = status & 0xf0;
    const first = readByte();
    const second = kind === KIND.program || kind === KIND.pressure ? 0 : readByte();
    return { tick, track, kind, channel: status & 0x0f, first, second };
  }

  while (at < bytes.length) {
    const event = readEvent();
    const isWhole = at <= bytes.length;
    if (isWhole) yield event;
    if (event.kind === KIND.endOfTrack) return;
  }
}
