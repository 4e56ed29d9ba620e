import { describeBackupError } from './backupErrors';
import { broughtBackMessage, openedMessage } from './backupMessages';
import { createOldLibrary } from './oldLibrary';
import { openBackup } from './openBackup';
import { createTask, type Task } from './task';
import { oneAtATime } from '../lib/oneAtATime';
import type { Services } from '../services';
import type { PickedFile } from '../services/picker';
import { extensionOf } from '../show/names';
import { COPIED } from '../songs/copyIn';
import type { ImportJob, ImportResult } from '../songs/importQueue';
import { idAt } from '../sound/riff';
import type { Library } from '../storage/library';

const ZIP_START = 'PK\x03\x04';

export type Backups = ReturnType<typeof createBackups>;

/** The ways in which whole shows join the library, as jobs for the queue of imports. */
export function createBackups(
  services: Pick<Services, 'database' | 'decoder' | 'files' | 'system'>,
  library: Library,
) {
  const { files } = services;
  const oldLibrary = createOldLibrary(services, library);
  // A canceled job may still be tidying up when the next one starts.
  const inTurn = oneAtATime();

  async function run(
    failureTitle: string,
    work: () => Promise<ImportResult['message']>,
  ): Promise<ImportResult> {
    try {
      return { message: await inTurn(work) };
    } catch (error) {
      return { message: { title: failureTitle, text: describeBackupError(error) } };
    }
  }

  function taskOf({ signal, report }: ImportJob, label: string, from: number): Task {
    report(label, from);
    return createTask(signal, (done) => report(label, from + (1 - from) * done));
  }

  return {
    /** A shared file may have no name, and a damaged one no proper start. */
    async isZip({ name, path }: PickedFile): Promise<boolean> {
      const start = await files.read(path, { offset: 0, length: ZIP_START.length });
      return idAt(start, 0) === ZIP_START || extensionOf(name) === 'zip';
    },

    open: ({ path }: PickedFile, job: ImportJob) =>
      run("Couldn't open this file", async () =>
        openedMessage(await openBackup(files, library, path, taskOf(job, 'Unpacking…', COPIED))),
      ),

    bringBackOldLibrary: (job: ImportJob) =>
      run("Couldn't bring it all back", async () =>
        broughtBackMessage(await oldLibrary.bringBack(taskOf(job, 'Bringing it back…', 0))),
      ),

    oldLibraryBytes: () => inTurn(oldLibrary.sizeBytes),
    removeOldLibrary: () => inTurn(oldLibrary.remove),
  };
}
