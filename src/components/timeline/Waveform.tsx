import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { type Bars, drawBars } from './drawBars';
import { singersColor } from './singerMarks';
import type { Analysis } from '../../analysis/types';
import type { Cue } from '../../choreography/casting';
import { barLevels, barSpans } from '../../lyrics/voiceBars';
import { colors, radius, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  analysis: Analysis;
  cues: readonly Cue[];
  /** How much of the song one bar stands for. */
  barMs: number;
  /** Zero until it has been measured. */
  width: number;
  /** How far the bars have moved to the left, in points. */
  scrollX?: DerivedValue<number>;
}

/** The voice as bars, with each phrase in its singer's color. */
export const Waveform = memo(function Waveform({ analysis, cues, barMs, width, scrollX }: Props) {
  const levels = useMemo(() => barLevels(analysis.mouth.openness, barMs), [analysis, barMs]);
  const bars = useMemo<Bars>(
    () => ({
      levels,
      cueIndexes: barSpans(cues, barMs, levels.length),
      cueColors: cues.map((cue) => singersColor(cue.singers)),
    }),
    [levels, cues, barMs],
  );

  // Two widths are recorded at a time, so that most frames only slide the picture.
  const page = useDerivedValue(() =>
    scrollX && width > 0 ? Math.floor(scrollX.get() / width) : 0,
  );
  const picture = useDerivedValue(() => {
    const left = page.get() * width;
    return createPicture((canvas) => drawBars(canvas, bars, left, left + 2 * width, TOUCH_SIZE));
  });
  const transform = useDerivedValue(() => [{ translateX: -(scrollX?.get() ?? 0) }]);

  return (
    <View style={styles.well}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  well: {
    height: TOUCH_SIZE,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  canvas: { flex: 1 },
});
