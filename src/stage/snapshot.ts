import type { ImageFormat, SkCanvas } from '@shopify/react-native-skia';

import { drawStage } from './drawStage';
import { createFacePaints, disposeFacePaints } from './facePaints';
import type { Size } from './layout';
import { paintImage } from './paintImage';
import type { SkiaApi } from './skia';
import type { Pose } from '../choreography/pose';
import type { Placement } from '../show/layout';
import type { Face } from '../show/pumpkin';

const QUALITY = 88;

type Spot = Pick<Placement, 'x' | 'y' | 'size'>;

/** Draws one upright face, for a still picture. */
export function drawPortrait(
  skia: SkiaApi,
  canvas: SkCanvas,
  face: Face,
  pose: Pose,
  spot: Spot,
  glow = 1,
): void {
  const facePaints = createFacePaints(skia, [face]);
  const placements = [{ ...spot, stretch: 1, rotationDeg: 0 }];
  const layout = { placements, brightness: 1, glow, mirrored: false };
  drawStage(skia, canvas, { facePaints, layout, poses: [pose] });
  disposeFacePaints(facePaints);
}

/** What `draw` draws on a clear ground, as an image file in base64. */
export function snapshot(
  skia: SkiaApi,
  size: Size,
  format: ImageFormat,
  draw: (canvas: SkCanvas) => void,
): string {
  const image = paintImage(skia, size, draw);
  const encoded = image.encodeToBase64(format, QUALITY);
  image.dispose();
  return encoded;
}
