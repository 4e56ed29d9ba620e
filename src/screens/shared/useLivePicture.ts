import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

/** A canvas reads its first picture on the JavaScript thread, so none is freed until it is old. */
const PICTURES_KEPT = 30;

/** What the memoised worklet `record` gives, on the UI thread, for every frame while `active`. */
export function useLivePicture(record: () => SkPicture, active: boolean): SharedValue<SkPicture> {
  const picture = useSharedValue(() => createPicture(() => {}));
  const shown = useSharedValue<SkPicture[]>([]);

  const drawFrame = useCallback(() => {
    'worklet';
    const kept = [...shown.get(), picture.get()];
    picture.set(record());
    if (kept.length > PICTURES_KEPT) kept.shift()?.dispose();
    shown.set(kept);
  }, [picture, record, shown]);

  const frames = useFrameCallback(drawFrame, false);
  useEffect(() => frames.setActive(active), [frames, active]);
  return picture;
}
