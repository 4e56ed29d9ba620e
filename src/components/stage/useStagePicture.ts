import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useLivePicture } from './useLivePicture';
import { easeCuts, NOTHING_SHOWN } from '../../choreography/easeCuts';
import type { Pose } from '../../choreography/pose';
import { clockNow } from '../../playback/clock';
import type { Layout } from '../../show/layout';
import type { Face } from '../../show/pumpkin';
import { type FacePaint, createFacePaints, disposeFacePaints } from '../../stage/facePaints';
import { recordStage } from '../../stage/recordStage';
import { useSameItems } from '../app/useSameItems';

export interface Scene {
  faces: readonly Face[];
  layout: Layout;
  /** A worklet, given `clockNow()`. Memoize it: all that it uses is copied to the UI thread. */
  posesAt: (nowMs: number) => Pose[];
}

/** The faces' paints, made again only when a carving changes. */
function useFacePaints(faces: readonly Face[]): SharedValue<FacePaint[]> {
  const facePaints = useSharedValue<FacePaint[]>([]);
  const carvings = useSameItems(faces);
  useEffect(() => {
    const made = createFacePaints(Skia, carvings);
    // Both steps queue on the UI thread, so neither falls in the middle of a frame.
    scheduleOnUI(() => facePaints.set(made));
    return () =>
      scheduleOnUI(() => {
        disposeFacePaints(facePaints.get());
        facePaints.set([]);
      });
  }, [carvings, facePaints]);
  return facePaints;
}

/** The scene's picture, recorded anew on the UI thread for every frame while it is `active`. */
export function useStagePicture(
  { faces, layout, posesAt }: Scene,
  width: number,
  active: boolean,
): SharedValue<SkPicture> {
  const facePaints = useFacePaints(faces);
  // Sent apart from the worklet, so that dragging a face doesn't copy the score again.
  const liveLayout = useSharedValue(layout);
  useEffect(() => liveLayout.set(layout), [liveLayout, layout]);
  const shown = useSharedValue(NOTHING_SHOWN);

  const record = useCallback(() => {
    'worklet';
    const nowMs = clockNow();
    shown.set(easeCuts(shown.get(), posesAt(nowMs), nowMs));
    const { poses } = shown.get();
    return recordStage(
      Skia,
      { facePaints: facePaints.get(), layout: liveLayout.get(), poses },
      width,
    );
  }, [facePaints, liveLayout, posesAt, shown, width]);
  return useLivePicture(record, active);
}
