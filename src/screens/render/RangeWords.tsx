import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { overlapping, type Span } from '../../lib/spans';
import type { TimedLine } from '../../lyrics/timedLines';
import { colors, space } from '../../ui/theme';

const WORDS_SHOWN = 4;

/** The first and the last words that are sung in a range. */
export function RangeWords({ lines, range }: { lines: TimedLine[]; range: Span }) {
  const words = overlapping(lines, range)
    .flatMap((line) => overlapping(line.words, range))
    .map(({ text }) => text);
  if (words.length === 0) return null;

  return (
    <View style={styles.row}>
      <Text variant="bodySmall" numberOfLines={1} style={styles.words}>
        {words.slice(0, WORDS_SHOWN).join(' ')}…
      </Text>
      <Text variant="bodySmall" numberOfLines={1} ellipsizeMode="head" style={styles.words}>
        …{words.slice(-WORDS_SHOWN).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.l, marginTop: space.xs },
  words: { flexShrink: 1, color: colors.lantern },
});
