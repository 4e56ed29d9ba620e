import { loadLyricsFile } from './lyricsFile';

test('a file over 1 MB is refused without being read', async () => {
  const files = { read: jest.fn() };

  await expect(loadLyricsFile(files, { path: 'big', sizeBytes: 1_100_000 })).rejects.toThrow(
    'over 1 MB',
  );
  expect(files.read).not.toHaveBeenCalled();
});
