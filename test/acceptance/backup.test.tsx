import { screen, waitFor } from '@testing-library/react-native';

import { setLibraryAside } from '../../src/storage/setLibraryAside';
import { exportFrom, wellUsedPhone } from '../support/backups';
import { launchApp } from '../support/launchApp';
import { press } from '../support/press';

const sharedName = ({ sharing }) => sharing.shareFile.mock.lastCall?.[0].split('/').pop();

async function openSettingsWithOldLibrary() {
  const { services } = await wellUsedPhone();
  await setLibraryAside(services);
  await launchApp(services);
  await press('Settings');
  return services;
}

test('Back up hands one dated file to the share sheet', async () => {
  const services = await launchApp((await wellUsedPhone()).services);

  await press('Settings');
  await press('Back up, 2 shows');

  await waitFor(() =>
    expect(sharedName(services)).toMatch(/^Singing Pumpkins backup \d{4}-\d\d-\d\d\.zip$/),
  );
});

test('Send shares a show after the rights reminder', async () => {
  const services = await launchApp((await wellUsedPhone()).services);

  await press('Options for Other');
  await press('Send');
  await screen.findByText(/music that you hold the rights to/);
  await press('Continue');

  await waitFor(() => expect(sharedName(services)).toBe('Other.zip'));
});

test('a backup opened from Settings fills the Library', async () => {
  const backup = await exportFrom(await wellUsedPhone());
  const { picker } = await launchApp();
  picker.willPick('Backup.zip', backup);

  await press('Settings');
  await press('Open a backup');
  await press('OK');

  expect(await screen.findByText('Boo 🎃')).toBeOnTheScreen();
});

test('a card stops asking for its song once a backup has put it back', async () => {
  const phone = await wellUsedPhone();
  phone.services.picker.willPick('Backup.zip', await exportFrom(phone));
  await phone.services.files.remove(phone.song.localPath);
  await launchApp(phone.services);
  await screen.findByText('Song file missing');

  await press('New Show');
  await press('OK');

  await waitFor(() => expect(screen.queryAllByText('Song file missing').length).toBe(0));
});

test('an old library is brought back from Settings', async () => {
  await openSettingsWithOldLibrary();

  await press('Bring it back');

  expect(await screen.findByText('2 shows were brought back.')).toBeOnTheScreen();
});

test('an old library is deleted after a question', async () => {
  const { files } = await openSettingsWithOldLibrary();

  await press(/^Delete it, \d+ KB/);
  await press('Delete');

  await waitFor(() => expect(screen.queryAllByText('Your old library').length).toBe(0));
  expect(await files.list('')).toEqual([]);
});
