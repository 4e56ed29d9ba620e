import { buildScene, disposeScene, drawScene, type SceneOptions } from './scene';
import { paintWatermark } from './watermark';
import type { Score } from '../choreography/score';
import type { Size } from '../stage/layout';
import { drawSprite } from '../stage/scenery/sprite';
import { JPEG, type SkiaApi } from '../stage/skia';

/** High enough that H.264, and not this step, sets the video's quality. */
const JPEG_QUALITY = 92;

export interface FrameDrawer {
  /** The frame `tMs` into the song, as a JPEG. */
  frameAt(tMs: number): Uint8Array;
  dispose(): void;
}

export interface Subject extends SceneOptions {
  score: Score;
  /** Null leaves the watermark out. */
  watermarkFont: Uint8Array | null;
}

/** Draws a show off screen, on the GPU where there is one. */
export function openFrameDrawer(
  skia: SkiaApi,
  subject: Subject,
  { width, height }: Size,
): FrameDrawer {
  const { score, watermarkFont } = subject;
  const surface = skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Skia couldn't make a ${width} by ${height} frame`);
  const scene = buildScene(skia, subject, width);
  const scale = width / scene.size.width;
  const watermark = watermarkFont && paintWatermark(skia, watermarkFont, scene.size, scale);
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);

  return {
    frameAt(tMs) {
      drawScene(skia, canvas, scene, score, tMs);
      if (watermark) drawSprite(canvas, watermark);
      surface.flush();
      const image = surface.makeImageSnapshot();
      const jpeg = image.encodeToBytes(JPEG, JPEG_QUALITY);
      image.dispose();
      return jpeg;
    },

    dispose() {
      watermark?.image.dispose();
      disposeScene(scene);
      surface.dispose();
    },
  };
}
