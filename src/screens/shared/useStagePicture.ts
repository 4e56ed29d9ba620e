import { createPicture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Pose } from '../../choreography/pose';
import type { Layout } from '../../library/records/layout';
import type { Face } from '../../library/records/pumpkin';
import { clockNow } from '../../playback/clock';
import { type Lantern, lightLanterns, putOutLanterns } from '../../stage/lantern';
import { recordStage } from '../../stage/recordStage';

export interface Scene {
  faces: readonly Face[];
  layout: Layout;
  /** A worklet, given `clockNow()`. Memoise it: all that it uses is copied to the UI thread. */
  posesAt: (nowMs: number) => Pose[];
}

/** A canvas reads its first picture on the JavaScript thread, so none is freed until it is old. */
const PICTURES_KEPT = 30;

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
  const liveLayout = useSharedValue(layout);
  const picture = useSharedValue(() => createPicture(() => {}));
  const recent = useSharedValue<SkPicture[]>([]);

  const drawFrame = useCallback(() => {
    'worklet';
    const frame = {
      lanterns: lanterns.get(),
      layout: liveLayout.get(),
      poses: posesAt(clockNow()),
    };
    const kept = recent.get();
    kept.push(picture.get());
    picture.set(recordStage(Skia, frame, width));
    if (kept.length > PICTURES_KEPT) kept.shift()?.dispose();
  }, [lanterns, liveLayout, picture, posesAt, recent, width]);

  const frames = useFrameCallback(drawFrame, false);
  useEffect(() => frames.setActive(active), [frames, active]);
  useEffect(() => liveLayout.set(layout), [liveLayout, layout]);
  return picture;
}
