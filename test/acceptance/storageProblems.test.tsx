import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { launchApp } from '../support/launchApp';
import { press } from '../support/press';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';

async function phoneWithShow() {
  const services = createTestServices();
  await seedShow(services, { durationMs: 500 });
  return services;
}

async function launchUnreadable() {
  const services = await phoneWithShow();
  const soundText = services.database.text;
  services.database.text = 'nonsense';
  render(<App services={services} />);
  await screen.findByText("Couldn't open your shows");
  return { database: services.database, soundText };
}

async function duplicateOnFullDisk() {
  const { database } = await launchApp(await phoneWithShow());
  database.beforeSave = () => Promise.reject(new Error('database or disk is full'));
  await press('Options for Test Show');
  await press('Duplicate');
  return database;
}

test('a library that failed to load can be tried again', async () => {
  const { database, soundText } = await launchUnreadable();

  database.text = soundText;
  await press('Try again');

  expect(await screen.findByText('Test Show')).toBeOnTheScreen();
});

test('starting a new library keeps the unreadable one', async () => {
  const { database } = await launchUnreadable();

  await press('Start a new library');
  await press('Start new');
  await screen.findByText('Make your first singing pumpkin show');

  expect(database.textsSetAside).toEqual(['nonsense']);
});

test('a show that cannot be read is reported in the Library', async () => {
  const services = await phoneWithShow();
  services.database.text = services.database.text.replace('pumpkinCount', 'turnipCount');

  await launchApp(services);

  expect(screen.getByText(/1 saved item couldn't be read/)).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  await duplicateOnFullDisk();

  expect(await screen.findByText(/changes aren't saved/)).toBeOnTheScreen();
});

test('a failed save is tried again unasked', async () => {
  const database = await duplicateOnFullDisk();
  await screen.findByText(/changes aren't saved/);

  database.beforeSave = () => {};

  await waitFor(() => expect(database.text).toContain('Test Show copy'));
});
