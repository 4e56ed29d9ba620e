import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';

import type { Obstacle } from './clearSpot';
import { useClearSpot } from './useClearSpot';
import { colors, MAX_LABEL_SCALE, space } from '../../ui/theme';

const WIDTHS = [320, 600, 160];
const TALLEST_SHARE = 0.8;

// The text's size is reckoned and not measured, to try each width. What doesn't fit scrolls.
const LETTER_WIDTH = 7;
const LINE_HEIGHT = 16;

/** A few dim lines, wherever they cover the least. */
export function Caption({ lines, obstacles }: { lines: string[]; obstacles: Obstacle[] }) {
  const screen = useWindowDimensions();
  const textScale = Math.min(screen.fontScale, MAX_LABEL_SCALE);
  const sizes = WIDTHS.map((width) => {
    const rows = lines
      .flatMap((line) => line.split('\n'))
      .reduce(
        (sum, { length }) => sum + 1 + Math.floor((length * LETTER_WIDTH * textScale) / width),
        0,
      );
    const height = rows * LINE_HEIGHT * textScale + 2 * space.xs;
    return { width, height: Math.min(height, TALLEST_SHARE * screen.height) };
  });
  const spot = useClearSpot(sizes, obstacles);

  return (
    <ScrollView
      testID="caption"
      style={[styles.caption, spot]}
      contentContainerStyle={styles.lines}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.line}
        >
          {line}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute' },
  lines: { alignItems: 'center', padding: space.xs },
  line: {
    textAlign: 'center',
    lineHeight: LINE_HEIGHT,
    color: colors.dim,
    backgroundColor: colors.stage,
    fontVariant: ['tabular-nums'],
  },
});
