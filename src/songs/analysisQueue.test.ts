import { pickTone } from '../../test/support/pickTone';
import { createTestServices } from '../../test/support/services';
import { TEST_SONG } from '../../test/support/testSong';
import { openApp } from '../openApp';
import { writeWav } from '../sound/wav';

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

async function appWithImport() {
  const app = await openApp(createTestServices());
  return { ...app, ...(await app.songs.importFile(await pickTone(app.services))) };
}

test('an analyzed song has a mouth track of its own length', async () => {
  const { analyses, songs, songId } = await appWithImport();

  await analyses.analyze(songId);

  expect((await songs.analysisOf(songId)).durationMs).toBe(500);
});

test('a stopped analysis leaves only the song file', async () => {
  const { analyses, library, services, songId } = await appWithImport();

  analyses.subscribe(() => analyses.statusOf(songId).progress?.fraction && analyses.stop(songId));
  await analyses.analyze(songId);

  expect(await services.files.list('songs')).toEqual([library.songs.get(songId).localPath]);
});

test('an analysis that fills the disk says so', async () => {
  const { analyses, services, songId } = await appWithImport();
  services.files.create = () => Promise.reject(new Error('ENOSPC'));
  services.files.freeBytes = async () => 0;

  expect((await analyses.analyze(songId)).message).toMatch(/enough free space/);
});

test("a recording's mouths follow its voice and not its sound", async () => {
  const { analyses, services, songs } = await openApp(createTestServices());
  const silence = new Int16Array(TEST_SONG.durationMs * 8);
  const { songId } = await songs.importRecording({
    title: 'Karaoke',
    writeSound: (path) =>
      writeWav(services.files, path, { sampleRate: 8000, channels: 1 }, (add) => add(silence)),
    writeVoice: (path) => services.decoder.decodeToWav(TEST_SONG.path, path),
  });

  await analyses.analyze(songId);

  expect((await songs.analysisOf(songId)).phrases).not.toEqual([]);
});

test('a second song waits for the first', async () => {
  const { analyses, services, songs, songId } = await appWithImport();
  const second = await songs.importFile(await pickTone(services));
  const pairs = new Set();
  analyses.subscribe(() =>
    pairs.add([songId, second.songId].map((id) => analyses.statusOf(id)?.state).join()),
  );

  await Promise.all([analyses.analyze(songId), analyses.analyze(second.songId)]);

  expect([...pairs].slice(2)).toEqual([
    'running,waiting',
    'ready,waiting',
    'ready,running',
    'ready,ready',
  ]);
});

test('a song that is asked for twice is analyzed once', async () => {
  const { analyses, songId } = await appWithImport();

  const [first, second] = await Promise.all([analyses.analyze(songId), analyses.analyze(songId)]);

  expect(second).toBe(first);
});

test('a song that is stopped and asked for again at once is analyzed', async () => {
  const { analyses, songId } = await appWithImport();
  analyses.analyze(songId);
  analyses.stop(songId);

  expect(await analyses.analyze(songId)).toEqual({ state: 'ready' });
});

test("stopping a song that waits doesn't wait for the one ahead of it", async () => {
  const { analyses, services, songs, songId } = await appWithImport();
  const second = await songs.importFile(await pickTone(services));
  const outcomes = [analyses.analyze(songId), analyses.analyze(second.songId)];

  await analyses.stop(second.songId);

  expect(analyses.statusOf(songId).state).not.toBe('ready');
  await Promise.all(outcomes);
});
