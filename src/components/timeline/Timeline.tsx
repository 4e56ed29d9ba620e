import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { BAR_PITCH } from './drawBars';
import { Playhead } from './Playhead';
import type { Range } from './range';
import { RangeFrame } from './RangeFrame';
import { useHandles } from './useHandles';
import { useAtPlayhead, usePlayhead } from './usePlayhead';
import { DRAG_SLOP, useScrubbing } from './useScrubbing';
import { Waveform } from './Waveform';
import type { Analysis } from '../../analysis/types';
import type { Cue } from '../../choreography/casting';
import { formatTime } from '../../lib/formatTime';
import { adjustable } from '../../ui/adjustable';
import { TOUCH_SIZE } from '../../ui/theme';
import type { Playback } from '../playback/usePlayback';

/** About one phrase for each swipe of a screen reader. */
const SWIPE_MS = 5000;

export interface TimelineProps {
  playback: Playback;
  analysis: Analysis;
  cues: readonly Cue[];
  /** Adds handles for choosing a part of the song. */
  range?: Range;
}

/** The whole song at a glance. Tap or drag it to seek. */
export function Timeline({ playback, analysis, cues, range }: TimelineProps) {
  const { durationMs } = analysis;
  const [width, setWidth] = useState(0);
  const measured = width > 0;
  const msPerPoint = durationMs / width;
  const scrubbing = useScrubbing(playback, durationMs);
  const handles = useHandles(range, durationMs);

  const second = useAtPlayhead(playback, (tMs) => Math.floor(tMs / 1000));
  const playhead = usePlayhead(playback);
  const atPlayhead = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(playhead.get() / msPerPoint, 0, width) }],
  }));

  const tap = Gesture.Tap()
    .enabled(measured)
    .runOnJS(true)
    .onStart(({ x }) => scrubbing.moveTo(x * msPerPoint));
  const drag = Gesture.Pan()
    .withTestId('timeline')
    .enabled(measured)
    .runOnJS(true)
    .activeOffsetX(DRAG_SLOP)
    .onStart(({ x }) => {
      handles.grabNear(x * msPerPoint, (TOUCH_SIZE / 2) * msPerPoint);
      if (!handles.isHeld()) scrubbing.hold();
    })
    .onUpdate(({ x }) => {
      if (handles.isHeld()) handles.drag(x * msPerPoint);
      else scrubbing.moveTo(x * msPerPoint);
    })
    .onEnd(({ x }) => {
      handles.release(x * msPerPoint);
      scrubbing.release();
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View
          {...adjustable({
            label: 'Timeline',
            value: second * 1000,
            step: SWIPE_MS,
            format: formatTime,
            onChange: scrubbing.moveTo,
          })}
        >
          <Waveform analysis={analysis} cues={cues} barMs={BAR_PITCH * msPerPoint} width={width} />
        </View>
        <Playhead style={atPlayhead} />
        {range && <RangeFrame range={range} durationMs={durationMs} onMoveEdge={handles.move} />}
      </View>
    </GestureDetector>
  );
}
