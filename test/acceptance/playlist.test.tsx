import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { listenFor } from '../support/listenFor';
import { press } from '../support/press';
import { pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { stageScene } from '../support/stagePoses';

const SONG_MS = 40_000;
const PAUSE_MS = 10_000;

const facesLit = () => stageScene().layout.placements.length;

async function chooseOption(choose) {
  await press(/^Options/);
  await choose();
  await press('Back');
}

const switchOption = (name, on) =>
  chooseOption(() =>
    act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', on)),
  );

/** A playlist of a duet and then a trio. */
async function makePlaylist() {
  const services = createTestServices();
  const duet = await seedShow(services, { name: 'Duet', pumpkinCount: 2, durationMs: SONG_MS });
  await seedShow(services, { name: 'Trio', pumpkinCount: 3, durationMs: SONG_MS });
  render(<App services={services} />);
  await press('Playlist');
  await press('Add shows');
  await press('Duet', 'checkbox');
  await press('Trio', 'checkbox');
  await press('Add');
  await chooseOption(() => press('Rest', 'radio'));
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
  fireEvent(screen.getByLabelText('Place of Trio'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await runNightFor(services, 1000);

  expect(facesLit()).toBe(3);
});

test('a show that is added again counts twice in the total', async () => {
  await makePlaylist();

  await press('Add shows');
  await press('Duet (again)', 'checkbox');
  await press('Add');

  expect(screen.getByText('2:30 in all')).toBeOnTheScreen();
});

test('Add all adds the shows that are missing', async () => {
  await makePlaylist();
  await press('Remove Duet');

  await press('Add shows');
  await press('Add all');

  expect(screen.getByLabelText('Place of Duet')).toHaveAccessibilityValue({ text: '2' });
});

test('a show that is given a later start is that much shorter', async () => {
  await makePlaylist();

  await press('Duet, 0:40');
  await press('Increase Start');
  await press('Done');

  expect(screen.getByText('0:39 of 0:40')).toBeOnTheScreen();
});

test('the night carries on through Align', async () => {
  const { services } = await makePlaylist();
  await runNightFor(services, 1000);

  await pressControl('Align');
  await press('Cancel aligning');
  await listenFor(services, SONG_MS + PAUSE_MS);

  expect(facesLit()).toBe(3);
});

test('the night carries on when Android mounts the app again', async () => {
  const { services } = await makePlaylist();
  await runNightFor(services, 1000);

  screen.unmount();
  render(<App services={services} />);
  await screen.findByLabelText('Pause');
  await listenFor(services, SONG_MS + PAUSE_MS);

  expect(facesLit()).toBe(3);
});

test('Exit ends the night', async () => {
  const { services } = await makePlaylist();
  await runNightFor(services, 1000);

  await pressControl('Exit');

  expect(services.audio.streams.size).toBe(0);
});

test('a tap wakes pumpkins that wait for visitors', async () => {
  const { services } = await makePlaylist();
  await switchOption('Wait for visitors', true);
  await runNightFor(services, 1000);

  await press('Show controls');
  await listenFor(services, 1000);
  await press('Show controls');

  expect(screen.getByText(/^Duet/)).toBeOnTheScreen();
});

test('the faces can go dark between songs', async () => {
  const { services } = await makePlaylist();
  await chooseOption(() => press('Go dark', 'radio'));

  await runNightFor(services, SONG_MS + 3000);

  expect(facesLit()).toBe(0);
});

test('a missing song is skipped and named', async () => {
  const { services, duet } = await makePlaylist();
  await services.files.remove(duet.song.localPath);

  await runNightFor(services, 1000);
  await pressControl('Pause');

  expect(screen.getByText('Trio Skipped: Duet')).toBeOnTheScreen();
});

test('Start asks first when the stop time has just gone by', async () => {
  await makePlaylist();
  await switchOption('Stop time', true);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 9, 31, 22, 30).getTime());

  await press('Start the night');
  clock.mockRestore();

  expect(screen.getByRole('button', { name: 'Sing one song' })).toBeOnTheScreen();
});

test('when the night is over the phone may sleep', async () => {
  const { services } = await makePlaylist();
  await switchOption('Loop', false);
  await runNightFor(services, 1000);

  await pressControl('Next');
  await listenFor(services, SONG_MS + PAUSE_MS);

  expect(services.system.awakeHolds).toBe(0);
});

test('a free night stops after a minute of song and offers Unlock', async () => {
  const { services } = await makePlaylist();

  await runNightFor(services, 60_000 + PAUSE_MS);

  expect(screen.getByText(/That was the free minute/)).toBeOnTheScreen();
});
