import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { formatStart } from './formatSeconds';
import type { RowProps } from './PartList';
import { SingerToggles } from './SingerToggles';
import { singersDuring } from '../../choreography/casting';
import { singersName } from '../../components/timeline/singerMarks';
import type { Span } from '../../lib/spans';
import { absentSingers } from '../../show/singers';
import { QuietText } from '../../ui/QuietText';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';
import { useLargeText } from '../../ui/useLargeText';

interface Props extends RowProps<Span & { singers: number[] }> {
  /** What a screen reader calls it: "Line 3". */
  name: string;
  words: string;
  /** Quieter text after the words, such as a translation. */
  aside: string;
  unsure?: boolean;
  /** Left out for a part that can't be given to anyone. */
  onAssign?: (singers: number[]) => void;
}

/** A lyric line or a phrase: tap it to hear it, and choose who sings it. */
export function PartRow({ name, words, aside, unsure, onAssign, ...row }: Props) {
  const { part, number, current, controls } = row;
  const { cues, pumpkinCount, playback, selected, select } = controls;
  const largeText = useLargeText();
  const time = formatStart(part.startMs);
  const absent = absentSingers(part.singers, pumpkinCount);

  function playFromHere() {
    playback.seek(part.startMs);
    playback.play();
    select(number);
  }

  return (
    <View style={[styles.row, current && styles.current, number === selected && styles.selected]}>
      <View style={styles.parts}>
        <Tappable
          borderless
          role="button"
          aria-label={`Play from ${name}`}
          aria-valuetext={[time, unsure && 'Unsure', words, aside].filter(Boolean).join(', ')}
          aria-selected={current}
          onPress={playFromHere}
          style={[styles.play, largeText && styles.widePlay]}
        >
          <View style={styles.words}>
            <Text variant="labelMedium" style={[styles.time, current && styles.currentTime]}>
              {time}
              {unsure && (
                <Text variant="labelMedium" style={styles.unsure}>
                  {' '}
                  · Unsure
                </Text>
              )}
            </Text>
            {words !== '' && <Text variant="bodyMedium">{words}</Text>}
            {aside !== '' && <QuietText variant="bodyMedium">{aside}</QuietText>}
          </View>
        </Tappable>
        {onAssign && (
          <SingerToggles
            name={name}
            chosen={part.singers}
            singing={singersDuring(cues, part)}
            pumpkinCount={pumpkinCount}
            onChange={onAssign}
          />
        )}
      </View>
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
  row: {
    marginHorizontal: space.s,
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: 'transparent',
  },
  current: { backgroundColor: colors.card },
  selected: { borderColor: colors.edge },
  // The toggles drop under the words when they would leave them less than their basis.
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  play: {
    flexGrow: 1,
    flexBasis: 96,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    borderRadius: radius.small,
  },
  widePlay: { flexBasis: 192 },
  words: { paddingHorizontal: space.s, paddingVertical: space.xs },
  time: { color: colors.mist, fontVariant: ['tabular-nums'] },
  currentTime: { color: colors.lantern },
  unsure: { color: colors.danger },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.s },
  warningText: { flex: 1, color: colors.danger },
});
