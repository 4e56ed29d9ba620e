import { looksLikeMidi, MAX_MIDI_BYTES } from './parseMidiFile';
import type { Files } from '../../services/files';
import { RIFF_HEADER_BYTES } from '../../sound/riff';

export const isMidiName = (name: string) => /\.(midi?|kar|rmi)$/i.test(name);

/** Null unless the file is meant as MIDI, going by its name or its start. */
export async function loadMidiFile(
  files: Pick<Files, 'read'>,
  { name, path }: { name: string; path: string },
): Promise<Uint8Array | null> {
  const readStart = (length: number) => files.read(path, { offset: 0, length });
  const isMidi = isMidiName(name) || looksLikeMidi(await readStart(RIFF_HEADER_BYTES));
  // One byte over the limit is enough for the reader to refuse it.
  return isMidi ? readStart(MAX_MIDI_BYTES + 1) : null;
}
