import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import { fileAt } from './files';
import type { PlayerProps } from '../services/video';

/** The player pauses in the background, and is released when this unmounts. */
export function VideoPlayer({ path }: PlayerProps) {
  const player = useVideoPlayer(fileAt(path).uri, (created) => {
    created.loop = true;
    created.play();
  });
  // Android's default surface ignores its parent's rounded corners.
  return <VideoView player={player} surfaceType="textureView" style={styles.view} />;
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
