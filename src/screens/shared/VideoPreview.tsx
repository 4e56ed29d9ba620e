import { useIsFocused } from '@react-navigation/native';
import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import {
  type SharedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Analysis } from '../../analysis/types';
import type { Look, Shape } from '../../library/records/render';
import type { Show } from '../../library/records/show';
import { clockNow, type ClockReading, positionAt } from '../../playback/clock';
import { buildScene, disposeScene, drawScene, type VideoScene } from '../../video/scene';
import { useApp } from './useApp';
import { useScore } from './useScore';
import { useSingle } from './useStored';

interface Props {
  show: Show;
  analysis: Analysis;
  look: Look;
  shape: Shape;
  clock: SharedValue<ClockReading>;
  width: number;
}

function useScene({ show, look, shape, width }: Props) {
  const porchLayout = useSingle(useApp().library.porch).layout;
  const scene = useSharedValue<VideoScene | null>(null);
  useEffect(() => {
    const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
    const built = buildScene(Skia, { show, porchLayout, look, shape }, pixelWidth);
    scheduleOnUI(() => scene.set(built));
    return () =>
      scheduleOnUI(() => {
        scene.set(null);
        disposeScene(built);
      });
  }, [look, porchLayout, scene, shape, show, width]);
  return scene;
}

/** The clock's time, which changes only while the song plays or is scrubbed. */
function useSongTime(clock: SharedValue<ClockReading>) {
  const focused = useIsFocused();
  const tMs = useSharedValue(0);
  const tick = useCallback(() => {
    'worklet';
    tMs.set(positionAt(clock.get(), clockNow()));
  }, [clock, tMs]);
  const frames = useFrameCallback(tick, false);
  useEffect(() => frames.setActive(focused), [focused, frames]);
  return tMs;
}

/** What a video will show at the clock's time, drawn on the UI thread. It goes in a `<VideoFrame>`. */
export function VideoPreview(props: Props) {
  const { show, analysis, clock, width } = props;
  const score = useScore(show, analysis);
  const scene = useScene(props);
  const tMs = useSongTime(clock);

  const picture = useDerivedValue(() => {
    const current = scene.get();
    const atMs = tMs.get();
    return createPicture((canvas) => {
      if (!current) return;
      canvas.scale(width / current.size.width, width / current.size.width);
      drawScene(Skia, canvas, current, score, atMs);
    });
  });
  const drawing = useMemo(() => <Picture picture={picture} />, [picture]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      {drawing}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
