import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { openListening, sing } from '../support/liveVoice';
import { sine } from '../support/measureSound';
import { press } from '../support/press';
import { posesAfter } from '../support/stagePoses';

async function recordFor(ms) {
  const services = await openListening('Record a greeting');
  await press('Record');
  await sing(services, ms);
  return services;
}

test('a greeting becomes a show, and Back from its editor leads to the Library', async () => {
  await recordFor(2000);
  await press('Stop');

  await press('Make show');
  await screen.findByLabelText('Edit pumpkin 1');
  await press('Back');

  expect(await screen.findByLabelText('Open My greeting')).toBeOnTheScreen();
});

test('a silent recording says that nothing was heard', async () => {
  const { microphone } = await openListening('Record a greeting');
  await press('Record');
  await act(async () => microphone.hear(sine({ ms: 1000, level: 0.001 })));

  await press('Stop');

  expect(await screen.findByText(/Nothing was heard/)).toBeOnTheScreen();
});

test('a recording is heard in a voice as soon as it is chosen', async () => {
  const { audio } = await recordFor(1000);
  await press('Stop');

  await press('Monster', 'radio');

  await waitFor(() => expect([...audio.streams][0]?.queuedFrames).toBeGreaterThan(0));
});

test('on headphones, the mouth still moves as the greeting is played', async () => {
  const services = await recordFor(2000);
  await press('Stop');
  await act(async () => services.microphone.hear(sine({ ms: 500, level: 0.001 })));

  await press('Hear it');
  const [speaker] = await posesAfter(services, 750);

  expect(speaker.mouth.openness).toBeCloseTo(0.7, 1);
});

test('a second part has a pumpkin and a voice of its own', async () => {
  const services = await recordFor(1000);
  await press('Stop');

  await press('Add a part');
  await press('Witch', 'radio');
  await press('Record');
  await sing(services);
  await press('Stop');

  const labels = screen.getAllByLabelText(/^Part \d/).map((part) => part.props.accessibilityLabel);
  expect(labels).toEqual(['Part 1: pumpkin 1, Mine', 'Part 2: pumpkin 2, Witch']);
});

test('leaving asks before a greeting is discarded', async () => {
  await recordFor(1000);

  await press('Back');

  expect(screen.getByText('Discard your recording?')).toBeOnTheScreen();
});

test('with the microphone denied, the greeting offers the settings', async () => {
  const services = await launchApp();
  services.microphone.allowed = false;

  await press('Record a greeting');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
