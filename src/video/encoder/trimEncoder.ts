import { writeAvi } from './avi';
import { readPictureCodec } from './mp4';
import { writeWhole } from '../../lib/writeWhole';
import type { Files } from '../../services/files';
import { type Clip, type Encoder, FRAMES_PER_SECOND } from '../../services/video';

interface NativeResult {
  /** A file at the top of the cache folder: a URI on iOS, and a path on Android. */
  outputPath: string;
}

/** The calls that we make to react-native-video-trim, which runs FFmpeg on the phone's codecs. */
export interface VideoTrim {
  compress(uri: string, options: { bitrate: number; removeAudio: true }): Promise<NativeResult>;
  mixAudio(videoUri: string, soundUri: string): Promise<NativeResult>;
  getFrameAt(uri: string, options: { time: number }): Promise<NativeResult>;
  listFiles(): Promise<string[]>;
}

const H264 = 'avc1';

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
const inCache = (outputPath: string) => `cache/${nameOf(outputPath)}`;

/** The phone's encoder. On Node, the ffmpeg program is handed in as `native`. */
export function createTrimEncoder(
  native: VideoTrim,
  files: Files,
  uriOf: (path: string) => string,
): Encoder {
  // Results are named by the second, so each is moved before the next call can overwrite it.
  async function collect(call: Promise<NativeResult>, path: string) {
    try {
      const result = inCache((await call).outputPath);
      // FFmpeg reports success even when the disk filled as it was finishing the file.
      await readPictureCodec(files, result);
      await files.move(result, path);
    } catch (error) {
      await removeLeftovers();
      throw error;
    }
  }

  async function removeLeftovers() {
    // The library's other files are songs that it is decoding.
    const ours = (await native.listFiles()).filter((path) => /\.(mp4|jpg)$/.test(path));
    for (const path of ours) await files.remove(inCache(path));
  }

  // Android falls back to another codec whenever H.264 fails, even for one clip.
  async function checkOneCodec(clips: Clip[]) {
    const codecs = new Set<string>();
    const fallbacks: string[] = [];
    for (const { path } of clips) {
      const codec = await readPictureCodec(files, path);
      codecs.add(codec);
      if (codec !== H264) fallbacks.push(path);
    }
    if (codecs.size === 1) return;
    // So that the next try makes them again.
    for (const path of fallbacks) await files.remove(path);
    throw new Error(`The clips mix codecs: ${[...codecs].join(', ')}`);
  }

  return {
    removeLeftovers,

    async encodeClip(path, format, draw) {
      const aviPath = `${path}.avi`;
      await writeAvi(files, aviPath, format, draw);
      try {
        // The AVI sets the frame rate, since the `frameRate` option fails on Android.
        const options = { bitrate: format.bitsPerSecond, removeAudio: true } as const;
        await collect(native.compress(uriOf(aviPath), options), path);
      } finally {
        await files.remove(aviPath);
      }
    },

    // This is the system's own decoder, and so sees what a viewer would.
    async readFrame(clipPath, frame) {
      try {
        const time = Math.floor((frame * 1000) / FRAMES_PER_SECOND);
        const { outputPath } = await native.getFrameAt(uriOf(clipPath), { time });
        return await files.read(inCache(outputPath));
      } finally {
        await removeLeftovers();
      }
    },

    // FFmpeg reads a playlist as one video, and `mixAudio` copies it without encoding it again.
    async join(clips, wavPath, mp4Path) {
      await checkOneCodec(clips);
      const playlistPath = `${wavPath}.ffconcat`;
      await writeWhole(files, playlistPath, (writer) => writer.append(playlistOf(clips)));
      try {
        await collect(native.mixAudio(uriOf(playlistPath), uriOf(wavPath)), mp4Path);
      } finally {
        await files.remove(playlistPath);
      }
    },
  };
}

/** Stating each length keeps later clips in step with the sound even if a codec drops a frame. */
function playlistOf(clips: Clip[]): Uint8Array {
  const entries = clips.map(
    ({ path, frameCount }) => `file ${nameOf(path)}\nduration ${frameCount / FRAMES_PER_SECOND}\n`,
  );
  return new TextEncoder().encode(`ffconcat version 1.0\n${entries.join('')}`);
}
