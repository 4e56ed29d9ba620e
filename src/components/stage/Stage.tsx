import { Canvas, Picture } from '@shopify/react-native-skia';
import { createContext, use, useMemo, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Scene, useStagePicture } from './useStagePicture';
import type { Placement } from '../../show/layout';
import { sizeOf, STAGE } from '../../stage/layout';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { colors, radius } from '../../ui/theme';

export interface StageProps extends Scene {
  onPressFace?: (pumpkin: number) => void;
  /** Fills its parent, letterboxed and with square corners. */
  fill?: boolean;
}

/** False while a stage's screen is covered by another. */
export const StageInFront = createContext(true);

const ASPECT = STAGE.width / STAGE.height;

function boxOver(placement: Placement, mirrored: boolean): ViewStyle {
  const { width, height } = sizeOf(placement);
  const x = mirrored ? STAGE.width - placement.x : placement.x;
  return {
    left: `${(100 * (x - width / 2)) / STAGE.width}%`,
    top: `${(100 * (placement.y - height / 2)) / STAGE.height}%`,
    width: `${(100 * width) / STAGE.width}%`,
    height: `${(100 * height) / STAGE.height}%`,
  };
}

/** Live faces on black. They are drawn on the UI thread, and only while their screen is in front. */
export function Stage({ onPressFace, fill = false, ...scene }: StageProps) {
  const [width, setWidth] = useState(0);
  const inFront = use(StageInFront);
  const picture = useStagePicture(scene, width, inFront && width > 0);
  // New children would make the canvas start its drawing over.
  const drawing = useMemo(() => <Picture picture={picture} />, [picture]);

  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setWidth(Math.min(layout.width, layout.height * ASPECT));

  return (
    <View
      testID="stage"
      onLayout={fit}
      style={[styles.stage, fill ? styles.filling : styles.framed]}
    >
      <View style={[styles.picture, fill && { width }]}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          {drawing}
        </Canvas>
        {onPressFace &&
          scene.layout.placements.map((placement, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={`Edit pumpkin ${index + 1}`}
              onPress={ignoringDoubleTaps(() => onPressFace(index + 1))}
              style={({ pressed }) => [
                styles.face,
                boxOver(placement, scene.layout.mirrored),
                pressed && styles.pressed,
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.stage,
  },
  framed: { width: '100%', aspectRatio: ASPECT, borderRadius: radius.large },
  filling: { flex: 1, alignSelf: 'stretch' },
  picture: { width: '100%', aspectRatio: ASPECT },
  canvas: { flex: 1, pointerEvents: 'none' },
  face: { position: 'absolute', borderRadius: radius.large },
  pressed: { borderWidth: 1, borderColor: colors.lantern },
});
