import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { workPath } from '../../src/storage/paths';
import { launchApp } from '../support/launchApp';
import { openListening } from '../support/liveVoice';
import { press, tapAgain } from '../support/press';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { writeTone } from '../support/writeTone';

async function chooseFromMenu(option) {
  const services = createTestServices();
  await seedShow(services, { durationMs: 500 });
  await launchApp(services);
  await press('Options for Test Show');
  await press(option);
}

describe('the second half of a double tap', () => {
  test('does not confirm the question that the first has asked', async () => {
    await chooseFromMenu('Delete');

    await tapAgain(screen.getByRole('button', { name: 'Delete' }));

    expect(screen.getByText('Delete “Test Show”?')).toBeOnTheScreen();
  });

  test('does not dismiss a dialog by landing beside it', async () => {
    await chooseFromMenu('Delete');

    await tapAgain(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

    expect(screen.getByText('Delete “Test Show”?')).toBeOnTheScreen();
  });

  test('does not open the card under a menu', async () => {
    await chooseFromMenu('Duplicate');

    await tapAgain(screen.getByRole('button', { name: 'Open Test Show' }));

    expect(screen.getByRole('button', { name: 'New Show' })).toBeOnTheScreen();
  });

  test('does not pause the take that the first has begun', async () => {
    await openListening('Karaoke');
    await press('Sing');

    await tapAgain(screen.getByRole('button', { name: 'Pause' }));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

test("mounting the app a second time leaves a running job's files", async () => {
  const services = createTestServices();
  render(<App services={services} />);
  await screen.findByLabelText('New Show');
  await writeTone(services.files, workPath('soundtrack.wav'), 100);
  screen.unmount();

  render(<App services={services} />);
  await screen.findByLabelText('New Show');

  expect(await services.files.list('')).toEqual([workPath('soundtrack.wav')]);
});
