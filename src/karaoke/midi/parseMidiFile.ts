import { type MidiData, type MidiEvent, parseMidi } from 'midi-file';

import { CHUNK_HEADER_BYTES, idAt, RIFF_HEADER_BYTES } from '../../sound/riff';

/** Its message is for the user. */
export class MidiError extends Error {}

/** Karaoke files are seldom a tenth of this. */
export const MAX_MIDI_BYTES = 1_000_000;

export const MIDI_PROBLEMS = {
  notMidi: "This isn't a MIDI file. Choose a .mid or .kar file.",
  tooBig: 'This MIDI file is larger than 1 MB, the most that can be played.',
  tooLong: 'This MIDI file is longer than 15 minutes, the most that can be played.',
  cutShort: 'This MIDI file is cut short. Try copying or downloading it again.',
  damaged: "This MIDI file is damaged and can't be played.",
  noNotes: 'This MIDI file has no notes to play.',
};

const END_OF_TRACK = [0xff, 0x2f, 0x00];

/** Enough of a file's start for `looksLikeMidi`. */
export const MIDI_SIGNATURE_BYTES = RIFF_HEADER_BYTES;

interface Chunk {
  id: string;
  /** With its header. */
  bytes: Uint8Array;
  complete: boolean;
}

export const isMidiName = (name: string) => /\.(midi?|kar|rmi)$/i.test(name);

export function looksLikeMidi(bytes: Uint8Array): boolean {
  return idAt(bytes, 0) === 'MThd' || (idAt(bytes, 0) === 'RIFF' && idAt(bytes, 8) === 'RMID');
}

/** Checks the file's frame first, since midi-file reads a cut-off file without complaint. */
export function parseMidiFile(bytes: Uint8Array): MidiData {
  if (!looksLikeMidi(bytes)) throw new MidiError(MIDI_PROBLEMS.notMidi);
  if (bytes.length > MAX_MIDI_BYTES) throw new MidiError(MIDI_PROBLEMS.tooBig);

  // The standard asks readers to skip chunks that they don't know.
  const chunks = splitChunks(unwrapRiff(bytes), 'midi').filter(
    ({ id }) => id === 'MThd' || id === 'MTrk',
  );
  if (chunks.length === 0 || chunks.some(isCutShort)) throw new MidiError(MIDI_PROBLEMS.cutShort);

  const { header, tracks } = parseChunks(chunks);
  if (tracks.length < header.numTracks) throw new MidiError(MIDI_PROBLEMS.cutShort);
  return { header, tracks: tracks.map(wholeEvents) };
}

function unwrapRiff(bytes: Uint8Array): Uint8Array {
  if (idAt(bytes, 0) !== 'RIFF') return bytes;
  const chunks = splitChunks(bytes.subarray(RIFF_HEADER_BYTES), 'riff');
  const data = chunks.find(({ id }) => id === 'data');
  if (!data) throw new MidiError(MIDI_PROBLEMS.cutShort);
  return data.bytes.subarray(CHUNK_HEADER_BYTES);
}

/** RIFF's chunks are MIDI's, but little-endian and padded to an even length. */
function splitChunks(bytes: Uint8Array, style: 'midi' | 'riff'): Chunk[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks: Chunk[] = [];
  let start = 0;
  while (start + CHUNK_HEADER_BYTES <= bytes.length) {
    const size = view.getUint32(start + 4, style === 'riff');
    const end = start + CHUNK_HEADER_BYTES + size;
    const complete = end <= bytes.length;
    chunks.push({ id: idAt(bytes, start), bytes: bytes.subarray(start, end), complete });
    start = style === 'riff' ? end + (size % 2) : end;
  }
  return chunks;
}

/** Some editors overstate the last track's length, though all of the track is there. */
function isCutShort({ bytes, complete }: Chunk): boolean {
  const ending = bytes.subarray(-END_OF_TRACK.length);
  return !complete && !END_OF_TRACK.every((byte, index) => ending[index] === byte);
}

function parseChunks(chunks: Chunk[]): MidiData {
  const file = new Uint8Array(chunks.reduce((size, { bytes }) => size + bytes.length, 0));
  let offset = 0;
  for (const { bytes } of chunks) {
    file.set(bytes, offset);
    offset += bytes.length;
  }
  try {
    return parseMidi(withStrictSlices(file));
  } catch {
    throw new MidiError(MIDI_PROBLEMS.damaged);
  }
}

/** midi-file trusts each event's stated length, and a negative one sends it round for ever. */
function withStrictSlices(bytes: Uint8Array): Uint8Array {
  return Object.assign(bytes, {
    slice(start: number, end: number) {
      if (end < start) throw new RangeError('An event has a negative length');
      return withStrictSlices(bytes.subarray(start, end));
    },
  });
}

/** Drops the padding after a track's end mark or, where it has none, an event that may be cut. */
function wholeEvents(track: MidiEvent[]): MidiEvent[] {
  const end = track.findIndex(({ type }) => type === 'endOfTrack');
  return track.slice(0, end < 0 ? -1 : end + 1);
}
