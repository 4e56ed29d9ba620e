import * as media from 'mediabunny';

import { blobAt, previewFiles, saveBlob } from './files';
import { type Encoder, FRAMES_PER_SECOND } from '../../src/services/video';
import { CLIPS_FOLDER } from '../../src/video/keptClips';

// A clip here is a file that holds the key to its frames, which are encoded when clips are joined.
const framesByClip = new Map<string, Blob[]>();

const framesAt = async (path: string) => framesByClip.get(await (await blobAt(path)).text()) ?? [];

export const previewEncoder: Encoder = {
  // The frames went with the page.
  removeLeftovers: () => previewFiles.remove(CLIPS_FOLDER),

  async encodeClip(path, _format, draw) {
    const frames: Blob[] = [];
    await draw(async (jpeg) => void frames.push(new Blob([jpeg.slice()])));
    const key = crypto.randomUUID();
    framesByClip.set(key, frames);
    await saveBlob(path, new Blob([key]));
  },

  async readFrame(path, frame) {
    const jpeg = (await framesAt(path))[frame] ?? new Blob();
    return new Uint8Array(await jpeg.arrayBuffer());
  },

  async join(clips, wavPath, mp4Path) {
    const target = new media.BufferTarget();
    const output = new media.Output({ format: new media.Mp4OutputFormat(), target });
    // Not every browser can encode H.264 and AAC.
    const picture = new media.VideoSampleSource({ codec: 'vp9', bitrate: media.QUALITY_HIGH });
    const sound = new media.AudioBufferSource({ codec: 'opus', bitrate: media.QUALITY_HIGH });
    output.addVideoTrack(picture);
    output.addAudioTrack(sound);
    await output.start();

    const wav = await (await blobAt(wavPath)).arrayBuffer();
    await sound.add(await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(wav));
    const frames = (await Promise.all(clips.map(({ path }) => framesAt(path)))).flat();
    framesByClip.clear();
    for (const [index, frame] of frames.entries()) {
      const bitmap = await createImageBitmap(frame);
      const duration = 1 / FRAMES_PER_SECOND;
      const sample = new media.VideoSample(bitmap, { timestamp: index * duration, duration });
      await picture.add(sample);
      sample.close();
      bitmap.close();
    }
    await output.finalize();
    await saveBlob(mp4Path, new Blob([target.buffer ?? '']));
  },
};
