import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { SkiaApi } from './skia';

/**
 * For pictures made in every frame. Skia's `createPicture` leaves its recorder to the garbage
 * collector, which on a phone counts each one as a megabyte.
 */
export function recordPicture(skia: SkiaApi, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
