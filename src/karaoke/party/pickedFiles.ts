import type { PartySong } from './songQueue';
import { createListeners } from '../../lib/listeners';
import { stopIfCanceled } from '../../lib/watch';
import { NotUnicodeError } from '../../lyrics/decodeText';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/picker';
import { titleOf } from '../../show/names';
import type { Show } from '../../show/show';
import { copyIn } from '../../songs/copyIn';
import type { ImportJob } from '../../songs/importQueue';
import { describeImportError } from '../../songs/songErrors';
import { readMidiBacking } from '../backing';
import { loadMidiFile } from '../midi/loadMidiFile';
import { MidiError } from '../midi/MidiError';

type Status =
  | { state: 'idle' }
  | { state: 'reading'; progress?: { label: string; done: number } }
  | { state: 'refused'; message: string }
  | { state: 'needsEncoding'; error: NotUnicodeError; choose(encoding: string): void };

const IDLE: Status = { state: 'idle' };

/** Takes in files for karaoke. Audio becomes a show in the library, and MIDI stays in memory. */
export function createPickedFiles(
  { files, picker }: Pick<Services, 'files' | 'picker'>,
  importFile: (picked: PickedFile, job: ImportJob) => Promise<Show>,
  onSong: (song: PartySong) => void,
) {
  const { notify, subscribe } = createListeners();
  let status = IDLE;
  let latest = new AbortController();

  function set(next: Status) {
    status = next;
    notify();
  }

  function attempt(work: (job: ImportJob) => Promise<Status>) {
    latest = new AbortController();
    const { signal } = latest;
    function publish(next: Status) {
      if (!signal.aborted) set(next);
    }
    function report(label: string, done: number) {
      publish({ state: 'reading', progress: { label, done } });
    }

    publish({ state: 'reading' });
    work({ signal, report }).then(publish, (error: unknown) => {
      const message = error instanceof MidiError ? error.message : describeImportError(error);
      publish({ state: 'refused', message });
    });
  }

  async function addMidi(
    title: string,
    bytes: Uint8Array,
    job: ImportJob,
    encoding?: string,
  ): Promise<Status> {
    try {
      const backing = await readMidiBacking(bytes, encoding);
      stopIfCanceled(job.signal);
      onSong({ kind: 'midi', title, backing });
      return IDLE;
    } catch (error) {
      if (!(error instanceof NotUnicodeError)) throw error;
      const choose = (chosen: string) => attempt((retry) => addMidi(title, bytes, retry, chosen));
      return { state: 'needsEncoding', error, choose };
    }
  }

  async function add(picked: PickedFile, job: ImportJob): Promise<Status> {
    const midi = await loadMidiFile(files, picked);
    if (midi) return addMidi(titleOf(picked.name), midi, job);
    onSong({ kind: 'show', show: await importFile(picked, job) });
    return IDLE;
  }

  async function pickAndAdd(job: ImportJob): Promise<Status> {
    const [file] = await picker.pickSongs('backing');
    if (!file) return IDLE;
    try {
      return await add(await copyIn(files, file, job), job);
    } finally {
      await files.remove(file.path);
    }
  }

  return {
    get: () => status,
    subscribe,
    pick: () => attempt(pickAndAdd),
    /** Cancels the file that is being read, or clears its problem. */
    dismiss() {
      latest.abort();
      set(IDLE);
    },
  };
}
