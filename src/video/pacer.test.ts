import { setImmediate as settle } from 'node:timers/promises';

import { watchForeground } from './foreground';
import { createPacer } from './pacer';
import { createFakeSystem } from '../../test/support/fakeSystem';

function openPacer() {
  const system = createFakeSystem();
  const controller = new AbortController();
  return { system, controller, pacer: createPacer(watchForeground(system), controller.signal) };
}

test('a step cut off by the background starts over only when the app is back', async () => {
  const { system, pacer } = openPacer();
  const step = jest.fn().mockImplementationOnce(() => system.setForeground(false));

  const finished = pacer.inForeground(step);
  await settle();
  expect(step).toHaveBeenCalledTimes(1);
  system.setForeground(true);
  await finished;

  expect(step).toHaveBeenCalledTimes(2);
});

test('a step stops at its first checkpoint in the background', async () => {
  const { system, pacer } = openPacer();
  const draw = jest.fn();

  void pacer.inForeground(async (checkpoint) => {
    system.setForeground(false);
    await checkpoint();
    draw();
  });
  await settle();

  expect(draw).not.toHaveBeenCalled();
});

test('work that never waits for anything still hears of a cancel', async () => {
  const { controller, pacer } = openPacer();
  setTimeout(() => controller.abort(), 0);

  const endless = pacer.inForeground(async (checkpoint) => {
    for (;;) await checkpoint();
  });

  await expect(endless).rejects.toThrow('canceled');
});
