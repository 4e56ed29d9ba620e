import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];

afterAll(() => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** A folder that is removed after the test file has run. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'pumpkin-test-'));
  folders.push(folder);
  return folder;
}
