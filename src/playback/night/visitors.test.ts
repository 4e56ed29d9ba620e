import { execFileSync } from 'node:child_process';
import { setImmediate as settle } from 'node:timers/promises';

import { appWithShow } from '../../../test/support/appWithShow';
import { until } from '../../../test/support/until';
import { assetPath } from '../../../tools/node/assets';
import { chance } from '../../lib/curves';
import { MICROPHONE_BUFFER_SAMPLES as BUFFER, MICROPHONE_RATE } from '../../services/microphone';

const noise = (level) =>
  Float32Array.from({ length: MICROPHONE_RATE }, (_, at) => level * (2 * chance(1, at) - 1));

/** The first words of the bundled jokes. */
function speech() {
  const output = ['-t', '2', '-ar', String(MICROPHONE_RATE), '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', assetPath('jokes'), ...output]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

let app, night;

/** Buffer by buffer, so that the model keeps up. */
async function hear(sound) {
  for (const samples of [noise(0.001), sound]) {
    for (let at = 0; at < samples.length; at += BUFFER) {
      app.services.microphone.hear(samples.subarray(at, at + BUFFER));
      await settle();
    }
  }
  await app.services.audio.advance(500);
}

beforeEach(async () => {
  app = await appWithShow({ durationMs: 3000 });
  app.playlist.add([app.showId]);
  app.playlist.changeOptions({ waitForVisitors: true });
  app.performance.startNight();
  night = app.performance.night();
});
afterEach(() => night.exit());

const callOut = () =>
  until(async () => {
    await hear(speech());
    expect(night.state().phase).toBe('performing');
  });

test('a voice wakes the pumpkins, and a roar of noise does not', async () => {
  await callOut();
  await app.services.audio.advance(6500);

  await hear(noise(0.3));

  expect(night.state().phase).toBe('asleep');
});

test('their own voice, 2.5 s late from a slow speaker, does not wake them', async () => {
  await callOut();
  await app.services.audio.advance(3000 + 2500);

  await hear(speech());

  expect(night.state().phase).toBe('asleep');
});
