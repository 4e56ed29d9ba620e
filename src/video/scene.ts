import type { SkCanvas } from '@shopify/react-native-skia';

import { poseAt } from '../choreography/poseAt';
import type { Score } from '../choreography/score';
import type { Layout } from '../show/layout';
import { castOf } from '../show/newShow';
import type { PorchPumpkins } from '../show/porch';
import type { Look, Aspect } from '../show/render';
import type { Show } from '../show/show';
import { drawBodies } from '../stage/body/drawBodies';
import { drawStage } from '../stage/drawStage';
import { type FacePaint, createFacePaints, disposeFacePaints } from '../stage/facePaints';
import { lineUp, type Size } from '../stage/layout';
import { drawPorch } from '../stage/scenery/drawPorch';
import { buildPorch, disposePorch, type PorchSet } from '../stage/scenery/porch';
import { SCENE_SIZES } from '../stage/scenery/seating';
import type { SkiaApi } from '../stage/skia';

export interface SceneOptions {
  show: Pick<Show, 'pumpkins' | 'pumpkinCount'>;
  porchPumpkins: PorchPumpkins | null;
  look: Look;
  aspect: Aspect;
}

/** A show in one look and aspect, ready to draw. */
export interface VideoScene {
  size: Size;
  facePaints: FacePaint[];
  layout: Layout;
  porch: PorchSet | null;
}

/** Builds a scene that is sharp at `pixelWidth`. Hand it to `disposeScene` when done. */
export function buildScene(skia: SkiaApi, options: SceneOptions, pixelWidth: number): VideoScene {
  const { show, porchPumpkins, look, aspect } = options;
  const size = SCENE_SIZES[aspect];
  const cast = porchPumpkins ? castOf(porchPumpkins) : show;
  const pumpkins = cast.pumpkins.slice(0, cast.pumpkinCount);
  // The porch is aligned on a projector's wide picture, so other aspects line the faces up afresh.
  const aligned = aspect === 'landscape' ? porchPumpkins?.layout : undefined;
  const faces = pumpkins.map(({ face }) => face);
  const porch =
    look === 'porch' ? buildPorch(skia, aspect, pumpkins, pixelWidth / size.width) : null;
  return {
    size,
    facePaints: createFacePaints(skia, faces),
    layout: aligned ?? lineUp(pumpkins, pumpkins.length, size),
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
  const { facePaints, layout, porch } = scene;
  const poses = poseAt(score, tMs);
  if (porch) {
    drawPorch(canvas, porch, tMs);
    drawBodies(skia, canvas, { bodies: porch.bodies, facePaints, poses });
  } else {
    canvas.drawColor(Float32Array.of(0, 0, 0, 1));
    drawStage(skia, canvas, { facePaints, layout, poses });
  }
}

export function disposeScene({ facePaints, porch }: VideoScene): void {
  'worklet';
  disposeFacePaints(facePaints);
  if (porch) disposePorch(porch);
}
