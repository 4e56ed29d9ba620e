import { pickTone } from '../../test/support/pickTone';
import { createTestServices } from '../../test/support/services';
import { TEST_SONG } from '../../test/support/testSong';
import { openApp } from '../openApp';
import { writeWav } from '../sound/wav';

async function appWithImport() {
  const app = await openApp(createTestServices());
  return { ...app, ...(await app.songs.importFile(await pickTone(app.services))) };
}

test('an analyzed song has a mouth track of its own length', async () => {
  const { songs, songId } = await appWithImport();

  await songs.analyze(songId);

  expect((await songs.analysisOf(songId)).durationMs).toBe(500);
});

test('a stopped analysis leaves only the song file', async () => {
  const { library, services, songs, songId } = await appWithImport();

  await songs.analyze(songId, () => songs.stopAnalysis(songId));

  expect(await services.files.list('songs')).toEqual([library.songs.get(songId).localPath]);
});

test('an analysis that fills the disk says so', async () => {
  const { services, songs, songId } = await appWithImport();
  services.files.create = () => Promise.reject(new Error('ENOSPC'));
  services.files.freeBytes = async () => 0;

  await expect(songs.analyze(songId)).rejects.toMatchObject({ reason: 'noSpace' });
});

test("a recording's mouths follow its voice and not its sound", async () => {
  const { services, songs } = await openApp(createTestServices());
  const silence = new Int16Array(TEST_SONG.durationMs * 8);
  const { songId } = await songs.importRecording({
    title: 'Karaoke',
    writeSound: (path) =>
      writeWav(services.files, path, { sampleRate: 8000, channels: 1 }, (add) => add(silence)),
    writeVoice: (path) => services.decoder.decodeToWav(TEST_SONG.path, path),
  });

  await songs.analyze(songId);

  expect((await songs.analysisOf(songId)).phrases).not.toEqual([]);
});
