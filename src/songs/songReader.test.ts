import { SongMissingError } from './songErrors';
import { appWithShow } from '../../test/support/appWithShow';
import { writeWhole } from '../lib/writeWhole';
import { trackPath } from '../storage/paths';

test('a song is decoded again after the cache is cleared', async () => {
  const { cache, songs, songId } = await appWithShow({ durationMs: 2000 });

  await cache.clear();

  expect((await songs.soundOf(songId)).durationMs).toBe(2000);
});

test('a song that is playing goes on when the cache is cleared', async () => {
  const { cache, songs, songId } = await appWithShow();
  const sound = await songs.soundOf(songId);
  const before = await sound.read(100, 50);

  await cache.clear();

  expect(await sound.read(100, 50)).toEqual(before);
});

test('two callers at once share one decode', async () => {
  const { cache, services, songs, songId } = await appWithShow();
  const decode = jest.spyOn(services.decoder, 'decodeToWav');
  await cache.clear();

  await Promise.all([songs.soundOf(songId), songs.soundOf(songId)]);

  expect(decode).toHaveBeenCalledTimes(1);
});

test('a song whose file is gone is reported missing', async () => {
  const { services, songs, song } = await appWithShow();

  await services.files.remove(song.localPath);

  await expect(songs.soundOf(song.id)).rejects.toThrow(SongMissingError);
});

test('a damaged mouth track marks its song for a new analysis', async () => {
  const { library, services, songs, songId } = await appWithShow();
  await writeWhole(services.files, trackPath(songId), (file) => file.append(new Uint8Array(5)));

  await Promise.allSettled([songs.analysisOf(songId)]);

  expect(library.songs.get(songId).analysisState).toBe('failed');
});
