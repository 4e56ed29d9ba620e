import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeDatabase } from './fakeDatabase';
import { createTestServices } from './services';
import { tempFolder } from './tempFolder';

/** The services of a phone that holds the saved library of this format. */
export function savedLibrary(format) {
  const saved = join(__dirname, `../fixtures/library-format-${format}`);
  const root = tempFolder();
  cpSync(join(saved, 'files'), root, { recursive: true });
  const database = createFakeDatabase(readFileSync(join(saved, 'store.json'), 'utf8'));
  return { ...createTestServices(root), database };
}
