import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { poseAt } from '../../choreography/poseAt';
import { useApp } from '../../components/app/useApp';
import type { Playback } from '../../components/playback/usePlayback';
import { usePlayhead } from '../../components/timeline/usePlayhead';
import { recordPicture } from '../../stage/recordPicture';
import { viewAt } from '../../video/camera/views';
import type { SceneOptions } from '../../video/composition';
import type { RenderRequest } from '../../video/request';
import {
  buildScene,
  disposeScene,
  drawBackdrop,
  drawForeground,
  type SceneFiles,
  type VideoScene,
} from '../../video/scene';
import { motionOf, sceneOf, type Subject } from '../../video/subject';
import { readSceneFiles } from '../../video/videoFiles';

/** A phone's screen is dense enough to hide the rest of a close-up's softness. */
const PAINTED_ZOOM = 1.3;

interface Props {
  subject: Subject;
  request: RenderRequest;
  playback: Playback;
  width: number;
}

function useSceneFiles(showId: string | null) {
  const { services } = useApp();
  const [files, setFiles] = useState<SceneFiles>();
  useEffect(() => {
    readSceneFiles(services, showId).then(setFiles, console.warn);
  }, [services, showId]);
  return files;
}

function useScene(options: SceneOptions, files: SceneFiles | undefined, width: number) {
  const scene = useSharedValue<VideoScene | null>(null);
  useEffect(() => {
    if (!files) return;
    const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
    const built = buildScene(Skia, options, files, { pixelWidth, zoom: PAINTED_ZOOM });
    // Both steps queue on the UI thread, so neither falls in the middle of a frame.
    scheduleOnUI(() => scene.set(built));
    return () =>
      scheduleOnUI(() => {
        scene.set(null);
        disposeScene(built);
      });
  }, [files, options, scene, width]);
  return scene;
}

/** What a video will show, drawn on the UI thread. It goes in a `<VideoFrame>`. */
export function VideoPreview({ subject, request, playback, width }: Props) {
  const { showId, look, aspect, title, names, captions, camera, startMs, endMs } = request;
  const options = useMemo(
    () => sceneOf(subject, { look, aspect, title, names, captions }),
    [aspect, captions, look, names, subject, title],
  );
  const { range, score, shots } = useMemo(
    () => motionOf(subject, options, { camera, startMs, endMs }),
    [camera, endMs, options, startMs, subject],
  );
  const scene = useScene(options, useSceneFiles(showId), width);
  const playhead = usePlayhead(playback);
  const { playing } = playback;

  const picture = useDerivedValue(() => {
    const current = scene.get();
    const tMs = playhead.get();
    return recordPicture(Skia, (canvas) => {
      if (!current) return;
      const view = viewAt(shots, tMs);
      const poses = poseAt(score, tMs, playing ? undefined : tMs);
      canvas.scale(width / current.size.width, width / current.size.width);
      drawBackdrop(canvas, current, view);
      drawForeground(Skia, canvas, current, { view, poses, range, tMs });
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
