import { encodeSound } from '../../../test/support/encodeSound';
import { createTestServices } from '../../../test/support/services';
import { until } from '../../../test/support/until';
import { openApp } from '../../openApp';

describe('a file that is canceled while its sound is being read', () => {
  let party, library;

  beforeAll(async () => {
    const services = createTestServices();
    ({ party, library } = await openApp(services));
    const { pickedFiles } = party;
    pickedFiles.subscribe(() => {
      if (pickedFiles.get().progress?.label === 'Reading the sound…') pickedFiles.dismiss();
    });

    services.picker.willPick('Boo.wav', await encodeSound('wav'));
    pickedFiles.pick();
    await until(() => expect(pickedFiles.get().state).not.toBe('reading'));
    await until(async () => expect(await services.files.list('')).toEqual([]));
  });

  test('joins neither the line-up nor the library', () => {
    expect([...party.queue.get(), ...library.shows.all()]).toEqual([]);
  });

  test('is not reported as refused', () => {
    expect(party.pickedFiles.get()).toEqual({ state: 'idle' });
  });
});
