import { act, screen } from '@testing-library/react-native';

import { openLibrary } from '../../src/storage/library';
import { launchApp } from '../support/launchApp';
import { press } from '../support/press';
import { seedShow } from '../support/seedShow';
import { seedVideo } from '../support/seedVideo';
import { createTestServices } from '../support/services';

/** From the Library, and with its song missing. */
async function openEarlierVideo() {
  const services = createTestServices();
  const { showId, song } = await seedShow(services);
  const { path } = await seedVideo(await openLibrary(services), services.files, showId);
  await services.files.remove(song.localPath);
  await launchApp(services);
  await press('Videos (1)');
  await press(/^Porch · 720p/);
  return { ...services, path };
}

test('an earlier video can be saved to Photos', async () => {
  const { sharing, path } = await openEarlierVideo();

  await press('Save to Photos');
  await press('Continue');

  expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
  expect(sharing.saveVideoToPhotos).toHaveBeenCalledWith(path);
});

test('denied Photos access leads to the system settings', async () => {
  const { sharing, system } = await openEarlierVideo();
  sharing.saveVideoToPhotos.mockResolvedValue('denied');

  await press('Save to Photos');
  await press('Continue');
  await press('Open settings');

  expect(system.openSettings).toHaveBeenCalled();
});

test('the rights reminder comes before the first share', async () => {
  const { sharing } = await openEarlierVideo();

  await press('Share');

  expect(screen.getByText(/music that you hold the rights to/)).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('the rights reminder comes before the first Save to Photos too', async () => {
  const { sharing } = await openEarlierVideo();

  await press('Save to Photos');

  expect(screen.getByText(/music that you hold the rights to/)).toBeOnTheScreen();
  expect(sharing.saveVideoToPhotos).not.toHaveBeenCalled();
});

test('the second share goes straight to the share sheet', async () => {
  const { sharing, path } = await openEarlierVideo();
  await press('Share');
  await press('Continue');

  await press('Share');

  expect(sharing.shareFile).toHaveBeenNthCalledWith(2, path, 'video/mp4');
});

test('deleting a video removes its file', async () => {
  const { files, path } = await openEarlierVideo();

  await press('Delete video');
  await press('Delete');

  await screen.findByText('Video deleted');
  expect(await act(() => files.sizeOf(path))).toBeNull();
});
