import { BadPictureError, looksAlike } from './checkPicture';
import type { FrameDrawer } from './frameDrawer';
import { clipPath, keepClipsOf } from './keptClips';
import type { Pacer } from './pacer';
import { type SoundPart, type SoundServices, writeSoundtrack } from './soundtrack';
import { type Clip, FRAMES_PER_SECOND, type PictureFormat, type Video } from '../services/video';

/**
 * The encoder reports no progress and can't be stopped, and frames take far more room before it
 * than after. Short clips make up for all three, and let an interrupted video carry on.
 */
export const FRAMES_PER_CLIP = 5 * FRAMES_PER_SECOND;

/** Asked for the frame in the middle of this many, iOS may give any of them. */
const FRAMES_TO_MATCH = 7;

export interface VideoServices extends SoundServices {
  video: Pick<Video, 'skia' | 'encoder'>;
}

export interface VideoOrder {
  drawer: Pick<FrameDrawer, 'draw'>;
  frameCount: number;
  sounds: SoundPart[];
  format: PictureFormat;
  path: string;
  /** For the clips. What an earlier run left there is used, if `recipe` is the same as JSON. */
  folder: string;
  recipe: unknown;
  pacer: Pacer;
  /** The share of the frames that are drawn, and the latest. It falls back if a clip starts over. */
  onProgress(fraction: number, jpeg?: Uint8Array): void;
}

/** Makes one video at a time. If it fails, its finished clips stay in `folder` for the next try. */
export async function makeVideo(services: VideoServices, order: VideoOrder): Promise<void> {
  const { files } = services;
  const { skia, encoder } = services.video;
  const { drawer, frameCount, format, folder, pacer, onProgress } = order;
  const soundPath = `${folder}/sound.wav`;
  const newestPath = `${folder}/newest.mp4`;
  let isEncoderChecked = false;

  async function checkEncoder(clipFrames: number, lastFrames: Uint8Array[]) {
    const middle = clipFrames - Math.ceil(lastFrames.length / 2);
    const result = await encoder.readFrame(newestPath, middle);
    if (!lastFrames.some((source) => looksAlike(skia, source, result))) throw new BadPictureError();
    isEncoderChecked = true;
  }

  async function makeClip(first: number, clip: Clip) {
    await pacer.inForeground(async (checkpoint) => {
      let lastFrames: Uint8Array[] = [];
      await encoder.encodeClip(newestPath, format, async (addFrame) => {
        for (let frame = first; frame < first + clip.frameCount; frame++) {
          await checkpoint();
          const jpeg = await drawer.draw(frame);
          lastFrames = [...lastFrames, jpeg].slice(-FRAMES_TO_MATCH);
          onProgress(frame / frameCount, jpeg);
          await addFrame(jpeg);
        }
      });
      if (!isEncoderChecked) await checkEncoder(clip.frameCount, lastFrames);
    });
    await files.move(newestPath, clip.path);
  }

  try {
    await keepClipsOf(files, folder, order.recipe);
    if (!(await files.sizeOf(soundPath))) {
      await writeSoundtrack(services, soundPath, order, pacer.checkpoint);
    }
    const clips: Clip[] = [];
    for (let first = 0; first < frameCount; first += FRAMES_PER_CLIP) {
      const path = clipPath(folder, first);
      const clip = { path, frameCount: Math.min(FRAMES_PER_CLIP, frameCount - first) };
      if (!(await files.sizeOf(path))) await makeClip(first, clip);
      clips.push(clip);
    }
    onProgress(1);
    await pacer.checkpoint();
    await encoder.join(clips, soundPath, newestPath);
    await pacer.checkpoint();
    await files.move(newestPath, order.path);
  } finally {
    // These are quick to make again, and a full disk needs some room back.
    await files.remove(soundPath);
    await files.remove(newestPath);
  }
  await files.remove(folder);
}
