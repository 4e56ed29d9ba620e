import * as media from 'mediabunny';

import { blobAt, saveBlob } from './files';
import { type Encoder, FRAMES_PER_SECOND } from '../../src/services/video';

// A clip here is only its frames, which are all encoded when the clips are joined.
const framesByClip = new Map<string, Blob[]>();

export const previewEncoder: Encoder = {
  async removeLeftovers() {},

  async encodeClip(path, _format, draw) {
    const frames: Blob[] = [];
    await draw(async (jpeg) => void frames.push(new Blob([jpeg.slice()])));
    framesByClip.set(path, frames);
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
    const frames = clips.flatMap(({ path }) => framesByClip.get(path) ?? []);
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
