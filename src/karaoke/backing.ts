import type { Services } from '../services';
import type { Files } from '../services/files';
import type { PickedFile } from '../services/picker';
import { titleOf } from '../show/names';
import { decodeSong } from '../songs/decodeSong';
import type { Wav } from '../sound/wav';
import { workPath } from '../storage/paths';
import { MIDI_PROBLEMS, MidiError } from './midi/MidiError';
import {
  isMidiName,
  looksLikeMidi,
  MAX_MIDI_BYTES,
  MIDI_SIGNATURE_BYTES,
} from './midi/parseMidiFile';
import { type MidiSong, readMidi } from './midi/readMidi';
import { arrange, type Arrangement } from './synth/arrange';

export interface AudioBacking {
  kind: 'audio';
  title: string;
  sound: Wav;
  /** Where it was decoded to. Remove this once the backing is no longer wanted. */
  path: string;
}

export interface MidiBacking {
  kind: 'midi';
  title: string;
  song: MidiSong;
  /** The key change. */
  semitones: number;
  arrangement: Arrangement;
}

export type Backing = AudioBacking | MidiBacking;

/** A MIDI file is kept as bytes at first, since the user may have to say how to read its words. */
export interface MidiFile {
  kind: 'midiFile';
  title: string;
  bytes: Uint8Array;
}

/** Takes in a picked file, and removes the picker's copy. */
export async function loadBacking(
  services: Pick<Services, 'decoder' | 'files' | 'system'>,
  picked: PickedFile,
): Promise<AudioBacking | MidiFile> {
  const { files, system } = services;
  const title = titleOf(picked.name);
  try {
    if (await isMeantAsMidi(files, picked)) {
      if (picked.sizeBytes > MAX_MIDI_BYTES) throw new MidiError(MIDI_PROBLEMS.tooBig);
      return { kind: 'midiFile', title, bytes: await files.read(picked.path) };
    }
    const path = workPath(`backing-${system.newId()}.wav`);
    return { kind: 'audio', title, path, sound: await decodeSong(services, picked.path, path) };
  } finally {
    await files.remove(picked.path);
  }
}

async function isMeantAsMidi(files: Files, { name, path }: PickedFile): Promise<boolean> {
  if (isMidiName(name)) return true;
  return looksLikeMidi(await files.read(path, { offset: 0, length: MIDI_SIGNATURE_BYTES }));
}

export async function readMidiBacking(
  { title, bytes }: MidiFile,
  encoding?: string,
): Promise<MidiBacking> {
  const song = await readMidi(bytes, encoding);
  return { kind: 'midi', title, song, semitones: 0, arrangement: await arrange(song) };
}

export function inKey(backing: MidiBacking, semitones: number): MidiBacking {
  return { ...backing, semitones, arrangement: { ...backing.arrangement, semitones } };
}
