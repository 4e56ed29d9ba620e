import { openLibrary } from './library';
import { trackPath } from './paths';
import { seedShow } from '../../test/support/seedShow';
import { createTestServices } from '../../test/support/services';

/** The song's phrases run from 1 to 3 s, 4 to 6 s and 7 to 9 s. */
async function spansOfEditsAt(startsMs, { trackIsLost = false } = {}) {
  const services = createTestServices();
  const { showId, songId } = await seedShow(services);
  if (trackIsLost) await services.files.remove(trackPath(songId));
  const phraseEdits = startsMs.map((startMs) => ({ startMs, singers: [2], muted: false }));
  const record = JSON.stringify({ id: showId, lyrics: null, phraseEdits });
  const [tables] = JSON.parse(services.database.text);
  services.database.text = JSON.stringify([
    { ...tables, directions: { [showId]: { record } } },
    { format: 1 },
  ]);

  const { directions } = await openLibrary(services);
  return directions.get(showId).phraseEdits.map(({ startMs, endMs }) => [startMs, endMs]);
}

test('an edit of format 1 reaches to the end of its phrase', async () => {
  expect(await spansOfEditsAt([1000, 7000])).toEqual([
    [1000, 3000],
    [7000, 9000],
  ]);
});

test('a split of format 1 becomes two spans that meet', async () => {
  expect(await spansOfEditsAt([4000, 5000])).toEqual([
    [4000, 5000],
    [5000, 6000],
  ]);
});

test('an edit of format 1 is kept though its mouth track is lost', async () => {
  expect(await spansOfEditsAt([1000], { trackIsLost: true })).toEqual([[1000, 4000]]);
});
