import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '../services/files';

const CACHE = 'cache';

function locate(path: string): [Directory, ...string[]] {
  const names = path.split('/');
  return names[0] === CACHE ? [Paths.cache, ...names.slice(1)] : [Paths.document, ...names];
}

/** The file at a path in app storage. Native libraries take its `uri`. */
export function fileAt(path: string): File {
  return new File(...locate(path));
}

export function folderAt(path: string): Directory {
  return new Directory(...locate(path));
}

/** Moves a file that a native library wrote into app storage. Android reports a bare path. */
export async function moveIntoStorage(uriOrPath: string, to: string): Promise<void> {
  const source = new File(uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath);
  const destination = fileAt(to);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function entriesIn(folder: string) {
  const directory = folderAt(folder);
  return directory.exists ? directory.list() : [];
}

function filesUnder(folder: string): string[] {
  return entriesIn(folder).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof Directory ? filesUnder(path) : path;
  });
}

/** File handles work on the JavaScript thread, so callers read and write in small pieces. */
export const phoneFiles: Files = {
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  list: async (folder) => filesUnder(folder),

  namesIn: async (folder) => entriesIn(folder).map((entry) => entry.name),

  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      async overwrite(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
        handle.offset = handle.size;
      },
      close: async () => handle.close(),
    };
  },

  move: (from, to) => moveIntoStorage(fileAt(from).uri, to),

  async remove(path) {
    // Each exists only if what is there is of its own kind.
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
