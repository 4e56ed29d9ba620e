import { act, fireEvent, screen } from '@testing-library/react-native';

import { trackPath } from '../../src/storage/paths';
import { launchApp } from '../support/launchApp';
import { openShow } from '../support/openShow';
import { press } from '../support/press';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { stagePoses } from '../support/stagePoses';

test('an edit is still there at the next launch, without being saved by hand', async () => {
  const { services, show } = await openShow({ pumpkinCount: 1 });
  await press('Increase Pumpkins');
  screen.unmount();

  await launchApp(services);
  await press(`Open ${show.name}`);

  expect(await screen.findByLabelText('Pumpkins: 2')).toBeOnTheScreen();
});

test('a show can be renamed without leaving its editor', async () => {
  await openShow();

  await press(/^More,/);
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Show name'), 'Front Porch');
  await press('Save');

  expect(screen.getByText('Front Porch')).toBeOnTheScreen();
});

test('Energy waits under More', async () => {
  await openShow();
  await screen.findByText('Who sings');
  expect(screen.queryByText('Energy')).toBeNull();

  await press(/^More,/);

  expect(screen.getByText('Energy')).toBeOnTheScreen();
});

describe('opening a show', () => {
  let files;
  let songId;
  beforeEach(async () => {
    const services = createTestServices();
    ({ songId } = await seedShow(services, { pumpkinCount: 3 }));
    ({ files } = await launchApp(services));
  });

  test("doesn't wait for its analysis to show its pumpkins", async () => {
    files.read = () => new Promise(() => {});

    await press('Open Test Show');

    expect(stagePoses()).toHaveLength(3);
  });

  test("says so if its analysis can't be read", async () => {
    await act(() => files.remove(trackPath(songId)));

    await press('Open Test Show');

    expect(await screen.findByText("Couldn't open this show")).toBeOnTheScreen();
  });
});

test('Play does not render the settings again', async () => {
  await openShow();
  const { props } = await screen.findByText('Who sings');

  await press('Play');

  expect(screen.getByText('Who sings').props).toBe(props);
});

test('a seventh pumpkin cannot be added', async () => {
  await openShow({ pumpkinCount: 6 });

  expect(await screen.findByRole('button', { name: 'Increase Pumpkins' })).toBeDisabled();
});

test('a song with no singing says so', async () => {
  await openShow({ phrases: [] });

  expect(await screen.findByText(/No singing found/)).toBeOnTheScreen();
});

test('a help button explains its control', async () => {
  await openShow();

  await press('Help: Who sings');

  expect(screen.getByText(/Turns: pumpkins hand over/)).toBeOnTheScreen();
});
