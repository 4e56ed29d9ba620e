import { writeWhole } from '../../src/lib/writeWhole';
import { openWav } from '../../src/sound/wav';
import { encodeSound, encodeVideo } from '../support/encodeSound';

/** What every `Decoder` must do. `open` gives one, and the empty `files` that it works in. */
export function decoderContract(open) {
  let decoder, files;
  const write = (path, bytes) => writeWhole(files, path, (writer) => writer.append(bytes));

  beforeEach(async () => {
    ({ decoder, files } = await open());
    await write('second.mp3', await encodeSound('mp3', { options: ['-ac', '2'] }));
    await write('words.mp3', new TextEncoder().encode('Buy candles'));
  });

  test('a song decodes to a WAV of its own length and channels', async () => {
    await decoder.decodeToWav('second.mp3', 'cache/song.wav');

    expect(await openWav(files, 'cache/song.wav')).toMatchObject({ durationMs: 1000, channels: 2 });
  });

  test('a failed decode rejects and leaves no file', async () => {
    await expect(decoder.decodeToWav('words.mp3', 'cache/song.wav')).rejects.toBeDefined();

    expect(await files.list('cache')).toEqual([]);
  });

  test("a video's sound can be decoded once the video is gone", async () => {
    await write('clip.webm', await encodeVideo('webm'));
    await decoder.extractSound('clip.webm', 'sound.m4a');
    await files.remove('clip.webm');

    await decoder.decodeToWav('sound.m4a', 'cache/song.wav');

    expect((await openWav(files, 'cache/song.wav')).durationMs / 1000).toBeCloseTo(1, 1);
  });

  test('a song states its length in milliseconds', async () => {
    expect(Math.round((await decoder.statedDurationMs('second.mp3')) / 1000)).toBe(1);
  });

  test('a file that is not audio states no length', async () => {
    expect(await decoder.statedDurationMs('words.mp3')).toBeNull();
  });
}
