import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { press } from '../support/press';
import { pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { stageScene } from '../support/stagePoses';

const SONG_MS = 40_000;
const PAUSE_MS = 10_000;

const facesLit = () => stageScene().layout.placements.length;

/** A playlist of a duet and then a trio. */
async function makePlaylist() {
  const services = createTestServices();
  const duet = await seedShow(services, { name: 'Duet', pumpkinCount: 2, durationMs: SONG_MS });
  await seedShow(services, { name: 'Trio', pumpkinCount: 3, durationMs: SONG_MS });
  await launchApp(services);
  await press('Playlist');
  await press('Add shows');
  await press('Duet', 'checkbox');
  await press('Trio', 'checkbox');
  await press('Add');
  return { services, duet };
}

async function runNightFor(services, ms) {
  await press('Start the night');
  await listenFor(services, ms);
}

test('the night moves on to the next show', async () => {
  const { services } = await makePlaylist();
  await runNightFor(services, 1000);
  expect(facesLit()).toBe(2);

  await listenFor(services, SONG_MS + PAUSE_MS);

  expect(facesLit()).toBe(3);
});

test('a show that is moved up plays first', async () => {
  const { services } = await makePlaylist();
  await press('Play Trio earlier');

  await runNightFor(services, 1000);

  expect(facesLit()).toBe(3);
});

test('the faces can go dark between songs', async () => {
  const { services } = await makePlaylist();
  await press('Go dark', 'radio');

  await runNightFor(services, SONG_MS + 1000);

  expect(facesLit()).toBe(0);
});

test('a missing song is skipped and named', async () => {
  const { services, duet } = await makePlaylist();
  await services.files.remove(duet.song.localPath);

  await runNightFor(services, 1000);
  await pressControl('Pause');

  expect(screen.getByText('Trio Skipped: Duet')).toBeOnTheScreen();
});

test('when the night is over the phone may sleep', async () => {
  const { services } = await makePlaylist();
  fireEvent(screen.getByRole('switch', { name: 'Loop' }), 'valueChange', false);
  await runNightFor(services, 1000);

  await pressControl('Next');
  await listenFor(services, SONG_MS);

  expect(services.system.awakeHolds).toBe(0);
});

test('a free night stops after a minute of song and shows Unlock', async () => {
  const { services } = await makePlaylist();

  await runNightFor(services, 60_000 + PAUSE_MS);

  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});
