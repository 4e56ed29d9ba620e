import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { FaceFrame } from './faceFrames';
import { HANDLE_REACH } from './grip';
import { colors, radius } from '../../ui/theme';

const HANDLE_SIZE = 8;
const BADGE_SIZE = 20;

interface Props {
  pumpkin: number;
  frame: FaceFrame;
  /** Screen points to a stage unit. */
  scale: number;
  chosen: boolean;
}

export function FaceOutline({ pumpkin, frame, scale, chosen }: Props) {
  const color = chosen ? colors.dimLantern : colors.dim;
  const width = frame.width * scale;
  const height = frame.height * scale;
  const box = {
    left: frame.x * scale - width / 2,
    top: frame.y * scale - height / 2,
    width,
    height,
    transform: [{ rotate: `${frame.rotationDeg}deg` }],
  };
  const borderRadius = Math.min(width, height) / 3;
  // The middle of the rounded corner.
  const corner = borderRadius * (1 - Math.SQRT1_2) - BADGE_SIZE / 2;
  const handles = [
    { left: width / 2, top: -HANDLE_REACH },
    { left: width + HANDLE_REACH, top: height / 2 },
    { left: width / 2, top: height + HANDLE_REACH },
    { left: -HANDLE_REACH, top: height / 2 },
  ];

  return (
    <View style={[styles.frame, box]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.line,
          !chosen && styles.dashed,
          { borderColor: color, borderRadius },
        ]}
      />
      <View style={[styles.badge, styles.line, { left: corner, top: corner, borderColor: color }]}>
        <Text variant="labelMedium" allowFontScaling={false} style={{ color }}>
          {pumpkin}
        </Text>
      </View>
      {chosen && handles.map((place, index) => <View key={index} style={[styles.handle, place]} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  line: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.stage,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.dimLantern,
  },
});
