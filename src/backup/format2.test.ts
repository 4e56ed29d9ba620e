import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { belongingsOf, newPhone, openFile } from '../../test/support/backups';
import { savedLibrary } from '../../test/support/savedLibrary';
import { openApp } from '../openApp';

// People keep backups for years. If this fails, write a migration: never edit the fixture.
const BACKUP = readFileSync(join(__dirname, '../../test/fixtures/backup-format-2.zip'));

test('a backup of format 2 gives back the library that it was made of, but for its videos', async () => {
  const original = await openApp(savedLibrary(2));
  const restored = await newPhone();
  for (const { analyses } of [original, restored]) analyses.holdRenewals();
  for (const video of original.library.renders.all()) await original.renders.remove(video);

  await openFile(restored, BACKUP);

  expect(await belongingsOf(restored)).toEqual(await belongingsOf(original));
});
