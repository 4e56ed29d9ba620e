import { MIDI_PROBLEMS, MidiError } from './MidiError';
import { KIND, type MidiEvent, trackEvents } from './trackEvents';
import { CHUNK_HEADER_BYTES, idAt, RIFF_HEADER_BYTES } from '../../sound/riff';

/** Karaoke files are seldom a tenth of this. */
export const MAX_MIDI_BYTES = 1_000_000;

const END_OF_TRACK = [KIND.meta, KIND.endOfTrack, 0];

/** In this format the tracks follow one another instead of sounding together. */
const SEQUENTIAL_FORMAT = 2;

type Events = Generator<MidiEvent, void>;
type Chunk = { id: string; body: Uint8Array; complete: boolean };

export function looksLikeMidi(bytes: Uint8Array): boolean {
  return idAt(bytes, 0) === 'MThd' || (idAt(bytes, 0) === 'RIFF' && idAt(bytes, 8) === 'RMID');
}

export const bigEndian = (bytes: Uint8Array) => bytes.reduce((sum, byte) => sum * 256 + byte, 0);

/** The header's time division, and every track's events in order of time. */
export function parseMidiFile(bytes: Uint8Array): { division: number; events: Events } {
  if (!looksLikeMidi(bytes)) throw new MidiError(MIDI_PROBLEMS.notMidi);
  if (bytes.length > MAX_MIDI_BYTES) throw new MidiError(MIDI_PROBLEMS.tooBig);

  // The standard asks readers to skip chunks that they don't know.
  const chunks = splitChunks(unwrapRiff(bytes), 'midi');
  const bodiesOf = (id: string) => chunks.filter((chunk) => chunk.id === id).map(wholeBodyOf);
  const [header] = bodiesOf('MThd');
  if (!header) throw new MidiError(MIDI_PROBLEMS.cutShort);
  const [format, trackCount = 0, division = 0] = [0, 2, 4].map((at) =>
    bigEndian(header.subarray(at, at + 2)),
  );
  const music = bodiesOf('MTrk').slice(0, trackCount);
  if (music.length < trackCount) throw new MidiError(MIDI_PROBLEMS.cutShort);

  // Yamaha's XF files keep their words in a track under another name.
  const tracks = [...music, ...bodiesOf('XFKM')].map(trackEvents);
  return { division, events: format === SEQUENTIAL_FORMAT ? chain(tracks) : merge(tracks) };
}

function unwrapRiff(bytes: Uint8Array): Uint8Array {
  if (idAt(bytes, 0) !== 'RIFF') return bytes;
  const chunks = splitChunks(bytes.subarray(RIFF_HEADER_BYTES), 'riff');
  const data = chunks.find(({ id }) => id === 'data');
  if (!data) throw new MidiError(MIDI_PROBLEMS.cutShort);
  return data.body;
}

/** RIFF's chunks are MIDI's, but little-endian and padded to an even length. */
function splitChunks(bytes: Uint8Array, style: 'midi' | 'riff'): Chunk[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks: Chunk[] = [];
  let start = 0;
  while (start + CHUNK_HEADER_BYTES <= bytes.length) {
    const size = view.getUint32(start + 4, style === 'riff');
    const end = start + CHUNK_HEADER_BYTES + size;
    const body = bytes.subarray(end - size, end);
    chunks.push({ id: idAt(bytes, start), body, complete: end <= bytes.length });
    start = style === 'riff' ? end + (size % 2) : end;
  }
  return chunks;
}

/** Some editors overstate the last track's length, though all of the track is there. */
function wholeBodyOf({ body, complete }: Chunk): Uint8Array {
  const ending = body.subarray(-END_OF_TRACK.length);
  if (complete || END_OF_TRACK.every((byte, index) => ending[index] === byte)) return body;
  throw new MidiError(MIDI_PROBLEMS.cutShort);
}

function* chain(tracks: Events[]): Events {
  let tick = 0;
  for (const events of tracks) {
    const startTick = tick;
    for (const event of events) {
      tick = startTick + event.tick;
      yield { ...event, tick };
    }
  }
}

/** A merge sort. Of events at one tick, the earlier track's come first. */
function* merge(tracks: Events[]): Events {
  if (tracks.length < 2) return yield* tracks[0] ?? [];
  const half = Math.floor(tracks.length / 2);
  const later = merge(tracks.slice(half));
  let waiting = later.next().value;
  for (const event of merge(tracks.slice(0, half))) {
    for (; waiting && waiting.tick < event.tick; waiting = later.next().value) yield waiting;
    yield event;
  }
  if (waiting) yield waiting;
  yield* later;
}
