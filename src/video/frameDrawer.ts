import type { BlendMode, SkImage, SkSurface } from '@shopify/react-native-skia';

import { closestZoomOf, type View, viewAt } from './camera/views';
import { type Film, momentAt, type Segment } from './film';
import { buildScene, disposeScene, drawBackdrop, drawForeground } from './scene';
import { paintWatermark } from './words/watermark';
import { poseAt } from '../choreography/poseAt';
import { stepPoseAt } from '../playback/stepPoseAt';
import { FRAMES_PER_SECOND } from '../services/video';
import type { Size } from '../stage/layout';
import { drawSprite } from '../stage/scenery/sprite';
import { JPEG, type SkiaApi } from '../stage/skia';

/** High enough that H.264, and not this step, sets the video's quality. */
const JPEG_QUALITY = 92;

const REPLACE: BlendMode.Src = 1;

export interface FrameDrawer {
  /** A frame of the video, counting from 0, as a JPEG. */
  draw(frame: number): Uint8Array | Promise<Uint8Array>;
  dispose(): void;
}

/** It must be done with the image by the time it returns. */
type ToJpeg = (image: SkImage, quality: number) => Uint8Array | Promise<Uint8Array>;

/** Draws a film off screen, on the GPU where there is one. It holds one scene at a time. */
export function openFrameDrawer(
  skia: SkiaApi,
  film: Film,
  { width, height }: Size,
  toJpeg: ToJpeg = (image, quality) => image.encodeToBytes(JPEG, quality),
): FrameDrawer {
  const surface = skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Skia couldn't make a ${width} by ${height} frame`);
  let current: ReturnType<typeof openSegment> | undefined;

  function closeSegment() {
    current?.dispose();
    current = undefined;
  }

  return {
    draw(frame) {
      const { segment, tMs } = momentAt(film, (frame * 1000) / FRAMES_PER_SECOND);
      if (current?.segment !== segment) closeSegment();
      current ??= openSegment(skia, surface, film, segment);
      current.draw(tMs);
      surface.flush();
      const image = surface.makeImageSnapshot();
      const jpeg = toJpeg(image, JPEG_QUALITY);
      image.dispose();
      return jpeg;
    },

    dispose() {
      closeSegment();
      surface.dispose();
    },
  };
}

function openSegment(skia: SkiaApi, surface: SkSurface, film: Film, segment: Segment) {
  const { litPauseMs, motion } = segment;
  const { range, score, shots } = motion;
  const canvas = surface.getCanvas();
  const sharpness = { pixelWidth: surface.width(), zoom: closestZoomOf(shots) };
  const scene = buildScene(skia, segment.scene, film.files, sharpness);
  const scale = surface.width() / scene.size.width;
  const watermark = film.watermark && paintWatermark(skia, film.files.fonts[0], scene.size, scale);
  // While the camera holds, copying its backdrop costs a fraction of scaling it again.
  let held: { view: View; backdrop: SkImage } | undefined;
  const copying = skia.Paint();
  copying.setBlendMode(REPLACE);

  function posesAt(tMs: number) {
    if (tMs < range.endMs) return poseAt(score, tMs);
    return tMs < range.endMs + litPauseMs ? stepPoseAt(score, tMs, litPauseMs) : [];
  }

  function atSceneSize(draw: () => void) {
    canvas.save();
    canvas.scale(scale, scale);
    draw();
    canvas.restore();
  }

  function startFrame(view: View) {
    if (held?.view === view) return canvas.drawImage(held.backdrop, 0, 0, copying);
    atSceneSize(() => drawBackdrop(canvas, scene, view));
    held?.backdrop.dispose();
    if (scene.scenery) held = { view, backdrop: surface.makeImageSnapshot() };
  }

  return {
    segment,

    draw(tMs: number) {
      const view = viewAt(shots, tMs);
      const poses = posesAt(tMs);
      startFrame(view);
      atSceneSize(() => {
        drawForeground(skia, canvas, scene, { view, poses, range, tMs });
        if (watermark) drawSprite(canvas, watermark);
      });
    },

    dispose() {
      held?.backdrop.dispose();
      copying.dispose();
      if (watermark) watermark.image.dispose();
      disposeScene(scene);
    },
  };
}
