import { strToU8 } from 'fflate';

import { BackupError, MAX_BACKUP_BYTES, MAX_ENTRIES } from './backupErrors';
import { type Manifest, MANIFEST_NAME, SHOWS_FOLDER } from './manifest';
import type { Task } from './task';
import { type Contents, pathsOf, type WholeShow, wholeShowOf, wholeShowSchema } from './wholeShow';
import { writeZip } from './zip/writeZip';
import type { Files } from '../services/files';
import type { Show } from '../show/show';
import { requireFreeBytes } from '../songs/space';
import { FORMAT, type Library } from '../storage/library';

/** It leaves out the purchase, the videos, and the settings, which suit one phone. */
export function everythingIn(library: Library): Contents {
  return {
    shows: library.shows.all().map((show) => wholeShowOf(library, show)),
    porch: library.porch.get().pumpkins,
    playlist: library.playlist.get(),
  };
}

/** A show for someone else: with the faces that its sender sees, and nothing of their home. */
export function showAlone(library: Library, show: Show): Contents {
  const porchFaces = show.ownFaces ? undefined : library.porch.get().pumpkins?.faces;
  const pumpkins = show.pumpkins.map((pumpkin, index) => ({
    ...pumpkin,
    face: porchFaces?.[index] ?? pumpkin.face,
  }));
  const whole = wholeShowOf(library, { ...show, pumpkins, oldAlignment: undefined });
  return { shows: [{ ...whole, videoChoices: undefined }], porch: null, playlist: null };
}

const entryNameOf = ({ show }: WholeShow) => `${SHOWS_FOLDER}/${show.id}.json`;
const toJson = (value: unknown) => strToU8(JSON.stringify(value));

/** A show whose song file is missing is written without it, so that its faces and words are safe. */
export async function writeBackup(files: Files, zipPath: string, contents: Contents, task: Task) {
  const { shows, porch, playlist } = contents;
  const sizes = new Map<string, number>();
  for (const path of shows.flatMap(pathsOf)) {
    const size = await files.sizeOf(path);
    if (size) sizes.set(path, size);
    await task.advance();
  }

  const entries = [...shows.map(entryNameOf), ...sizes.keys()];
  const totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  if (totalBytes > MAX_BACKUP_BYTES || entries.length > MAX_ENTRIES) {
    throw new BackupError('tooLarge');
  }
  await requireFreeBytes(files, totalBytes);

  task.expect(totalBytes);
  await writeZip(files, zipPath, task, async (zip) => {
    const manifest: Manifest = { format: FORMAT, porch, playlist, entries };
    await zip.addBytes(MANIFEST_NAME, toJson(manifest));
    // Checked on the way out too: a backup that can't be opened must fail now, not on a new phone.
    for (const whole of shows) {
      await zip.addBytes(entryNameOf(whole), toJson(wholeShowSchema.parse(whole)));
    }
    for (const [path, size] of sizes) await zip.addFile(path, size);
  });
}
