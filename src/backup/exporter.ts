import { BackupError, describeBackupError } from './backupErrors';
import { createTask } from './task';
import type { Contents } from './wholeShow';
import { everythingIn, showAlone, writeBackup } from './writeBackup';
import { createListeners } from '../lib/listeners';
import { oneAtATime } from '../lib/oneAtATime';
import { stopIfCanceled } from '../lib/watch';
import type { Services } from '../services';
import { fileNameOf } from '../show/names';
import type { Show } from '../show/show';
import type { Analyses } from '../songs/analyses';
import type { SongReader } from '../songs/songReader';
import type { Library } from '../storage/library';
import { workPath } from '../storage/paths';

type Kind = 'backup' | 'show';

/** Null while there is nothing to show. */
export type ExportStatus = { kind: Kind; done: number } | { kind: Kind; problem: string } | null;

interface Parts {
  services: Pick<Services, 'files' | 'sharing' | 'system'>;
  library: Library;
  songs: Pick<SongReader, 'isMissing'>;
  analyses: Pick<Analyses, 'holdRenewals'>;
}

function today(): string {
  const now = new Date();
  const parts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Back up and Send: each writes one file, and hands it to the share sheet. */
export function createExporter({ services, library, songs, analyses }: Parts) {
  const { files, sharing, system } = services;
  const { notify, subscribe } = createListeners();
  const inTurn = oneAtATime();
  let status: ExportStatus = null;
  let latest = new AbortController();

  function dismiss() {
    latest.abort();
    status = null;
    notify();
  }

  /** Never rejects: a problem shows in the status. */
  function start(kind: Kind, folder: string, title: string, gather: () => Promise<Contents>) {
    latest.abort();
    latest = new AbortController();
    const { signal } = latest;
    function publish(next: ExportStatus) {
      if (signal.aborted) return;
      status = next;
      notify();
    }

    async function write(): Promise<string> {
      // Android's apps may read it long after the share sheet closes, so it stays until the next launch.
      const path = workPath(`${folder}/${fileNameOf(title, 'zip')}`);
      const task = createTask(signal, (done) => publish({ kind, done }));
      // A renewal would replace a track while it is being read.
      const letRenew = analyses.holdRenewals();
      const letSleep = system.keepAwake();
      try {
        await files.remove(workPath(folder));
        await writeBackup(files, path, await gather(), task);
        return path;
      } finally {
        letRenew();
        letSleep();
      }
    }

    async function share(path: string) {
      stopIfCanceled(signal);
      publish(null);
      await sharing.shareFile(path, 'application/zip');
    }

    publish({ kind, done: 0 });
    return inTurn(write)
      .then(share)
      .catch((error: unknown) => publish({ kind, problem: describeBackupError(error) }));
  }

  return {
    backUp: () =>
      start('backup', 'backup', `Singing Pumpkins backup ${today()}`, async () =>
        everythingIn(library),
      ),

    send: (show: Show) =>
      start('show', `sent/${show.id}`, show.name, async () => {
        if (await songs.isMissing(show.songId)) throw new BackupError('songMissing');
        return showAlone(library, show);
      }),

    /** Cancels the export that is running, or clears its problem. */
    dismiss,
    status: { get: () => status, subscribe },
  };
}
