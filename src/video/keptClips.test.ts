import { clipPath, countClips, keepClipsOf } from './keptClips';
import { tempFolder } from '../../test/support/tempFolder';
import { createNodeFiles } from '../../tools/node/files';
import { writeWhole } from '../lib/writeWhole';

async function clipsKeptFor(recipe) {
  const files = createNodeFiles(tempFolder());
  await keepClipsOf(files, 'clips', { show: { pumpkinCount: 1, energy: 'calm' } });
  await writeWhole(files, clipPath('clips', 0), async () => {});
  await keepClipsOf(files, 'clips', recipe);
  return countClips(files, 'clips');
}

test('clips are kept for the same show, whatever the order of its fields', async () => {
  expect(await clipsKeptFor({ show: { energy: 'calm', pumpkinCount: 1 } })).toBe(1);
});

test('clips are thrown away once their show has changed', async () => {
  expect(await clipsKeptFor({ show: { pumpkinCount: 2, energy: 'calm' } })).toBe(0);
});
