import { type Additions, addRecords, planAdditions } from './additions';
import { type Backup, readBackup, sizeOfAll } from './readBackup';
import type { Task } from './task';
import type { Contents } from './wholeShow';
import type { ZipEntry } from './zip/listZip';
import { readEntry } from './zip/readEntry';
import { writeWhole } from '../lib/writeWhole';
import type { Files } from '../services/files';
import { requireFreeBytes } from '../songs/space';
import type { Library } from '../storage/library';
import { workPath } from '../storage/paths';

const UNPACKED_FOLDER = workPath('unpacked');

export interface Opened {
  contents: Contents;
  added: Additions;
  fileCount: number;
}

/** The entries whose files the library lacks, by their paths in it. That includes a missing song. */
async function findLacking(files: Files, backup: Backup, { paths }: Additions, task: Task) {
  const lacking = new Map<string, ZipEntry>();
  for (const [path, name] of paths) {
    const entry = backup.entries.get(name);
    if (entry && !(await files.sizeOf(path))) lacking.set(path, entry);
    await task.advance();
  }
  return lacking;
}

/** Nothing is moved into place until every entry has proved sound. A failure leaves none. */
async function unpack(files: Files, zipPath: string, entries: Map<string, ZipEntry>, task: Task) {
  try {
    for (const [path, entry] of entries) {
      await writeWhole(files, `${UNPACKED_FOLDER}/${path}`, (writer) =>
        readEntry(files, zipPath, entry, async (bytes) => {
          await writer.append(bytes);
          await task.advance(bytes.length);
        }),
      );
    }
    for (const path of entries.keys()) {
      await files.move(`${UNPACKED_FOLDER}/${path}`, path);
      await task.advance();
    }
  } catch (error) {
    for (const path of entries.keys()) await files.remove(path);
    throw error;
  } finally {
    await files.remove(UNPACKED_FOLDER);
  }
}

/** Adds to the library what it lacks, files first. Run one at a time. */
export async function openBackup(
  files: Files,
  library: Library,
  zipPath: string,
  task: Task,
): Promise<Opened> {
  const backup = await readBackup(files, zipPath, task);
  const lacking = await findLacking(files, backup, planAdditions(library, backup), task);
  const totalBytes = sizeOfAll([...lacking.values()]);
  await requireFreeBytes(files, totalBytes);

  // Song files beside a library that was never saved would look like a lost library.
  await library.saved();
  task.expect(totalBytes);
  await unpack(files, zipPath, lacking, task);

  // Planned afresh, since the user may have made a porch or a playlist meanwhile.
  const added = planAdditions(library, backup);
  await addRecords(library, added);
  await library.saved();
  return { contents: backup, added, fileCount: lacking.size };
}
