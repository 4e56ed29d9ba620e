import { randomUUID } from 'node:crypto';

import { testContract } from './testContract';
import { assetsContract, modelsContract } from '../../dev/contracts/bundled';
import { microphoneContract, soundGraphsContract } from '../../dev/contracts/sound';
import { createModels } from '../../src/lib/createModels';
import { MICROPHONE_RATE } from '../../src/services/microphone';
import { PICKED_FOLDER } from '../../src/services/picker';
import { createTestServices } from '../support/services';

let services;
beforeEach(() => {
  services = createTestServices();
});

describe('assets', () => testContract(assetsContract, () => services));

describe('models', () => {
  test("a session is opened by path, the only way that a phone's runtime takes options", async () => {
    const InferenceSession = { create: jest.fn() };
    const models = createModels({ InferenceSession }, async (name) => `/app/${name}.onnx`);

    await models.open('live', { intraOpNumThreads: 1 });

    expect(InferenceSession.create).toHaveBeenCalledWith('/app/live.onnx', {
      intraOpNumThreads: 1,
    });
  });

  testContract(modelsContract, () => services);
});

describe('microphone', () => {
  testContract(microphoneContract, () => ({
    microphone: services.microphone,
    wait: async (ms) => services.microphone.hear(new Float32Array((ms * MICROPHONE_RATE) / 1000)),
  }));

  test('it has one listener at a time', async () => {
    await services.microphone.open(() => {});

    await expect(services.microphone.open(() => {})).rejects.toThrow();
  });
});

describe('picker', () => {
  test("a picked file is a copy whose path owes nothing to the user's name for it", async () => {
    services.picker.willPick('../Boo.lrc', 'Boo');

    const { path } = await services.picker.pickLyrics();

    expect(await services.files.list(PICKED_FOLDER)).toEqual([path]);
    expect(path).not.toContain('Boo');
  });

  test('what was shared before anyone listened is still reported', () => {
    const listener = jest.fn();
    services.picker.shareText();

    services.picker.onShared(listener);

    expect(listener).toHaveBeenCalledWith({ kind: 'text' });
  });
});

describe('purchases', () => {
  test('the id that buying gives can be restored', async () => {
    const { id } = await services.purchases.buy({ requestId: randomUUID() });

    expect(await services.purchases.restore(id)).toEqual({ status: 'paid', id });
  });

  test('any other id is unknown', async () => {
    expect(await services.purchases.restore('AAAA-AAAA')).toEqual({ status: 'unknown' });
  });
});

describe('soundGraphs', () => testContract(soundGraphsContract, () => services));

describe('system', () => {
  test('ending one hold on the screen leaves another', () => {
    services.system.keepAwake();
    const allowSleep = services.system.keepAwake();

    allowSleep();

    expect(services.system.awakeHolds).toBe(1);
  });
});
