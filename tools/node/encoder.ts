import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { ffmpeg } from './ffmpeg';
import { createNodeFiles } from './files';
import type { Files } from '../../src/services/files';
import type { Encoder } from '../../src/services/video';
import { createTrimEncoder, type VideoTrim } from '../../src/video/encoder/trimEncoder';

/** In place of h264_videotoolbox and h264_mediacodec, which use limited-range color and no B-frames. */
const H264 = ['-c:v', 'libx264', '-preset', 'superfast', '-bf', '0', '-pix_fmt', 'yuv420p'];

/** The phone's own encoder, over app storage in the folder `root`. */
export function createNodeEncoder(root: string, files: Files = createNodeFiles(root)): Encoder {
  return createTrimEncoder(createNodeVideoTrim(root), files, (path) => join(root, path));
}

/** Runs the commands that react-native-video-trim's Swift and Kotlin build, and names results as it does. */
export function createNodeVideoTrim(root: string): VideoTrim {
  const cache = join(root, 'cache');

  async function run(extension: string, ...args: string[][]) {
    await mkdir(cache, { recursive: true });
    const outputPath = join(cache, `trimmedVideo_${Math.floor(Date.now() / 1000)}.${extension}`);
    await ffmpeg([...args.flat(), outputPath]);
    return { outputPath };
  }

  return {
    compress: (uri, { bitrate }) =>
      run('mp4', ['-i', uri], H264, ['-b:v', String(bitrate), '-an', '-fps_mode', 'vfr']),
    mixAudio: (videoUri, soundUri) =>
      run(
        'mp4',
        ['-i', videoUri, '-i', soundUri],
        ['-filter_complex', '[1:a]aresample=async=1,volume=1.0[aout]'],
        ['-map', '0:v', '-c:v', 'copy'],
        ['-map', '[aout]', '-c:a', 'aac', '-shortest'],
      ),
    getFrameAt: (uri, { time }) => run('jpg', ['-ss', `${time}ms`, '-i', uri, '-frames:v', '1']),
    listFiles: () => createNodeFiles(root).namesIn('cache'),
  };
}
