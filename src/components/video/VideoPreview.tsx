import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Score } from '../../choreography/score';
import type { Look, Aspect } from '../../show/render';
import type { Show } from '../../show/show';
import { recordPicture } from '../../stage/recordPicture';
import { buildScene, disposeScene, drawScene, type VideoScene } from '../../video/scene';
import { usePorchPumpkins } from '../stage/useStaging';

interface Props {
  show: Show;
  score: Score;
  look: Look;
  aspect: Aspect;
  /** The moment of the song to show. */
  tMs: DerivedValue<number>;
  width: number;
}

function useScene({ show, look, aspect, width }: Props) {
  const porchPumpkins = usePorchPumpkins();
  const scene = useSharedValue<VideoScene | null>(null);
  useEffect(() => {
    const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
    const built = buildScene(Skia, { show, porchPumpkins, look, aspect }, pixelWidth);
    // Both steps queue on the UI thread, so neither falls in the middle of a frame.
    scheduleOnUI(() => scene.set(built));
    return () =>
      scheduleOnUI(() => {
        scene.set(null);
        disposeScene(built);
      });
  }, [look, porchPumpkins, scene, aspect, show, width]);
  return scene;
}

/** What a video will show, drawn on the UI thread. It goes in a `<VideoFrame>`. */
export function VideoPreview(props: Props) {
  const { score, tMs, width } = props;
  const scene = useScene(props);

  const picture = useDerivedValue(() => {
    const current = scene.get();
    const atMs = tMs.get();
    return recordPicture(Skia, (canvas) => {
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
