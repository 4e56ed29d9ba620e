import { framesIn, timeOfFrame } from './format';
import type { Pacer } from './pacer';
import { writeSoundtrack } from './soundtrack';
import type { Span } from '../lib/spans';
import type { Files } from '../services/files';
import { type Clip, type Encoder, FRAMES_PER_SECOND, type PictureFormat } from '../services/video';
import type { Wav } from '../sound/wav';
import { workPath } from '../storage/paths';

/**
 * The encoder reports no progress and can't be stopped, and frames take far more room before it
 * than after. Short clips make up for all three.
 */
export const FRAMES_PER_CLIP = 5 * FRAMES_PER_SECOND;

const FOLDER = workPath('video');
const SOUNDTRACK = `${FOLDER}/sound.wav`;
const JOINED = `${FOLDER}/joined.mp4`;

export interface VideoOrder {
  drawer: { frameAt(tMs: number): Uint8Array | Promise<Uint8Array> };
  song: Wav;
  range: Span;
  format: PictureFormat;
  path: string;
  pacer: Pacer;
  /** The share of the frames that are drawn. It falls back when a clip starts over. */
  onProgress(fraction: number): void;
}

/** Makes one video at a time. However it ends, it leaves no temporary file. */
export async function makeVideo(files: Files, encoder: Encoder, order: VideoOrder): Promise<void> {
  const { drawer, song, range, format, pacer, onProgress } = order;
  const frameCount = framesIn(range);

  async function filmClip(first: number): Promise<Clip> {
    const path = `${FOLDER}/clip-${first}.mp4`;
    const end = Math.min(first + FRAMES_PER_CLIP, frameCount);
    await pacer.inForeground((checkpoint) =>
      encoder.encodeClip(path, format, async (addFrame) => {
        for (let frame = first; frame < end; frame++) {
          onProgress(frame / frameCount);
          await checkpoint();
          await addFrame(await drawer.frameAt(timeOfFrame(range, frame)));
        }
      }),
    );
    return { path, frameCount: end - first };
  }

  try {
    await writeSoundtrack(files, SOUNDTRACK, song, range, pacer.checkpoint);
    const clips: Clip[] = [];
    for (let first = 0; first < frameCount; first += FRAMES_PER_CLIP) {
      clips.push(await filmClip(first));
    }
    onProgress(1);
    await pacer.checkpoint();
    await encoder.join(clips, SOUNDTRACK, JOINED);
    await pacer.checkpoint();
    await files.move(JOINED, order.path);
  } finally {
    await files.remove(FOLDER);
  }
}
