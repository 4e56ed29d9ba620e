import type { SkCanvas } from '@shopify/react-native-skia';

import { poseAt } from '../choreography/poseAt';
import type { Score } from '../choreography/score';
import type { Layout } from '../library/records/layout';
import type { Look, Shape } from '../library/records/render';
import type { Show } from '../library/records/show';
import { drawStage } from '../stage/drawStage';
import { type Lantern, lightLanterns, putOutLanterns } from '../stage/lantern';
import { lineUp, projectorLayout, type Size } from '../stage/layout';
import { drawPorch } from '../stage/porch/drawPorch';
import { buildPorch, disposePorch, type PorchSet } from '../stage/porch/porch';
import { SCENE_SIZES } from '../stage/porch/seating';
import type { SkiaApi } from '../stage/skia';

export interface SceneOptions {
  show: Pick<Show, 'pumpkins' | 'pumpkinCount' | 'stageLayout'>;
  porchLayout: Layout | null;
  look: Look;
  shape: Shape;
}

/** A show in one look and shape, ready to draw. */
export interface VideoScene {
  size: Size;
  lanterns: Lantern[];
  layout: Layout;
  porch: PorchSet | null;
}

/** An alignment is made on a projector's wide picture, so other shapes line the faces up afresh. */
function layoutOnBlack({ show, porchLayout, shape }: SceneOptions): Layout {
  return shape === 'landscape'
    ? projectorLayout(show, porchLayout)
    : lineUp(show.pumpkins, show.pumpkinCount, SCENE_SIZES[shape]);
}

/** Builds a scene that is sharp at `pixelWidth`. Hand it to `disposeScene` when done. */
export function buildScene(skia: SkiaApi, options: SceneOptions, pixelWidth: number): VideoScene {
  const { show, look, shape } = options;
  const size = SCENE_SIZES[shape];
  const pumpkins = show.pumpkins.slice(0, show.pumpkinCount);
  const faces = pumpkins.map(({ face }) => face);
  const porch =
    look === 'porch' ? buildPorch(skia, shape, pumpkins, pixelWidth / size.width) : null;
  return {
    size,
    lanterns: lightLanterns(skia, faces),
    layout: porch?.layout ?? layoutOnBlack(options),
    porch,
  };
}

/** Draws the frame `tMs` into the song, at the scene's own size. */
export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: VideoScene,
  score: Score,
  tMs: number,
): void {
  'worklet';
  const { lanterns, layout, porch } = scene;
  const poses = poseAt(score, tMs);
  if (porch) drawPorch(canvas, porch, poses, tMs);
  else canvas.drawColor(Float32Array.of(0, 0, 0, 1));
  drawStage(skia, canvas, { lanterns, layout, poses });
}

export function disposeScene({ lanterns, porch }: VideoScene): void {
  'worklet';
  putOutLanterns(lanterns);
  if (porch) disposePorch(porch);
}
