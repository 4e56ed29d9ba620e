import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { openShow } from '../support/openShow';
import { press } from '../support/press';
import { hasWatermark, probeVideo } from '../support/probeVideo';
import { holdNextClip, SMALL_FACE } from '../support/rendering';

/** With no lines to fit, the range starts as the first 45 seconds. */
const UNSUNG = { durationMs: 70_000, phrases: [] };

/** The song is three frames long, unless a test needs more. */
async function openRender(options) {
  const { services } = await openShow({ durationMs: 100, porch: SMALL_FACE, ...options });
  await press('Render');
  await press('Projector', 'radio');
  return services;
}

/** The file that the preview plays, once the video is ready. */
async function previewedFile(timeout = 30_000) {
  await screen.findByText('Your video is ready', {}, { timeout, interval: 500 });
  fireEvent(screen.getByTestId('video-frame'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 180 } },
  });
  return screen.getByTestId('video-player').props.file;
}

async function startHeldVideo() {
  const services = await openRender();
  const held = holdNextClip(services);
  await press('Make video');
  await screen.findByText('66%');
  return { services, encoder: await held };
}

async function stepRange(label, times) {
  await press(/^More,/);
  for (let count = 0; count < times; count++) fireEvent.press(screen.getByLabelText(label));
}

test('the range starts just before the first singing', async () => {
  await openRender({ durationMs: 30_000, phrases: [{ startMs: 12_500, endMs: 15_000 }] });

  expect(screen.getByLabelText('Start handle')).toHaveAccessibilityValue({ text: '0:11' });
});

test('a range that ends with the song plays again from its own start', async () => {
  const services = await openRender({
    durationMs: 9000,
    phrases: [{ startMs: 7500, endMs: 8500 }],
  });
  await press('Play');
  await listenFor(services, 4000);

  await press('Play');

  expect(
    await screen.findByRole('adjustable', { name: 'Timeline', value: { text: '0:06' } }),
  ).toBeOnTheScreen();
});

test('a title is remembered with its show', async () => {
  await openShow();
  await press('Render');
  await press(/^More,/);
  await press('Title, None');
  fireEvent.changeText(await screen.findByLabelText('Your words'), 'Boo, Grandma!');
  await press('Done');
  await press('Back');

  await press('Render');
  await press(/^More,/);

  expect(await screen.findByLabelText('Title, Boo, Grandma!')).toBeOnTheScreen();
});

test('the preview stops at the end of the range', async () => {
  const services = await openRender({ durationMs: 10_000 });
  await stepRange('Decrease End', 8);

  await press('Play');
  await listenFor(services, 3000);

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the free version refuses a 60-second video', async () => {
  await openRender(UNSUNG);
  await stepRange('Increase End', 15);
  expect(screen.getByText('1:00 long')).toBeOnTheScreen();

  await press('Make video');

  expect(await screen.findByText(/Free videos can be up to 45 seconds/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Videos (1)')).toBeNull();
});

test('a free 40-second video is 720p with a watermark', async () => {
  await openRender(UNSUNG);
  await stepRange('Decrease End', 5);

  await press('Make video');

  const file = await previewedFile(360_000);
  expect(probeVideo(file).picture).toMatchObject({ width: 1280, height: 720, nb_frames: '1200' });
  expect(hasWatermark(file)).toBe(true);
}, 400_000);

test('after buying, a 1080p video has no watermark', async () => {
  await openRender();
  await press('1080p', 'radio');
  await press('Buy');
  await press('Done');

  await press('Make video');

  const file = await previewedFile();
  expect(probeVideo(file).picture).toMatchObject({ width: 1920, height: 1080 });
  expect(hasWatermark(file)).toBe(false);
});

test('unlocking from the prompt about length also brings 1080p', async () => {
  await openRender(UNSUNG);
  await stepRange('Increase End', 1);
  await press('Make video');

  await press('Unlock');
  await press('Buy');
  await press('Done');

  expect(await screen.findByRole('radio', { name: '1080p' })).toBeChecked();
});

test('a video that finishes behind another screen says so', async () => {
  const { encoder } = await startHeldVideo();
  await press('Back');

  encoder.release();

  expect(await screen.findByText(/Your video of Test Show is ready/)).toBeOnTheScreen();
});

test('the night says how long and how large it is before it is made', async () => {
  await openShow({ durationMs: 50_000 });
  await press('Back');
  await press('Playlist');
  await press('Add shows');
  await press('Test Show', 'checkbox');
  await press('Add');

  await press('Save the night as one video');

  expect(await screen.findByText(/^One song, about 3\d MB$/)).toBeOnTheScreen();
  expect(screen.getByText(/^1:\d\d long$/)).toBeOnTheScreen();
});

test('deleting a show that has a video removes its stems and the video from storage', async () => {
  const { files } = await openRender();
  await press('Make video');
  await previewedFile();
  await press('Back');
  await press('Back');
  await press('Back');

  await press('Options for Test Show');
  await press('Delete');
  await press('Delete');

  await waitFor(async () => expect(await files.list('')).toEqual([]));
});

test('Cancel says so and goes back, even while the encoder is busy', async () => {
  await startHeldVideo();

  await press('Cancel');

  expect(await screen.findByText('Video canceled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make video' })).toBeEnabled();
});

test('a disk that fills up is named as the cause', async () => {
  const { services, encoder } = await startHeldVideo();

  services.files.freeBytes = async () => 0;
  encoder.fail(new Error('No space left on device'));

  expect(await screen.findByText(/This phone ran out of space/)).toBeOnTheScreen();
});

test('a video cut off by a kill can be retried at the next launch', async () => {
  const { services } = await startHeldVideo();
  screen.unmount();
  await launchApp(services);
  await press('Open Test Show');
  await press('Render');
  await press('Videos (1)');
  await press(/Didn't finish/);

  await press('Retry');

  expect(probeVideo(await previewedFile()).picture.nb_frames).toBe('3');
});
