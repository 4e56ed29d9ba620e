import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { LIBRARY_HELP } from './help';
import { describeAnalysis } from '../../components/show/describeAnalysis';
import { useAnalysisStatus } from '../../components/show/useAnalysisStatus';
import { isUnderWay } from '../../songs/analysisQueue';
import { ActionButton } from '../../ui/ActionButton';
import { CaptionedProgress } from '../../ui/ProgressLine';
import { colors, space } from '../../ui/theme';

const PROBLEMS = {
  missing: { message: 'Song file missing', remedy: 'Relink', color: colors.danger },
  failed: { message: 'Analysis failed', remedy: 'Analyze again', color: colors.danger },
  unfinished: { message: 'Analysis not finished', remedy: 'Analyze', color: colors.mist },
};

interface Props {
  songId: string;
  problem: keyof typeof PROBLEMS;
  onRemedy: () => void;
}

/** The foot of a card whose show can't play yet: its analysis, or what it is waiting for. */
export function CardStatus({ songId, problem, onRemedy }: Props) {
  const analysis = useAnalysisStatus(songId);
  if (isUnderWay(analysis)) {
    const { label, done } = describeAnalysis(analysis);
    return (
      <View style={styles.analysis}>
        <CaptionedProgress label={label} caption={label} progress={done} />
      </View>
    );
  }
  const { message, remedy, color } = PROBLEMS[problem];
  return (
    <View style={styles.problem}>
      <Text variant="labelLarge" style={{ color }}>
        {message}
      </Text>
      <ActionButton
        label={remedy}
        help={problem === 'missing' ? LIBRARY_HELP.relink : undefined}
        onPress={onRemedy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  analysis: { gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.m },
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    padding: space.s,
    paddingTop: 0,
    paddingLeft: space.m,
  },
});
