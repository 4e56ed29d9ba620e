import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LYRICS_HELP } from './help';
import { LineList } from './LineList';
import { LinePanel } from './LinePanel';
import type { ListControls } from './listControls';
import { LyricsOptions } from './LyricsOptions';
import { Panel } from './Panel';
import { PhraseList } from './PhraseList';
import { PhrasePanel } from './PhrasePanel';
import { describeShift, TimeStepper } from './TimeStepper';
import type { Directing } from './useDirecting';
import type { Playback } from '../../components/playback/usePlayback';
import { ShowStage } from '../../components/stage/ShowStage';
import { Transport } from '../../components/timeline/Transport';
import type { StagedShow } from '../../playback/showOnStage';
import { directPhrases } from '../../show/phraseEdits';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { HelpButton } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import { colors, radius } from '../../ui/theme';

/** The stage is smaller than the editor's, to leave room for the list: this much of the long side. */
const STAGE_WIDTH_SHARE = 1 / 3;

type Tab = 'lines' | 'phrases';
const TABS: Choice<Tab>[] = [
  { value: 'lines', label: 'Lines' },
  { value: 'phrases', label: 'Phrases' },
];

interface Props {
  staged: StagedShow;
  playback: Playback;
  directing: Directing;
  onType: () => void;
  onPick: () => void;
}

export function Director({ staged, playback, directing, onType, onPick }: Props) {
  const { show, staging, analysis, cues, getScore } = staged;
  const { direction, direct, undo, redo, canUndo, canRedo } = directing;
  const { lyrics, phraseEdits } = direction;
  const { width, height } = useWindowDimensions();
  const [tab, setTab] = useState<Tab>('lines');
  const [selected, select] = useState<ListControls['selected']>(null);
  const pumpkinCount = staging.partCount;
  const listsLines = lyrics !== null && tab === 'lines';
  const phrases = useMemo(
    () => directPhrases(analysis.phrases, phraseEdits),
    [analysis, phraseEdits],
  );
  const controls = { playback, analysis, cues, pumpkinCount, direct, selected, select };

  function showTab(next: Tab) {
    select(null);
    setTab(next);
  }

  function removeLyrics() {
    select(null);
    direct({ lyrics: null });
  }

  const actions = (
    <>
      <RoundButton repeats icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
      <RoundButton repeats icon="redo" label="Redo" disabled={!canRedo} onPress={redo} />
      <HelpButton topic={LYRICS_HELP.undo} />
      {listsLines && (
        <LyricsOptions
          staged={staged}
          lyrics={lyrics}
          onShift={() => select('all')}
          onType={onType}
          onPick={onPick}
          onRemove={removeLyrics}
        />
      )}
    </>
  );

  const stage = (
    <>
      <View style={styles.backdrop}>
        <View style={[styles.stage, { maxWidth: Math.max(width, height) * STAGE_WIDTH_SHARE }]}>
          <ShowStage show={show} getScore={getScore} clock={playback.clock} />
        </View>
      </View>
      <Transport main={!!lyrics} playback={playback} analysis={analysis} cues={cues} />
    </>
  );

  const header = lyrics ? (
    <ChoiceField help={LYRICS_HELP.singers} choices={TABS} value={tab} onChange={showTab} />
  ) : (
    <Field help={LYRICS_HELP.singers} />
  );

  function footer() {
    if (listsLines && selected === 'all') {
      return (
        <Panel title="All lines" help={LYRICS_HELP.timing} onClose={() => select(null)}>
          <TimeStepper
            name="all lines"
            value={describeShift(lyrics.shiftMs)}
            onMove={(byMs) => direct({ lyrics: { ...lyrics, shiftMs: lyrics.shiftMs + byMs } })}
          />
        </Panel>
      );
    }
    if (typeof selected === 'number') {
      const panel = { number: selected, controls };
      if (listsLines) return <LinePanel {...panel} lyrics={lyrics} />;
      // Undoing a split can take the selected phrase away.
      if (selected <= phrases.length) {
        return <PhrasePanel {...panel} phrases={phrases} edits={phraseEdits} />;
      }
    }
    if (lyrics) return null;
    return (
      <ButtonRow>
        <ActionButton emphasis="main" label="Paste words" onPress={onType} />
        <ActionButton label="Open file" help={LYRICS_HELP.file} onPress={onPick} />
      </ButtonRow>
    );
  }

  return (
    <Screen title="Lyrics" actions={actions} stage={stage} footer={footer()} scrolls={false}>
      {listsLines ? (
        <LineList lyrics={lyrics} controls={controls} header={header} />
      ) : (
        <PhraseList phrases={phrases} edits={phraseEdits} controls={controls} header={header} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', borderRadius: radius.large, backgroundColor: colors.stage },
  stage: { width: '100%' },
});
