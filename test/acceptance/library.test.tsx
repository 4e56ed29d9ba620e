import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openLibrary } from '../../src/storage/library';
import { launchApp } from '../support/launchApp';
import { porchAt } from '../support/porch';
import { press } from '../support/press';
import { seedShow } from '../support/seedShow';
import { seedVideo } from '../support/seedVideo';
import { createTestServices } from '../support/services';

async function launchWithShow(options) {
  const services = createTestServices();
  const { showId } = await seedShow(services, options);
  await seedVideo(await openLibrary(services), services.files, showId);
  return launchApp(services);
}

async function choose(option) {
  await press('Options for Test Show');
  await press(option);
}

test('a fresh install invites the user to make their first show', async () => {
  await launchApp();

  expect(screen.getByText('Make your first singing pumpkin show')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Show' })).toBeOnTheScreen();
});

test('a card gives the name, song, length and number of pumpkins', async () => {
  await launchWithShow({ name: 'Porch', title: 'Boo', durationMs: 65_000, pumpkinCount: 4 });

  expect(screen.getByRole('button', { name: 'Open Porch' })).toHaveTextContent(
    'PorchBoo1:05 · 4 pumpkins',
  );
});

test("a card doesn't repeat a song's title that is the show's name", async () => {
  await launchWithShow({ name: 'Boo', title: 'Boo' });

  expect(screen.getByRole('button', { name: 'Open Boo' })).toHaveTextContent('Boo0:10 · 1 pumpkin');
});

test('a card shows the faces in their places on the porch', async () => {
  await launchWithShow({
    porch: porchAt([
      { x: 1500, y: 300 },
      { x: 400, y: 800 },
    ]),
  });

  const [first, second] = screen.getAllByTestId('posterFace').map(({ props }) => props.style);

  expect(first.left).toBeGreaterThan(second.left);
  expect(first.top).toBeLessThan(second.top);
});

test('a search leaves only the shows that match', async () => {
  const services = createTestServices();
  for (const name of ['Bats', 'Cats', 'Ghosts', 'Owls', 'Witches']) {
    await seedShow(services, { name, durationMs: 1000 });
  }
  await launchApp(services);

  await press('Search');
  fireEvent.changeText(screen.getByLabelText('Name, song or artist'), 'gho');

  expect(screen.getByRole('button', { name: /^Open / })).toHaveTextContent(/^Ghosts/);
});

test('the demo song and greetings are still offered once there are shows', async () => {
  await launchWithShow();

  expect(screen.getByRole('button', { name: 'Try the demo song' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record a greeting' })).toBeOnTheScreen();
});

test('a renamed show has its new name on its card', async () => {
  await launchWithShow();

  await choose('Rename');
  fireEvent.changeText(screen.getByLabelText('Show name'), '  Front Porch ');
  await press('Save');

  expect(screen.getByText('Front Porch')).toBeOnTheScreen();
});

describe('an edit in the Show Editor', () => {
  beforeEach(async () => {
    await launchWithShow();
    await press('Open Test Show');
    await press('Increase Pumpkins');
  });

  test('does not render the Library behind it', () => {
    expect(screen.getByText('0:10 · 1 pumpkin', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("is on the show's card after going back", async () => {
    await press('Back');

    expect(screen.getByText('0:10 · 2 pumpkins')).toBeOnTheScreen();
  });
});

test('a blank name cannot be saved', async () => {
  await launchWithShow();

  await choose('Rename');
  fireEvent.changeText(screen.getByLabelText('Show name'), '  ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a show can be duplicated without swiping', async () => {
  await launchWithShow();

  await choose('Duplicate');

  expect(await screen.findByText('Test Show copy')).toBeOnTheScreen();
});

test('Delete behind a swiped card asks first', async () => {
  await launchWithShow();

  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));

  expect(await screen.findByText('Delete “Test Show”?')).toBeOnTheScreen();
});

test('deleting a show removes its stems and videos from storage', async () => {
  const { files } = await launchWithShow();

  await choose('Delete');
  await press('Delete');

  await waitFor(async () => expect(await files.list('')).toEqual([]));
});
