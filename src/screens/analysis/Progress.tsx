import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ANALYSIS_HELP } from './help';
import type { AnalysisProgress } from '../../analysis/analyzeSong';
import { FacePicture } from '../../components/stage/FacePicture';
import { clamp } from '../../lib/curves';
import { DEFAULT_PUMPKINS } from '../../show/characters';
import { HelpButton } from '../../ui/HelpButton';
import { ProgressLine } from '../../ui/ProgressLine';
import { colors, radius, space } from '../../ui/theme';

const STAGES = {
  separating: { step: 1, label: 'Separating vocals…' },
  shaping: { step: 2, label: 'Finding mouth shapes…' },
};
const STEP_COUNT = Object.keys(STAGES).length;

/** They light up one after another as the analysis goes on. */
const LANTERNS = DEFAULT_PUMPKINS.slice(0, 3);
const UNLIT_OPACITY = 0.15;

export function Progress({ title, progress }: { title: string; progress: AnalysisProgress }) {
  const { step, label } = STAGES[progress.stage];
  const litCount = ((step - 1 + progress.fraction) / STEP_COUNT) * LANTERNS.length;
  const opacityOf = (index: number) => clamp(litCount - index, UNLIT_OPACITY, 1);

  return (
    <View style={styles.progress}>
      <View style={styles.lanterns}>
        {LANTERNS.map(({ face }, index) => (
          <View key={index} style={{ opacity: opacityOf(index) }}>
            <FacePicture face={face} size={92} />
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.heading]}>
        <Text
          variant="titleLarge"
          role="heading"
          accessibilityLiveRegion="polite"
          style={styles.fill}
        >
          {label}
        </Text>
        <HelpButton topic={ANALYSIS_HELP.analysis} />
      </View>
      <ProgressLine key={step} label={label} progress={progress.fraction} />
      <View style={styles.row}>
        <Text variant="bodyMedium" numberOfLines={1} style={[styles.quiet, styles.fill]}>
          {title}
        </Text>
        <Text variant="bodyMedium" style={styles.quiet}>
          Step {step} of {STEP_COUNT} · {Math.round(progress.fraction * 100)}%
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.s },
  lanterns: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: space.m,
    borderRadius: radius.large,
    backgroundColor: colors.stage,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  heading: { marginRight: -space.m },
  fill: { flex: 1 },
  quiet: { color: colors.mist, fontVariant: ['tabular-nums'] },
});
