import type { Files } from '../../src/services/files';

// The browser's private file system, kept flat: a path is one encoded name.
const root = () => navigator.storage.getDirectory();

async function handleAt(path: string, create = false) {
  return (await root()).getFileHandle(encodeURIComponent(path), { create });
}

export async function blobAt(path: string): Promise<Blob> {
  return (await handleAt(path)).getFile();
}

export async function saveBlob(path: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await (await handleAt(path, true)).createWritable());
}

async function pathsAt(fileOrFolder: string): Promise<string[]> {
  const paths: string[] = [];
  for await (const name of (await root()).keys()) paths.push(decodeURIComponent(name));
  return paths.filter((path) => fileOrFolder === '' || `${path}/`.startsWith(`${fileOrFolder}/`));
}

export const previewFiles: Files = {
  sizeOf: (path) =>
    blobAt(path).then(
      ({ size }) => size,
      () => null,
    ),

  list: pathsAt,

  async namesIn(folder) {
    const paths = await pathsAt(folder);
    return [...new Set(paths.flatMap((path) => path.slice(folder.length + 1).split('/', 1)))];
  },

  async read(path, range) {
    const blob = await blobAt(path);
    const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await part.arrayBuffer());
  },

  async create(path) {
    const stream = await (await handleAt(path, true)).createWritable();
    const write = (position: number, bytes: Uint8Array) =>
      stream.write({ type: 'write', position, data: bytes.slice() });
    let size = 0;
    return {
      append(bytes) {
        size += bytes.length;
        return write(size - bytes.length, bytes);
      },
      overwrite: write,
      close: () => stream.close(),
    };
  },

  async move(from, to) {
    await saveBlob(to, await blobAt(from));
    await previewFiles.remove(from);
  },

  async remove(fileOrFolder) {
    const folder = await root();
    for (const path of await pathsAt(fileOrFolder))
      await folder.removeEntry(encodeURIComponent(path));
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
