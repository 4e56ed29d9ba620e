import type { PartySong } from './songQueue';
import { createListeners } from '../../lib/listeners';
import { NotUnicodeError } from '../../lyrics/decodeText';
import type { Services } from '../../services';
import type { Files } from '../../services/files';
import type { PickedFile } from '../../services/picker';
import { titleOf } from '../../show/names';
import type { Show } from '../../show/show';
import { describeImportError } from '../../songs/songErrors';
import { readMidiBacking } from '../backing';
import { MidiError } from '../midi/MidiError';
import {
  isMidiName,
  looksLikeMidi,
  MAX_MIDI_BYTES,
  MIDI_SIGNATURE_BYTES,
} from '../midi/parseMidiFile';

type Status =
  | { state: 'idle' | 'reading' }
  | { state: 'refused'; message: string }
  | { state: 'needsEncoding'; error: NotUnicodeError; choose(encoding: string): void };

const IDLE: Status = { state: 'idle' };

/** Takes in files for karaoke. Audio becomes a show in the library, and MIDI stays in memory. */
export function createPickedFiles(
  { files, picker }: Pick<Services, 'files' | 'picker'>,
  importFile: (picked: PickedFile) => Promise<Show>,
  onSong: (song: PartySong) => void,
) {
  const { notify, subscribe } = createListeners();
  let status = IDLE;

  function set(next: Status) {
    status = next;
    notify();
  }

  function attempt(work: () => Promise<Status>) {
    set({ state: 'reading' });
    work().then(set, (error: unknown) => {
      const message = error instanceof MidiError ? error.message : describeImportError(error);
      set({ state: 'refused', message });
    });
  }

  async function addMidi(title: string, bytes: Uint8Array, encoding?: string): Promise<Status> {
    try {
      onSong({ kind: 'midi', title, backing: await readMidiBacking(bytes, encoding) });
      return IDLE;
    } catch (error) {
      if (!(error instanceof NotUnicodeError)) throw error;
      const choose = (chosen: string) => attempt(() => addMidi(title, bytes, chosen));
      return { state: 'needsEncoding', error, choose };
    }
  }

  async function pickAndAdd(): Promise<Status> {
    const picked = await picker.pick('backing');
    if (!picked) return IDLE;
    if (!(await isMeantAsMidi(files, picked))) {
      onSong({ kind: 'show', show: await importFile(picked) });
      return IDLE;
    }
    // One byte over the limit is enough for the reader to refuse it.
    const bytes = await files.read(picked.path, { offset: 0, length: MAX_MIDI_BYTES + 1 });
    await files.remove(picked.path);
    return addMidi(titleOf(picked.name), bytes);
  }

  return {
    get: () => status,
    subscribe,
    pick: () => attempt(pickAndAdd),
    dismiss: () => set(IDLE),
  };
}

async function isMeantAsMidi(files: Files, { name, path }: PickedFile): Promise<boolean> {
  if (isMidiName(name)) return true;
  return looksLikeMidi(await files.read(path, { offset: 0, length: MIDI_SIGNATURE_BYTES }));
}
