import { appWithShow } from '../../test/support/appWithShow';

test('removing a show that is listed twice leaves the other', async () => {
  const { library, playlist, showId } = await appWithShow();
  playlist.add([showId, showId]);

  playlist.remove(0);

  expect(library.playlist.get().showIds).toEqual([showId]);
});

test('a deleted show takes up no place in a move', async () => {
  const { library, playlist, shows, show } = await appWithShow();
  const copy = shows.duplicate(show);
  playlist.add(['deleted', show.id, copy.id]);

  playlist.move(0, 1);

  expect(library.playlist.get().showIds).toEqual([copy.id, show.id]);
});
