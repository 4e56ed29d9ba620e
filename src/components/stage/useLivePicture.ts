import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

/** A canvas reads its first picture on the JavaScript thread, so none is freed until it is old. */
const PICTURES_KEPT = 30;

/** A 120 Hz screen draws every other frame, which keeps a phone cool through a long night. */
const SHORTEST_FRAME_MS = 10;

/** What the memoized worklet `record` gives, on the UI thread, for every frame while `active`. */
export function useLivePicture(record: () => SkPicture, active: boolean): SharedValue<SkPicture> {
  const picture = useSharedValue(() => createPicture(() => {}));
  const shown = useSharedValue<SkPicture[]>([]);
  const drawnAt = useSharedValue(0);

  const drawFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      if (timestamp - drawnAt.get() < SHORTEST_FRAME_MS) return;
      drawnAt.set(timestamp);
      const kept = [...shown.get(), picture.get()];
      picture.set(record());
      if (kept.length > PICTURES_KEPT) kept.shift()?.dispose();
      shown.set(kept);
    },
    [drawnAt, picture, record, shown],
  );

  const frames = useFrameCallback(drawFrame, false);
  useEffect(() => frames.setActive(active), [frames, active]);
  return picture;
}
