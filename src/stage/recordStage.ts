import type { SkPicture } from '@shopify/react-native-skia';

import { drawStage, type StageFrame } from './drawStage';
import { STAGE } from './layout';
import { recordPicture } from './recordPicture';
import type { SkiaApi } from './skia';

/** One frame of the stage at this width. The caller disposes of the picture. */
export function recordStage(skia: SkiaApi, frame: StageFrame, width: number): SkPicture {
  'worklet';
  return recordPicture(skia, (canvas) => {
    canvas.scale(width / STAGE.width, width / STAGE.width);
    drawStage(skia, canvas, frame);
  });
}
