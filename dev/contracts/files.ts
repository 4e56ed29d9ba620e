import { assert } from 'chai';

import { assertRejects, type Contract, SCRATCH, SCRATCH_CACHE } from './contract';
import { writeWhole } from '../../src/lib/writeWhole';
import type { Services } from '../../src/services';
import type { Files } from '../../src/services/files';

const FILE = `${SCRATCH}/a/file`;
const OTHER_FILE = `${SCRATCH}/ab/file`;

async function writeBoth(files: Files) {
  await writeWhole(files, FILE, (writer) => writer.append(Uint8Array.of(1, 2, 3, 4)));
  await writeWhole(files, OTHER_FILE, (writer) => writer.append(Uint8Array.of(5)));
}

export const filesContract: Contract<Pick<Services, 'files'>> = {
  async 'a file has its size'({ files }) {
    await writeBoth(files);

    assert.strictEqual(await files.sizeOf(FILE), 4);
  },

  async 'a missing file has no size'({ files }) {
    assert.isNull(await files.sizeOf(FILE));
  },

  async 'reading a missing file rejects'({ files }) {
    await assertRejects(files.read(FILE));
  },

  async 'a range past the end comes back short'({ files }) {
    await writeBoth(files);

    assert.deepEqual([...(await files.read(FILE, { offset: 2, length: 9 }))], [3, 4]);
  },

  async 'appending goes on at the end after an overwrite'({ files }) {
    await writeWhole(files, FILE, async (writer) => {
      await writer.append(Uint8Array.of(0, 2));
      await writer.overwrite(0, Uint8Array.of(1));
      await writer.append(Uint8Array.of(3));
    });

    assert.deepEqual([...(await files.read(FILE))], [1, 2, 3]);
  },

  async 'creating a file empties the one that was there'({ files }) {
    await writeBoth(files);

    await (await files.create(FILE)).close();

    assert.strictEqual(await files.sizeOf(FILE), 0);
  },

  async 'a list reaches every depth'({ files }) {
    await writeBoth(files);

    assert.sameMembers(await files.list(SCRATCH), [FILE, OTHER_FILE]);
  },

  async 'names reach only one level'({ files }) {
    await writeBoth(files);

    assert.sameMembers(await files.namesIn(SCRATCH), ['a', 'ab']);
  },

  async 'a missing folder is empty'({ files }) {
    assert.deepEqual([await files.list(SCRATCH), await files.namesIn(SCRATCH)], [[], []]);
  },

  async 'a move makes the folders it needs'({ files }) {
    await writeBoth(files);

    await files.move(FILE, `${SCRATCH_CACHE}/deep/file`);

    assert.deepEqual(await files.list(SCRATCH_CACHE), [`${SCRATCH_CACHE}/deep/file`]);
  },

  async 'a move replaces the file that is there'({ files }) {
    await writeBoth(files);

    await files.move(OTHER_FILE, FILE);

    assert.deepEqual([...(await files.read(FILE))], [5]);
  },

  async 'removing a folder spares one whose name starts the same'({ files }) {
    await writeBoth(files);

    await files.remove(`${SCRATCH}/a`);

    assert.deepEqual(await files.list(SCRATCH), [OTHER_FILE]);
  },

  async 'removing what is not there succeeds'({ files }) {
    assert.isUndefined(await files.remove(FILE));
  },
};
