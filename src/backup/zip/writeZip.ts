import { Zip, ZipPassThrough } from 'fflate';

import { piecesOf } from './pieces';
import { writeWhole } from '../../lib/writeWhole';
import type { Files } from '../../services/files';
import type { Task } from '../task';

export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Its entry is named by its path. */
  addFile(path: string, sizeBytes: number): Promise<void>;
}

/** Entries are stored as they are: songs are compressed already, and deflating is slow without a JIT. */
export function writeZip(
  files: Files,
  zipPath: string,
  task: Task,
  fill: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  return writeWhole(files, zipPath, async (writer) => {
    const unwritten: Uint8Array[] = [];
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      if (bytes.length > 0) unwritten.push(bytes);
    });

    async function flush() {
      for (const bytes of unwritten.splice(0)) await writer.append(bytes);
    }

    function startEntry(name: string) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      return entry;
    }

    await fill({
      async addBytes(name, bytes) {
        startEntry(name).push(bytes, true);
        await flush();
        await task.advance();
      },

      async addFile(path, sizeBytes) {
        const entry = startEntry(path);
        for (const piece of piecesOf({ offset: 0, length: sizeBytes })) {
          entry.push(await files.read(path, piece));
          await flush();
          await task.advance(piece.length);
        }
        entry.push(new Uint8Array(), true);
      },
    });
    zip.end();
    await flush();
  });
}
