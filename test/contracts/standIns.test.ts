import { randomUUID } from 'node:crypto';

import { createModels } from '../../src/lib/createModels';
import { MICROPHONE_BUFFER_SAMPLES } from '../../src/services/microphone';
import { PICKED_FOLDER } from '../../src/services/picker';
import { decodeSamples } from '../../src/sound/decodeSamples';
import { createTestServices } from '../support/services';

let services;
beforeEach(() => {
  services = createTestServices();
});

describe('assets', () => {
  test('a file owns its whole buffer, all of which native code reads', async () => {
    const font = await services.assets.read('headingFont');

    expect(font.buffer.byteLength).toBe(font.length);
  });
});

describe('models', () => {
  test("a session is opened by path, the only way that a phone's runtime takes options", async () => {
    const InferenceSession = { create: jest.fn() };
    const models = createModels({ InferenceSession }, async (name) => `/app/${name}.onnx`);

    await models.open('live', { intraOpNumThreads: 1 });

    expect(InferenceSession.create).toHaveBeenCalledWith('/app/live.onnx', {
      intraOpNumThreads: 1,
    });
  });

  test.each(['separator', 'mouth', 'live', 'backing'])(
    "%s takes and gives only tensors that a phone's runtime can pass to Hermes",
    async (name) => {
      const session = await services.models.open(name);
      const types = [...session.inputMetadata, ...session.outputMetadata].map(({ type }) => type);
      await session.release();

      expect(['float32', 'int32', 'int16', 'uint8']).toEqual(expect.arrayContaining(types));
    },
  );
});

describe('microphone', () => {
  const TWO_BUFFERS = new Float32Array(2 * MICROPHONE_BUFFER_SAMPLES);

  test('sound arrives a buffer at a time', async () => {
    const lengths = [];
    await services.microphone.open((samples) => lengths.push(samples.length));

    services.microphone.hear(TWO_BUFFERS);

    expect(lengths).toEqual([MICROPHONE_BUFFER_SAMPLES, MICROPHONE_BUFFER_SAMPLES]);
  });

  test('it has one listener at a time', async () => {
    await services.microphone.open(() => {});

    await expect(services.microphone.open(() => {})).rejects.toThrow();
  });
});

describe('picker', () => {
  test("a picked file is a copy whose path owes nothing to the user's name for it", async () => {
    services.picker.willPick('../Boo.lrc', 'Boo');

    const { path } = await services.picker.pick('lyrics');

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

describe('soundGraphs', () => {
  test("sound is decoded to the graph's own rate", async () => {
    const graph = services.soundGraphs.openOffline(128, 48_000);

    const second = await decodeSamples(
      graph,
      { sampleRate: 32_000, channels: 1 },
      new Int16Array(32_000),
    );

    expect(second.getChannelData(0)).toHaveLength(48_000);
  });
});

describe('system', () => {
  test('ending one hold on the screen leaves another', () => {
    services.system.keepAwake();
    const allowSleep = services.system.keepAwake();

    allowSleep();

    expect(services.system.awakeHolds).toBe(1);
  });
});
