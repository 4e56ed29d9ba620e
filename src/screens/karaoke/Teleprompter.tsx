import { useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useOffset } from '../../components/playback/useOffset';
import { COUNT_IN, type PromptLine, promptsOf } from '../../karaoke/prompter';
import type { SingAlong } from '../../karaoke/singAlong';
import { countStarted } from '../../lib/spans';
import { colors, HEADING_FONT, radius, space } from '../../ui/theme';

/** The room, in squares of the font's size, that a long line, the next and the count-in need. */
const AREA_IN_EMS = 95;

interface Props {
  lines: PromptLine[];
  singAlong: SingAlong;
}

/** Lights each word as it is due, above the line that comes next, as large as its parent allows. */
export function Teleprompter({ lines, singAlong }: Props) {
  const { offsetMs } = useOffset();
  const [{ width, height }, setRoom] = useState({ width: 320, height: 120 });
  const prompts = useMemo(() => promptsOf(lines), [lines]);
  const prompt = useSyncExternalStore(singAlong.subscribe, () =>
    singAlong.positionMs() > 0
      ? prompts[countStarted(prompts, singAlong.positionMs() - offsetMs) - 1]
      : prompts[0],
  );
  if (!prompt) return null;

  const { sung, unsung, next, countIn } = prompt;
  const em = Math.max(1, Math.floor(Math.sqrt((width * height) / AREA_IN_EMS)));
  const dot = { width: em / 3, height: em / 3 };
  return (
    <View style={styles.prompter} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.dots, { height: dot.height }]}>
        {COUNT_IN.map((count) => (
          <View key={count} style={[styles.dot, dot, count > countIn && styles.counted]} />
        ))}
      </View>
      <Text adjustsFontSizeToFit allowFontScaling={false} style={[styles.line, { fontSize: em }]}>
        <Text testID="lit words" style={styles.sung}>
          {sung}
        </Text>
        {unsung}
      </Text>
      <Text
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.next, { fontSize: 0.7 * em, marginTop: em / 8 }]}
      >
        {next}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompter: { flex: 1 },
  dots: { flexDirection: 'row-reverse', justifyContent: 'center', gap: space.s },
  dot: { borderRadius: radius.round, backgroundColor: colors.lantern },
  counted: { opacity: 0 },
  line: { flexShrink: 1, textAlign: 'center', fontFamily: HEADING_FONT },
  sung: { fontFamily: HEADING_FONT, color: colors.lantern },
  next: { textAlign: 'center', color: colors.mist },
});
