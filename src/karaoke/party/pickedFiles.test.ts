import { encodeSound } from '../../../test/support/encodeSound';
import { midiFile, note } from '../../../test/support/midiFile';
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

test('a MIDI file that is canceled while it is being read stays out of the line-up', async () => {
  const { party, services } = await openApp(createTestServices());
  const { files, picker } = services;
  const { read } = files;
  files.read = (...range) => {
    party.pickedFiles.dismiss();
    return read(...range);
  };

  picker.willPick('Boo.mid', midiFile([note(0, 500)]));
  party.pickedFiles.pick();
  await until(() => expect(party.pickedFiles.get().state).toBe('idle'));
  await until(async () => expect(await files.list('')).toEqual([]));

  expect(party.queue.get()).toEqual([]);
});
