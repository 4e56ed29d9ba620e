import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { BAR_PITCH } from '../../components/timeline/drawBars';
import { Playhead } from '../../components/timeline/Playhead';
import type { TimelineProps } from '../../components/timeline/Timeline';
import { usePlayhead } from '../../components/timeline/usePlayhead';
import { DRAG_SLOP, useScrubbing } from '../../components/timeline/useScrubbing';
import { Waveform } from '../../components/timeline/Waveform';
import { RoundButton } from '../../ui/RoundButton';
import { space } from '../../ui/theme';

/** Close enough to show the breath between two words. */
const BAR_MS = 75;
const MS_PER_POINT = BAR_MS / BAR_PITCH;

interface Props extends Omit<TimelineProps, 'range'> {
  onSplit: (tMs: number) => void;
}

/** A close-up of the voice that slides under a fixed playhead, and scissors that cut there. */
export function Splitter({ playback, analysis, cues, onSplit }: Props) {
  const [width, setWidth] = useState(0);
  const playhead = usePlayhead(playback);
  const scrollX = useDerivedValue(() => playhead.get() / MS_PER_POINT - width / 2);

  const scrubbing = useScrubbing(playback, analysis.durationMs);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_SLOP)
    .onStart(scrubbing.hold)
    .onChange(({ changeX }) => scrubbing.moveTo(playback.positionMs() - changeX * MS_PER_POINT))
    .onEnd(scrubbing.release);

  return (
    <View style={styles.splitter}>
      <RoundButton
        emphasis="filled"
        icon="content-cut"
        label="Split at the playhead"
        onPress={() => onSplit(playback.positionMs())}
      />
      <GestureDetector gesture={drag}>
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.closeUp}
        >
          <Waveform
            analysis={analysis}
            cues={cues}
            barMs={BAR_MS}
            width={width}
            scrollX={scrollX}
          />
          <Playhead style={styles.playhead} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  splitter: { flexDirection: 'row' },
  closeUp: { flex: 1, marginLeft: space.m },
  playhead: { left: '50%' },
});
