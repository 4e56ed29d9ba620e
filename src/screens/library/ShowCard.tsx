import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeAnalysis } from '../../components/show/describeAnalysis';
import { useSongStatus } from '../../components/show/useSongStatus';
import { useStaging } from '../../components/stage/useStaging';
import { formatTime } from '../../lib/formatTime';
import type { Show } from '../../show/show';
import { ActionButton } from '../../ui/ActionButton';
import { RoundButton } from '../../ui/RoundButton';
import { colors, space, TOUCH_SIZE } from '../../ui/theme';
import type { Navigation } from '../routes';
import { LIBRARY_HELP } from './help';
import { ShowPoster } from './ShowPoster';
import { SwipeActions } from './SwipeActions';
import { useApp } from '../../components/app/useApp';
import { useAnalysisStatus } from '../../components/show/useAnalysisStatus';
import { isUnderWay } from '../../songs/analysisQueue';
import { ProgressLine } from '../../ui/ProgressLine';
import { Tappable } from '../../ui/Tappable';

export type ShowAction = 'options' | 'sing' | 'rename' | 'duplicate' | 'delete' | 'changeSong';

const PROBLEMS = {
  missing: { message: 'Song file missing', remedy: 'Relink', color: colors.danger },
  failed: { message: 'Analysis failed', remedy: 'Analyze again', color: colors.danger },
  unfinished: { message: 'Analysis not finished', remedy: 'Analyze', color: colors.mist },
};

interface Props {
  show: Show;
  onAction: (action: ShowAction, show: Show) => void;
}

export const ShowCard = memo(function ShowCard({ show, onAction }: Props) {
  const navigation = useNavigation<Navigation>();
  const { song, problem } = useSongStatus(show.songId);
  const { analyses } = useApp();
  const analysis = useAnalysisStatus(show.songId);
  const [swiped, setSwiped] = useState(false);
  const { partCount } = useStaging(show);
  const pumpkins = partCount === 1 ? '1 pumpkin' : `${partCount} pumpkins`;
  const facts = song ? ` · ${formatTime(song.durationMs)} · ${pumpkins}` : pumpkins;

  function analyze() {
    void analyses.analyze(show.songId);
    navigation.navigate('Analysis', { showId: show.id });
  }

  function open() {
    if (problem === 'missing') onAction('changeSong', show);
    else if (problem) analyze();
    else navigation.navigate('ShowEditor', { showId: show.id });
  }

  return (
    <SwipeActions
      onDuplicate={() => onAction('duplicate', show)}
      onDelete={() => onAction('delete', show)}
      onSwipedChange={setSwiped}
    >
      <View style={styles.card}>
        <Tappable
          role="button"
          aria-label={`Open ${show.name}`}
          accessibilityHint={`${song?.title ?? ''}${facts}`}
          disabled={swiped}
          onPress={open}
        >
          <View>
            <ShowPoster show={show} lit={!problem} />
            <View style={styles.words}>
              <Text variant="titleMedium" numberOfLines={2}>
                {show.name}
              </Text>
              <View style={styles.facts}>
                <Text variant="bodyMedium" numberOfLines={1} style={[styles.quiet, styles.title]}>
                  {song?.title}
                </Text>
                <Text variant="bodyMedium" style={styles.quiet}>
                  {facts}
                </Text>
              </View>
            </View>
          </View>
        </Tappable>
        <View style={styles.options}>
          <RoundButton
            icon="dots-vertical"
            label={`Options for ${show.name}`}
            onPress={() => onAction('options', show)}
          />
        </View>
      </View>
      {problem && isUnderWay(analysis) && <AnalysisLine {...describeAnalysis(analysis)} />}
      {problem && !isUnderWay(analysis) && (
        <View style={[styles.card, styles.problem]}>
          <Text variant="labelLarge" style={{ color: PROBLEMS[problem].color }}>
            {PROBLEMS[problem].message}
          </Text>
          <ActionButton
            label={PROBLEMS[problem].remedy}
            help={problem === 'missing' ? LIBRARY_HELP.relink : undefined}
            onPress={open}
          />
        </View>
      )}
    </SwipeActions>
  );
});

function AnalysisLine({ label, done }: { label: string; done: number }) {
  return (
    <View style={[styles.card, styles.analysis]}>
      <Text variant="labelLarge" style={styles.quiet}>
        {label}
      </Text>
      <ProgressLine label={label} progress={done} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.porch },
  words: { gap: 2, paddingVertical: space.m, paddingLeft: space.l, paddingRight: TOUCH_SIZE },
  facts: { flexDirection: 'row' },
  quiet: { color: colors.mist, flexShrink: 0, maxWidth: '100%' },
  title: { flexShrink: 1 },
  options: { position: 'absolute', right: 0, bottom: space.m },
  analysis: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    padding: space.s,
    paddingLeft: space.l,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
