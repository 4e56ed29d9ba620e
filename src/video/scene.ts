import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { View } from './camera/views';
import { compose, type SceneOptions } from './composition';
import { type Caption, captionAt, drawCaption, setCaptions } from './words/captions';
import { paintName, paintTitle } from './words/paintWords';
import { openTypesetter } from './words/typesetter';
import type { Pose } from '../choreography/pose';
import type { Span } from '../lib/spans';
import type { Layout } from '../show/layout';
import { drawBodies } from '../stage/body/drawBodies';
import { drawStage } from '../stage/drawStage';
import { type FacePaint, createFacePaints, disposeFacePaints } from '../stage/facePaints';
import { lineUp, type Size } from '../stage/layout';
import { paintOf } from '../stage/scenery/brush';
import { drawWildlife } from '../stage/scenery/drawWildlife';
import { buildScenery, disposeScenery, type Scenery } from '../stage/scenery/scenery';
import { drawSprite, type Sprite } from '../stage/scenery/sprite';
import type { SkiaApi } from '../stage/skia';

/** The files that a scene is drawn with. */
export interface SceneFiles {
  /** The app's heading font, and then any that Skia wouldn't find by itself. */
  fonts: [Uint8Array, ...Uint8Array[]];
  /** Without one, the photo look shows the porch. */
  photo: Uint8Array | null;
}

/** A show in one look and aspect, ready to draw. */
export interface VideoScene {
  size: Size;
  facePaints: FacePaint[];
  /** Null in the projector look, which draws the faces alone, by `layout`. */
  scenery: Scenery | null;
  layout: Layout;
  title: Sprite | null;
  titlePaint: SkPaint;
  names: Sprite[];
  captions: Caption[];
  captionGround: SkPaint;
}

/** The title belongs to the wide shot, and is gone by this closeness. */
const TITLE_GONE_AT = 0.3;

/**
 * Builds a scene that is sharp at `pixelWidth`, with the camera as close as `zoom`. Hand it to
 * `disposeScene` when done.
 */
export function buildScene(
  skia: SkiaApi,
  options: SceneOptions,
  { fonts, photo }: SceneFiles,
  { pixelWidth, zoom }: { pixelWidth: number; zoom: number },
): VideoScene {
  const { look, aspect, pumpkins, aligned, title, names, lines } = options;
  const { size, boxes, setting } = compose(options);
  const faces = pumpkins.map(({ face }) => face);
  const typesetter = openTypesetter(skia, fonts);
  const onScreen = { skia, typesetter, pixelsPerUnit: pixelWidth / size.width };
  const inScene = { ...onScreen, pixelsPerUnit: zoom * onScreen.pixelsPerUnit };
  const behind = look === 'photo' ? (photo ?? 'porch') : look;

  return {
    size,
    facePaints: createFacePaints(skia, faces),
    scenery:
      behind === 'projector'
        ? null
        : buildScenery(skia, behind, setting, faces, inScene.pixelsPerUnit),
    // The porch is aligned on a projector's wide picture, so other aspects line the faces up afresh.
    layout: aligned && aspect === 'landscape' ? aligned : lineUp(pumpkins, pumpkins.length, size),
    title: title ? paintTitle(onScreen, title, boxes.title) : null,
    titlePaint: skia.Paint(),
    names: setting.seats.flatMap((seat, index) => {
      const name = names[index];
      return name ? paintName(inScene, name, seat) : [];
    }),
    captions: setCaptions(typesetter, lines, boxes.caption),
    captionGround: paintOf(skia, '#090B18E0'),
  };
}

function lookThrough(canvas: SkCanvas, { left, top, share }: View) {
  'worklet';
  canvas.scale(1 / share, 1 / share);
  canvas.translate(-left, -top);
}

/** Draws what holds still for as long as the camera does, at the scene's own size. */
export function drawBackdrop(canvas: SkCanvas, { scenery }: VideoScene, view: View): void {
  'worklet';
  canvas.drawColor(Float32Array.of(0, 0, 0, 1));
  if (!scenery) return;
  canvas.save();
  lookThrough(canvas, view);
  drawSprite(canvas, scenery.backdrop);
  canvas.restore();
}

/** Draws all the rest over the backdrop, `tMs` into the song, for a video of `range`. */
export function drawForeground(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: VideoScene,
  { view, poses, range, tMs }: { view: View; poses: Pose[]; range: Span; tMs: number },
): void {
  'worklet';
  const { facePaints, layout, scenery, title, titlePaint } = scene;
  if (scenery) {
    canvas.save();
    lookThrough(canvas, view);
    drawWildlife(canvas, scenery, tMs);
    drawBodies(skia, canvas, { bodies: scenery.bodies, rind: scenery.rind, facePaints, poses });
    for (const name of scene.names) drawSprite(canvas, name);
    canvas.restore();
  } else {
    drawStage(skia, canvas, { facePaints, layout, poses });
  }

  if (title && view.closeness < TITLE_GONE_AT) {
    titlePaint.setAlphaf(1 - view.closeness / TITLE_GONE_AT);
    drawSprite(canvas, title, titlePaint);
  }
  const caption = captionAt(scene.captions, range, tMs);
  if (caption) drawCaption(canvas, caption, scene.captionGround, tMs);
}

export function disposeScene(scene: VideoScene): void {
  'worklet';
  disposeFacePaints(scene.facePaints);
  if (scene.scenery) disposeScenery(scene.scenery);
  scene.title?.image.dispose();
  scene.titlePaint.dispose();
  scene.captionGround.dispose();
  for (const name of scene.names) name.image.dispose();
  for (const { lit, unlit } of scene.captions) {
    lit.dispose();
    unlit.dispose();
  }
}
