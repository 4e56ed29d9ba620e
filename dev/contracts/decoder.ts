import { assert } from 'chai';

import { assertRejects, type Contract, SCRATCH, SCRATCH_CACHE } from './contract';
import { writeWhole } from '../../src/lib/writeWhole';
import type { Services } from '../../src/services';
import type { Files } from '../../src/services/files';
import { openWav } from '../../src/sound/wav';

interface Subject extends Pick<Services, 'assets' | 'decoder' | 'files'> {
  /** One second of MP4, with sound. */
  makeShortVideo(): Promise<Uint8Array>;
}

const SONG = `${SCRATCH}/song.m4a`;
const VIDEO = `${SCRATCH}/video.mp4`;
const WAV = `${SCRATCH_CACHE}/song.wav`;

const DEMO_SONG_MS = 35_000;
/** A codec pads sound to its own blocks. */
const PADDING_MS = 100;
const NOT_SOUND = new TextEncoder().encode('Buy candles');

function write(files: Files, path: string, bytes: Uint8Array) {
  return writeWhole(files, path, (writer) => writer.append(bytes));
}

export const decoderContract: Contract<Subject> = {
  async 'a song decodes to a WAV of its own length and channels'({ assets, decoder, files }) {
    await write(files, SONG, await assets.read('demoSong'));

    await decoder.decodeToWav(SONG, WAV);

    const { durationMs, channels } = await openWav(files, WAV);
    assert.closeTo(durationMs, DEMO_SONG_MS, PADDING_MS);
    assert.strictEqual(channels, 2);
  },

  async 'a failed decode rejects and leaves no file'({ decoder, files }) {
    await write(files, SONG, NOT_SOUND);

    await assertRejects(decoder.decodeToWav(SONG, WAV));

    assert.isEmpty(await files.list(SCRATCH_CACHE));
  },

  async "a video's sound can be decoded once the video is gone"({
    decoder,
    files,
    makeShortVideo,
  }) {
    await write(files, VIDEO, await makeShortVideo());
    await decoder.extractSound(VIDEO, SONG);
    await files.remove(VIDEO);

    await decoder.decodeToWav(SONG, WAV);

    assert.closeTo((await openWav(files, WAV)).durationMs, 1000, PADDING_MS);
  },

  async 'a song states its length in milliseconds'({ assets, decoder, files }) {
    await write(files, SONG, await assets.read('demoSong'));

    assert.closeTo((await decoder.statedDurationMs(SONG)) ?? 0, DEMO_SONG_MS, PADDING_MS);
  },

  async 'a file that is not audio states no length'({ decoder, files }) {
    await write(files, SONG, NOT_SOUND);

    assert.isNull(await decoder.statedDurationMs(SONG));
  },
};
