import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import type { Files } from '../../src/services/files';

/** App storage in the folder `root`. */
export function createNodeFiles(root: string): Files {
  const at = (path: string) => join(root, path);
  const makeFolderFor = (path: string) => mkdir(dirname(at(path)), { recursive: true });

  return {
    sizeOf: async (path) => (existsSync(at(path)) ? (await stat(at(path))).size : null),

    async list(folder) {
      if (!existsSync(at(folder))) return [];
      const entries = await readdir(at(folder), { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll('\\', '/'));
    },

    namesIn: async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []),

    async read(path, range) {
      const handle = await open(at(path));
      try {
        const { size } = await handle.stat();
        const { offset, length } = range ?? { offset: 0, length: size };
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        await handle.close();
      }
    },

    async create(path) {
      await makeFolderFor(path);
      const handle = await open(at(path), 'w');
      return {
        append: (bytes) => handle.writeFile(bytes),
        async overwrite(offset, bytes) {
          await handle.write(bytes, 0, bytes.length, offset);
        },
        close: () => handle.close(),
      };
    },

    async move(from, to) {
      await makeFolderFor(to);
      await rename(at(from), at(to));
    },

    remove: (path) => rm(at(path), { recursive: true, force: true }),

    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
