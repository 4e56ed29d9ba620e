import { randomUUID } from 'node:crypto';

import { writeWhole } from '../../src/lib/writeWhole';
import { PICKED_FOLDER } from '../../src/services/picker';
import { extensionOf } from '../../src/show/names';

export function createFakePicker(files) {
  const choices = [];
  const sharedBeforeLaunch = [];
  let report = (shared) => sharedBeforeLaunch.push(shared);

  /** `content` may be a promise, for a file that is slow to arrive or never does. */
  function incomingFile([name, content]) {
    const path = `${PICKED_FOLDER}/${randomUUID()}.${extensionOf(name)}`;
    async function copy() {
      const bytes = Buffer.from(await content);
      await writeWhole(files, path, (writer) => writer.append(bytes));
    }
    return { name, path, sizeBytes: content.length ?? null, copy };
  }
  const incomingFiles = (contentByName) => Object.entries(contentByName).map(incomingFile);

  return {
    /** The file that the user picks next. With none, they back out. */
    willPick: (name, content) => choices.push(incomingFiles({ [name]: content })),
    willPickSeveral: (contentByName) => choices.push(incomingFiles(contentByName)),
    shareFiles: (contentByName) => report({ kind: 'files', files: incomingFiles(contentByName) }),
    shareText: () => report({ kind: 'text' }),

    async pickLyrics() {
      const [file] = choices.shift() ?? [];
      if (!file) return null;
      await file.copy();
      return { name: file.name, path: file.path, sizeBytes: await files.sizeOf(file.path) };
    },
    pickSongs: async () => choices.shift() ?? [],
    onShared(listener) {
      report = listener;
      for (const shared of sharedBeforeLaunch.splice(0)) listener(shared);
    },
  };
}
