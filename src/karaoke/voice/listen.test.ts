import { CHECK_MS, listen } from './listen';
import { createFakeMicrophone } from '../../../test/support/fakeMicrophone';
import { createFakeSystem } from '../../../test/support/fakeSystem';

let microphone, system, onSamples, onStatus, stop;

beforeEach(() => {
  jest.useFakeTimers();
  microphone = createFakeMicrophone();
  system = createFakeSystem();
  onSamples = jest.fn();
  onStatus = jest.fn();
});
afterEach(() => stop());

/** Lets time pass, with sound going into the microphone. */
async function wait(checks = 1) {
  for (let check = 0; check < checks; check++) {
    await jest.advanceTimersByTimeAsync(CHECK_MS);
    microphone.hear(new Float32Array(256));
  }
}

async function start() {
  stop = listen({ microphone, system }, { onSamples, onStatus });
  await wait();
}

test('a working microphone is opened once and left alone', async () => {
  await start();

  await wait(10);

  expect(onStatus.mock.calls).toEqual([['listening']]);
});

test('a denied microphone starts working once it is allowed', async () => {
  microphone.allowed = false;
  await start();
  expect(onStatus).toHaveBeenLastCalledWith('denied');

  microphone.allowed = true;
  await wait();

  expect(onStatus).toHaveBeenLastCalledWith('listening');
});

test('the microphone comes back after a call', async () => {
  await start();
  microphone.busy = true;
  microphone.goDead();
  await wait(4);
  expect(onStatus).toHaveBeenLastCalledWith('busy');
  onSamples.mockClear();

  microphone.busy = false;
  await wait();

  expect(onSamples).toHaveBeenCalled();
});

test('the microphone moves to a headset that is plugged in', async () => {
  await start();

  microphone.device = 'headset';
  await wait();

  expect(microphone.deviceInUse()).toBe('headset');
});

test('the microphone is closed for as long as the app is in the background', async () => {
  await start();

  system.setForeground(false);
  await wait();
  expect(microphone.isOpen()).toBe(false);
  system.setForeground(true);
  await wait();
  expect(microphone.isOpen()).toBe(true);
});

test('stopping while the microphone is still opening releases it', async () => {
  const { open } = microphone;
  microphone.open = (listener) => {
    stop();
    return open(listener);
  };

  await start();

  expect(microphone.isOpen()).toBe(false);
});
