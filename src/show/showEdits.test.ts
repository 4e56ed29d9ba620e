import { emptyDirection } from './direction';
import { appWithShow } from '../../test/support/appWithShow';

test('a duplicate adds no files', async () => {
  const { services, shows, show } = await appWithShow();
  const before = await services.files.list('');

  shows.duplicate(show);

  expect(await services.files.list('')).toEqual(before);
});

test('a duplicate is directed like its original', async () => {
  const { library, shows, show } = await appWithShow();
  const phraseEdits = [{ startMs: 1000, endMs: 3000, singers: [2], muted: false }];
  shows.direct({ ...emptyDirection(show.id), phraseEdits });

  const copy = shows.duplicate(show);

  expect(library.directions.get(copy.id).phraseEdits).toEqual(phraseEdits);
});
