import { useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { type PromptLine, promptsOf } from '../../karaoke/prompter';
import type { SingAlong } from '../../karaoke/singAlong';
import { countStarted } from '../../lib/spans';
import { colors, HEADING_FONT } from '../../ui/theme';

/** Larger text than this would push the controls off a small phone. */
const MAX_FONT_SCALE = 1.3;

/** Room for two rows and the next line, so that the controls below never jump. */
const HEIGHT = 100;

interface Props {
  lines: PromptLine[];
  singAlong: SingAlong;
}

/** Lights each syllable as it is due, above the line that comes next. */
export function Teleprompter({ lines, singAlong }: Props) {
  const { fontScale } = useWindowDimensions();
  const { offsetMs } = useSingle(useApp().library.settings);
  const prompts = useMemo(() => promptsOf(lines), [lines]);
  const prompt = useSyncExternalStore(singAlong.subscribe, () =>
    singAlong.positionMs() > 0
      ? prompts[countStarted(prompts, singAlong.positionMs() - offsetMs) - 1]
      : prompts[0],
  );
  if (!prompt) return null;

  const { sung, unsung, next } = prompt;
  return (
    <View style={[styles.prompter, { height: HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) }]}>
      <Text
        variant="titleLarge"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.line}
      >
        <Text testID="lit words" style={styles.sung}>
          {sung}
        </Text>
        {unsung}
      </Text>
      <Text
        variant="bodyLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.line, styles.next]}
      >
        {next}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompter: { justifyContent: 'center' },
  line: { textAlign: 'center' },
  sung: { fontFamily: HEADING_FONT, color: colors.lantern },
  next: { color: colors.mist },
});
