import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { FaceFrame } from './grip';
import { BADGE_SIZE, PumpkinBadge } from './PumpkinBadge';
import { radius, singerColor } from '../../ui/theme';

const HANDLE_SIZE = 14;

const HANDLES: ViewStyle[] = [
  { left: '50%', top: 0 },
  { left: '100%', top: '50%' },
  { left: '50%', top: '100%' },
  { left: 0, top: '50%' },
];

interface Props {
  pumpkin: number;
  frame: FaceFrame;
  /** Screen points to a stage unit. */
  scale: number;
  chosen: boolean;
}

export function FaceOutline({ pumpkin, frame, scale, chosen }: Props) {
  const color = singerColor(pumpkin);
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

  return (
    <View style={[styles.placed, box]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          chosen ? styles.chosenLine : styles.line,
          { borderColor: color, borderRadius },
        ]}
      />
      <View style={[styles.placed, { left: corner, top: corner }]}>
        <PumpkinBadge pumpkin={pumpkin} />
      </View>
      {chosen &&
        HANDLES.map((place, index) => (
          <View key={index} style={[styles.handle, place, { backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', pointerEvents: 'none' },
  line: { borderWidth: 1.5, borderStyle: 'dashed' },
  chosenLine: { borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: radius.round,
  },
});
