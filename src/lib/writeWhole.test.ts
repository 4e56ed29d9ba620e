import { writeWhole } from './writeWhole';
import { tempFolder } from '../../test/support/tempFolder';
import { createNodeFiles } from '../../tools/node/files';

const PATH = 'songs/track';
const OLD = Uint8Array.of(1, 2, 3);
const NEW = Uint8Array.of(4, 5);

let files;

beforeEach(async () => {
  files = createNodeFiles(tempFolder());
  await writeWhole(files, PATH, (writer) => writer.append(OLD));
});

async function failHalfway(writer) {
  await writer.append(NEW);
  throw new Error('No space left');
}

test('a finished write replaces the file', async () => {
  await writeWhole(files, PATH, (writer) => writer.append(NEW));

  expect(await files.read(PATH)).toEqual(NEW);
});

test('a failed write passes its error on', async () => {
  await expect(writeWhole(files, PATH, failHalfway)).rejects.toThrow('No space left');
});

test('a failed write leaves the old file as it was', async () => {
  await Promise.allSettled([writeWhole(files, PATH, failHalfway)]);

  expect(await files.read(PATH)).toEqual(OLD);
});

test('a failed write leaves no other file', async () => {
  await Promise.allSettled([writeWhole(files, PATH, failHalfway)]);

  expect(await files.list('')).toEqual([PATH]);
});
