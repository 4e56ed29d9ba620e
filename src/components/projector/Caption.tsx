import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';

import type { Box, Obstacle } from './clearSpot';
import { useClearSpot } from './useClearSpot';
import { colors, MAX_LABEL_SCALE, space } from '../../ui/theme';

const WIDTHS = [320, 600, 160];
const TALLEST_SHARE = 0.8;

// The text's size is reckoned and not measured, to try each width. What doesn't fit scrolls.
const LETTER_WIDTH = 7;
const LINE_HEIGHT = 16;

/** What a row loses to a word that wraps. */
const RAGGED_WIDTH = 32;

interface Props {
  lines: string[];
  obstacles: Obstacle[];
  beside?: Box;
}

/** A few dim lines, wherever they cover the least. */
export function Caption({ lines, obstacles, beside }: Props) {
  const screen = useWindowDimensions();
  const textScale = Math.min(screen.fontScale, MAX_LABEL_SCALE);
  const sizes = WIDTHS.map((width) => {
    const lettersInRow = (width - RAGGED_WIDTH) / (LETTER_WIDTH * textScale);
    const rows = lines
      .flatMap((line) => line.split('\n'))
      .reduce((sum, { length }) => sum + Math.ceil(length / lettersInRow), 0);
    const height = rows * LINE_HEIGHT * textScale + 2 * space.xs;
    return { width, height: Math.min(height, TALLEST_SHARE * screen.height) };
  });
  const spot = useClearSpot(sizes, obstacles, beside);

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
