import { Canvas, Image, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

/** A frame that a job has drawn. It goes in a `<VideoFrame>`. */
export function LatestFrame({ jpeg, width }: { jpeg: Uint8Array; width: number }) {
  const image = useMemo(() => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)), [jpeg]);
  if (!image) return null;
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Image image={image} width={width} height={(width * image.height()) / image.width()} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
