import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ANALYSIS_HELP } from './help';
import { describeAnalysis } from '../../components/show/describeAnalysis';
import { FacePicture } from '../../components/stage/FacePicture';
import { clamp } from '../../lib/curves';
import { DEFAULT_PUMPKINS } from '../../show/characters';
import type { AnalysisStatus } from '../../songs/analysisQueue';
import { HelpButton } from '../../ui/HelpButton';
import { CaptionedProgress } from '../../ui/ProgressLine';
import { colors, radius, space } from '../../ui/theme';

/** They light up one after another as the analysis goes on. */
const PUMPKINS = DEFAULT_PUMPKINS.slice(0, 3);
const UNLIT_OPACITY = 0.15;

export function Progress({ title, status }: { title: string; status?: AnalysisStatus }) {
  const { label, done } = describeAnalysis(status);
  const opacityOf = (index: number) => clamp(done * PUMPKINS.length - index, UNLIT_OPACITY, 1);

  return (
    <View style={styles.progress}>
      <View style={styles.faces}>
        {PUMPKINS.map(({ face }, index) => (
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
      <CaptionedProgress label={label} caption={title} progress={done} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.s },
  faces: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: space.m,
    borderRadius: radius.large,
    backgroundColor: colors.stage,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  heading: { marginRight: -space.m },
  fill: { flex: 1 },
});
