import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { RowProps } from './PartList';
import { SingerToggles } from './SingerToggles';
import { singersDuring } from '../../choreography/casting';
import { singersName } from '../../components/timeline/singerMarks';
import { formatTime } from '../../lib/formatTime';
import type { Span } from '../../lib/spans';
import { absentSingers } from '../../show/singers';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props extends Omit<RowProps<Span & { singers: number[] }>, 'number'> {
  /** What a screen reader calls it: "Line 3". */
  name: string;
  words: string;
  /** Quieter text after the words, such as a translation. */
  aside: string;
  /** Left out for a part that can't be given to anyone. */
  onAssign?: (singers: number[]) => void;
  /** Buttons after the words. */
  children?: ReactNode;
}

/** A lyric line or a phrase: tap it to hear it, and choose who sings it. */
export function PartRow({
  name,
  part,
  words,
  aside,
  current,
  rehearsal,
  onAssign,
  children,
}: Props) {
  const { cues, pumpkinCount, playback } = rehearsal;
  const time = `${formatTime(part.startMs)}.${Math.floor(part.startMs / 100) % 10}`;
  const absent = absentSingers(part.singers, pumpkinCount);

  function playFromHere() {
    playback.seek(part.startMs);
    playback.play();
  }

  return (
    <View style={[styles.row, current && styles.current]}>
      <View style={styles.heading}>
        <Tappable
          borderless
          role="button"
          aria-label={`Play from ${name}`}
          aria-valuetext={[time, words, aside].filter(Boolean).join(', ')}
          aria-selected={current}
          onPress={playFromHere}
          style={styles.play}
        >
          <View style={styles.line}>
            <Text variant="labelMedium" style={[styles.time, current && styles.currentTime]}>
              {time}
            </Text>
            <View style={styles.words}>
              {words !== '' && <Text variant="bodyLarge">{words}</Text>}
              {aside !== '' && (
                <Text variant="bodyMedium" style={styles.aside}>
                  {aside}
                </Text>
              )}
            </View>
          </View>
        </Tappable>
        {children}
      </View>
      {onAssign && (
        <SingerToggles
          name={name}
          chosen={part.singers}
          singing={singersDuring(cues, part)}
          pumpkinCount={pumpkinCount}
          onChange={onAssign}
        />
      )}
      {onAssign && absent.length > 0 && (
        <View style={styles.warning}>
          <Icon source="alert" size={16} color={colors.danger} />
          <Text variant="labelMedium" style={styles.warningText}>
            {singersName(absent)} {absent.length === 1 ? "isn't" : "aren't"} on stage
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.s, paddingBottom: space.s, borderRadius: radius.large },
  current: { backgroundColor: colors.porch },
  heading: { flexDirection: 'row', alignItems: 'center' },
  play: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE, borderRadius: radius.large },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.m, padding: space.s },
  time: { color: colors.mist, fontVariant: ['tabular-nums'] },
  currentTime: { color: colors.lantern },
  words: { flex: 1 },
  aside: { color: colors.mist },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.s },
  warningText: { flex: 1, color: colors.danger },
});
