import { Canvas, Image, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { openImageFile } from '../../stage/drawImageFile';

/** A frame that a job has drawn. It goes in a `<VideoFrame>`. */
export function LatestFrame({ jpeg, width }: { jpeg: Uint8Array; width: number }) {
  const image = useMemo(() => openImageFile(Skia, jpeg), [jpeg]);
  // A video shows a hundred of these, of 8 MB each at 1080p.
  useEffect(() => () => image.dispose(), [image]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Image image={image} width={width} height={(width * image.height()) / image.width()} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
