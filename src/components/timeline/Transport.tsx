import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TIMELINE_HELP } from './help';
import { singersColor, singersName } from './singerMarks';
import { Timeline, type TimelineProps } from './Timeline';
import { useAtPlayhead } from './usePlayhead';
import { formatTime } from '../../lib/formatTime';
import { spanAt } from '../../lib/spans';
import { HelpButton } from '../../ui/HelpButton';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { colors, MAX_LABEL_SCALE, radius, space, TOUCH_SIZE } from '../../ui/theme';

const LABEL = { variant: 'labelMedium', maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;

interface Props extends TimelineProps {
  /** Whether Play is its screen's main action. */
  main?: boolean;
}

/** Play and pause, the timeline, and under it the time and who is singing. */
export function Transport({ main, ...timeline }: Props) {
  const { playing, play, pause } = timeline.playback;
  return (
    <View style={styles.transport}>
      <RoundButton
        emphasis={main ? 'main' : 'filled'}
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        onPress={playing ? pause : play}
      />
      <View style={styles.timeline}>
        <Timeline {...timeline} />
        <Readout {...timeline} />
      </View>
      <HelpButton topic={TIMELINE_HELP.timeline} />
    </View>
  );
}

/** As high as a transport, so that nothing moves when that takes its place. */
export function LoadingTransport() {
  return (
    <View>
      <View style={styles.emptyTimeline} />
      <QuietText {...LABEL}>Opening the show…</QuietText>
    </View>
  );
}

function Readout({ playback, analysis, cues }: TimelineProps) {
  const time = useAtPlayhead(playback, (tMs) => formatTime(Math.min(tMs, analysis.durationMs)));
  const cue = useAtPlayhead(playback, (tMs) => spanAt(cues, tMs));
  return (
    <View style={styles.readout}>
      <QuietText {...LABEL} style={styles.time}>
        {time}
      </QuietText>
      {cue && (
        <Text
          {...LABEL}
          numberOfLines={1}
          style={[styles.singers, { color: singersColor(cue.singers) }]}
        >
          {singersName(cue.singers)}
        </Text>
      )}
      <QuietText {...LABEL} style={styles.time}>
        {formatTime(analysis.durationMs)}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The help icon is much smaller than its button, whose padding may hang into the margin.
  transport: { flexDirection: 'row', marginRight: -space.m },
  timeline: { flex: 1, gap: space.xs, marginLeft: space.m },
  emptyTimeline: {
    height: TOUCH_SIZE,
    marginBottom: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  readout: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s },
  time: { fontVariant: ['tabular-nums'] },
  singers: { flexShrink: 1 },
});
