import { randomUUID } from 'node:crypto';

import { writeWhole } from '../../src/lib/writeWhole';
import { PICKED_FOLDER } from '../../src/services/picker';

export function createFakePicker(files) {
  const choices = [];
  return {
    /** The file that the user picks next. With none, they back out. */
    willPick: (name, content) => choices.push({ name, bytes: Buffer.from(content) }),
    async pick() {
      const choice = choices.shift();
      if (!choice) return null;
      const path = `${PICKED_FOLDER}/${randomUUID()}`;
      await writeWhole(files, path, (writer) => writer.append(choice.bytes));
      return { name: choice.name, path, sizeBytes: choice.bytes.length };
    },
  };
}
