import { writeWhole } from '../../src/lib/writeWhole';

/** What every `Files` must do. `open` gives one with nothing in it. */
export function filesContract(open) {
  let files;
  const write = (path, ...bytes) =>
    writeWhole(files, path, (writer) => writer.append(Uint8Array.from(bytes)));
  const read = async (path, range) => [...(await files.read(path, range))];

  beforeEach(async () => {
    files = await open();
    await write('songs/a/source', 1, 2, 3, 4);
    await write('songs/ab/source', 5);
  });

  test('a file has its size', async () => {
    expect(await files.sizeOf('songs/a/source')).toBe(4);
  });

  test('a missing file has no size', async () => {
    expect(await files.sizeOf('songs/a/other')).toBeNull();
  });

  test('reading a missing file rejects', async () => {
    await expect(files.read('songs/a/other')).rejects.toBeDefined();
  });

  test('a range past the end comes back short', async () => {
    expect(await read('songs/a/source', { offset: 2, length: 9 })).toEqual([3, 4]);
  });

  test('appending goes on at the end after an overwrite', async () => {
    await writeWhole(files, 'file', async (writer) => {
      await writer.append(Uint8Array.of(0, 2));
      await writer.overwrite(0, Uint8Array.of(1));
      await writer.append(Uint8Array.of(3));
    });

    expect(await read('file')).toEqual([1, 2, 3]);
  });

  test('creating a file empties the one that was there', async () => {
    await (await files.create('songs/a/source')).close();

    expect(await files.sizeOf('songs/a/source')).toBe(0);
  });

  test('a list reaches every depth', async () => {
    expect((await files.list('songs')).sort()).toEqual(['songs/a/source', 'songs/ab/source']);
  });

  test('names reach only one level', async () => {
    expect((await files.namesIn('songs')).sort()).toEqual(['a', 'ab']);
  });

  test('a missing folder is empty', async () => {
    expect([await files.list('videos'), await files.namesIn('videos')]).toEqual([[], []]);
  });

  test('a move makes the folders it needs', async () => {
    await files.move('songs/ab/source', 'cache/deep/file');

    expect(await files.list('cache')).toEqual(['cache/deep/file']);
  });

  test('a move replaces the file that is there', async () => {
    await files.move('songs/ab/source', 'songs/a/source');

    expect(await read('songs/a/source')).toEqual([5]);
  });

  test('removing a folder spares one whose name starts the same', async () => {
    await files.remove('songs/a');

    expect(await files.list('songs')).toEqual(['songs/ab/source']);
  });

  test('removing what is not there succeeds', async () => {
    await expect(files.remove('videos')).resolves.toBeUndefined();
  });
}
