import type { SkPicture } from '@shopify/react-native-skia';

import { drawStage, type StageFrame } from './drawStage';
import { STAGE } from './layout';
import type { SkiaApi } from './skia';

/** One frame of the stage at this width. The caller disposes of the picture. */
export function recordStage(skia: SkiaApi, frame: StageFrame, width: number): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.scale(width / STAGE.width, width / STAGE.width);
  drawStage(skia, canvas, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
