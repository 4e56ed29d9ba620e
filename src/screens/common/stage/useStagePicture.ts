import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Pose } from '../../../choreography/pose';
import type { Layout } from '../../../library/records/layout';
import type { Face } from '../../../library/records/pumpkin';
import { clockNow } from '../../../playback/clock';
import { type Lantern, lightLanterns, putOutLanterns } from '../../../stage/lantern';
import { recordStage } from '../../../stage/recordStage';
import { useLivePicture } from './useLivePicture';

export interface Scene {
  faces: readonly Face[];
  layout: Layout;
  /** A worklet, given `clockNow()`. Memoize it: all that it uses is copied to the UI thread. */
  posesAt: (nowMs: number) => Pose[];
}

/** The faces' lanterns, lit again only when a carving really changes. */
function useLanterns(faces: readonly Face[]): SharedValue<Lantern[]> {
  const lanterns = useSharedValue<Lantern[]>([]);
  const carvings = JSON.stringify(faces);
  useEffect(() => {
    const lit = lightLanterns(Skia, JSON.parse(carvings) as Face[]);
    // Both steps queue on the UI thread, so neither falls in the middle of a frame.
    scheduleOnUI(() => lanterns.set(lit));
    return () =>
      scheduleOnUI(() => {
        putOutLanterns(lanterns.get());
        lanterns.set([]);
      });
  }, [carvings, lanterns]);
  return lanterns;
}

/** The scene's picture, recorded anew on the UI thread for every frame while it is `active`. */
export function useStagePicture(
  { faces, layout, posesAt }: Scene,
  width: number,
  active: boolean,
): SharedValue<SkPicture> {
  const lanterns = useLanterns(faces);
  // Sent apart from the worklet, so that dragging a face doesn't copy the score again.
  const liveLayout = useSharedValue(layout);
  useEffect(() => liveLayout.set(layout), [liveLayout, layout]);

  const record = useCallback(() => {
    'worklet';
    const poses = posesAt(clockNow());
    return recordStage(Skia, { lanterns: lanterns.get(), layout: liveLayout.get(), poses }, width);
  }, [lanterns, liveLayout, posesAt, width]);
  return useLivePicture(record, active);
}
