import { pickTone } from '../../test/support/pickTone';
import { createTestServices } from '../../test/support/services';
import { openApp } from '../openApp';

jest.mock('music-metadata', () => ({
  parseFromTokenizer() {
    throw new TypeError('undefined is not a function');
  },
}));

async function importTone(options) {
  const { services, songs } = await openApp(createTestServices());
  return songs.importFile(await pickTone(services, options));
}

describe('if the tag reader fails', () => {
  test('a song still comes in, named after its file', async () => {
    expect((await importTone({ name: 'Boo.wav' })).name).toBe('Boo');
  });

  test('a long file is still refused', async () => {
    await expect(importTone({ durationMs: 16 * 60_000 })).rejects.toThrow(/longer than/);
  });
});
