import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTrimEncoder } from './trimEncoder';
import { probeVideo } from '../../../test/support/probeVideo';
import { tempFolder } from '../../../test/support/tempFolder';
import { plainJpeg, TINY } from '../../../test/support/tinyFrames';
import { writeTone } from '../../../test/support/writeTone';
import { createNodeVideoTrim } from '../../../tools/node/encoder';
import { ffmpeg } from '../../../tools/node/ffmpeg';
import { createNodeFiles } from '../../../tools/node/files';

const FRAME = plainJpeg('orange');

/** `afterCompress` can change what the library hands back. Paths go in as URIs, as on a phone. */
function openEncoder(afterCompress = async (result) => result) {
  const root = tempFolder();
  const files = createNodeFiles(root);
  const native = createNodeVideoTrim(root);
  const compress = (uri, options) =>
    native.compress(uri, options).then((result) => afterCompress(result, uri));
  const encoder = createTrimEncoder(
    { ...native, compress },
    files,
    (path) => `file://${root}/${path}`,
  );

  async function encode(path, frames = [FRAME, FRAME]) {
    await encoder.encodeClip(path, TINY, async (addFrame) => {
      for (const frame of frames) await addFrame(frame);
    });
    return { path, frameCount: frames.length };
  }
  return { root, files, encoder, encode };
}

test('frames of odd and even lengths all reach the clip', async () => {
  const { root, encode } = openEncoder();
  const oneByteLonger = Buffer.concat([FRAME, Buffer.of(0)]);

  await encode('clip.mp4', [FRAME, oneByteLonger, FRAME, oneByteLonger]);

  expect(probeVideo(join(root, 'clip.mp4')).picture.nb_frames).toBe('4');
});

test('a result that iOS reports as a URI is moved into place', async () => {
  const { files, encode } = openEncoder(({ outputPath }) => ({
    outputPath: pathToFileURL(outputPath).href,
  }));

  await encode('clip.mp4');

  expect(await files.list('')).toEqual(['clip.mp4']);
});

test('clips and their sound are joined into one video', async () => {
  const { root, files, encoder, encode } = openEncoder();
  await writeTone(files, 'sound.wav', 1000);

  await encoder.join([await encode('a.mp4'), await encode('b.mp4')], 'sound.wav', 'video.mp4');

  expect(probeVideo(join(root, 'video.mp4'))).toMatchObject({
    picture: { nb_frames: '4' },
    sound: { codec_name: 'aac' },
  });
});

test("a failed call's file is removed, and a song being decoded is not", async () => {
  const { files, encode } = openEncoder(({ outputPath }) => {
    writeFileSync(join(outputPath, '../trimmedVideo_1.wav'), '');
    throw new Error('Compression failed');
  });

  await expect(encode('clip.mp4')).rejects.toThrow('Compression failed');

  expect(await files.list('')).toEqual(['cache/trimmedVideo_1.wav']);
});

test('a result that was cut short is refused, though FFmpeg reported success', async () => {
  const { encode } = openEncoder((result) => {
    truncateSync(result.outputPath, statSync(result.outputPath).size - 1);
    return result;
  });

  await expect(encode('clip.mp4')).rejects.toThrow('is not a whole MP4 file');
});

test('a clip for which Android fell back to another codec is thrown away, and not joined', async () => {
  const { files, encoder, encode } = openEncoder(async (result, uri) => {
    if (uri.includes('fallback')) await ffmpeg(['-i', uri, '-c:v', 'mpeg4', result.outputPath]);
    return result;
  });
  const clips = [await encode('usual.mp4'), await encode('fallback.mp4')];

  await expect(encoder.join(clips, 'sound.wav', 'video.mp4')).rejects.toThrow('avc1, mp4v');

  expect(await files.list('')).toEqual(['usual.mp4']);
});
