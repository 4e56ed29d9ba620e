import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { BackupError, MAX_BACKUP_BYTES, MAX_ENTRIES } from './backupErrors';
import { MANIFEST_NAME, manifestSchema, SHOWS_FOLDER } from './manifest';
import type { Task } from './task';
import { type Contents, type WholeShow, wholeShowSchema } from './wholeShow';
import { listZip, type ZipEntry } from './zip/listZip';
import { readEntry } from './zip/readEntry';
import type { Files } from '../services/files';
import { FORMAT } from '../storage/library';

/** Records are read into memory. A show with every word timed takes about 30 KB. */
const MAX_RECORD_BYTES = 16_000_000;
const MAX_BYTES_OF_ALL_RECORDS = 200_000_000;

/** From the root, from a drive, or through a parent folder. */
const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const newerManifest = z.object({ format: z.number().gt(FORMAT) });

export interface Backup extends Contents {
  /** By their names in the manifest. A file's name is its path in app storage. */
  entries: Map<string, ZipEntry>;
}

export const sizeOfAll = (entries: ZipEntry[]) =>
  entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** It lies in a folder if the user unpacked the backup and zipped it again. */
function findManifest(entries: ZipEntry[]): ZipEntry {
  const [manifest, another] = entries.filter(({ name }) =>
    `/${name}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (!manifest) throw new BackupError('notOurs');
  if (another) throw new BackupError('several');
  return manifest;
}

function findListed(names: string[], folder: string, entries: ZipEntry[]): Map<string, ZipEntry> {
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  return new Map(
    names.map((name) => {
      const entry = byName.get(folder + name);
      if (!entry) throw new BackupError('damaged');
      return [name, entry];
    }),
  );
}

function orDamaged<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw new BackupError('damaged', { cause });
  }
}

/** Reads and checks a backup's records, and writes nothing. Throws a `BackupError` to refuse it. */
export async function readBackup(files: Files, zipPath: string, task: Task): Promise<Backup> {
  async function readJson(entry: ZipEntry): Promise<unknown> {
    if (entry.sizeBytes > MAX_RECORD_BYTES) throw new BackupError('tooLarge');
    const bytes = new Uint8Array(entry.sizeBytes);
    let offset = 0;
    await readEntry(files, zipPath, entry, async (piece) => {
      bytes.set(piece, offset);
      offset += piece.length;
      await task.advance();
    });
    return orDamaged(() => JSON.parse(strFromU8(bytes)));
  }

  const inZip = await listZip(files, zipPath, task);
  if (inZip.some(({ name }) => LEAVES_FOLDER.test(name))) throw new BackupError('unsafe');

  const manifestEntry = findManifest(inZip);
  const json = await readJson(manifestEntry);
  if (newerManifest.safeParse(json).success) throw new BackupError('newer');
  const manifest = orDamaged(() => manifestSchema.parse(json));

  const folder = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entries = findListed(manifest.entries, folder, inZip);
  const listed = [...entries.values()];
  const records = listed.filter(({ name }) => name.startsWith(`${folder}${SHOWS_FOLDER}/`));
  const isTooLarge =
    listed.length > MAX_ENTRIES ||
    sizeOfAll(listed) > MAX_BACKUP_BYTES ||
    sizeOfAll(records) > MAX_BYTES_OF_ALL_RECORDS;
  if (isTooLarge) throw new BackupError('tooLarge');

  const shows: WholeShow[] = [];
  for (const entry of records) {
    const record = await readJson(entry);
    shows.push(orDamaged(() => wholeShowSchema.parse(record)));
  }
  return { shows, porch: manifest.porch, playlist: manifest.playlist, entries };
}
