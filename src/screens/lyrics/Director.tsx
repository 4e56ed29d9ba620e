import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LYRICS_HELP } from './help';
import { LineList } from './LineList';
import { LinePanel } from './LinePanel';
import { LyricsOptions } from './LyricsOptions';
import { PhraseList } from './PhraseList';
import { Splitter } from './Splitter';
import { describeShift, TimingPanel } from './TimingPanel';
import type { Directing } from './useDirecting';
import type { Playback } from '../../components/playback/usePlayback';
import { ShowStage } from '../../components/stage/ShowStage';
import { Transport } from '../../components/timeline/Transport';
import type { ScoredShow } from '../../playback/showOnStage';
import { splitPhrase } from '../../show/phraseEdits';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { HelpButton } from '../../ui/HelpButton';
import { useNotify } from '../../ui/Notices';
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
  scored: ScoredShow;
  playback: Playback;
  directing: Directing;
  onType: () => void;
  onPick: () => void;
}

export function Director({ scored, playback, directing, onType, onPick }: Props) {
  const { show, staging, analysis, cues, score } = scored;
  const { direction, direct, ...history } = directing;
  const { lyrics, phraseEdits } = direction;
  const { width, height } = useWindowDimensions();
  const notify = useNotify();
  const [tab, setTab] = useState<Tab>('lines');
  /** The number of the line whose timing is being corrected, or all of them. */
  const [selected, setSelected] = useState<number | 'all' | null>(null);
  const listsLines = lyrics !== null && tab === 'lines';

  function splitAt(tMs: number) {
    const edits = splitPhrase(analysis.phrases, phraseEdits, tMs);
    if (edits) direct({ phraseEdits: edits });
    else notify('Move the playhead into the middle of a phrase to split it.');
  }

  const actions = (
    <>
      <RoundButton
        repeats
        icon="undo"
        label="Undo"
        disabled={!history.canUndo}
        onPress={history.undo}
      />
      <RoundButton
        repeats
        icon="redo"
        label="Redo"
        disabled={!history.canRedo}
        onPress={history.redo}
      />
      <HelpButton topic={LYRICS_HELP.undo} />
      {listsLines && (
        <LyricsOptions
          scored={scored}
          lyrics={lyrics}
          onShift={() => setSelected('all')}
          onType={onType}
          onPick={onPick}
          onRemove={() => direct({ lyrics: null })}
        />
      )}
    </>
  );

  const stage = (
    <>
      <View style={styles.wings}>
        <View style={[styles.stage, { maxWidth: Math.max(width, height) * STAGE_WIDTH_SHARE }]}>
          <ShowStage show={show} score={score} clock={playback.clock} />
        </View>
      </View>
      <Transport playback={playback} analysis={analysis} cues={cues} />
      {!listsLines && cues.length > 0 && (
        <Splitter playback={playback} analysis={analysis} cues={cues} onSplit={splitAt} />
      )}
    </>
  );

  const header = lyrics ? (
    <ChoiceField help={LYRICS_HELP.singers} choices={TABS} value={tab} onChange={setTab} />
  ) : (
    <Field help={LYRICS_HELP.singers} />
  );

  function footer() {
    if (!lyrics) {
      return (
        <ButtonRow>
          <ActionButton emphasis="main" label="Paste words" onPress={onType} />
          <ActionButton label="Open file" help={LYRICS_HELP.file} onPress={onPick} />
        </ButtonRow>
      );
    }
    if (!listsLines || selected === null) return null;
    return selected === 'all' ? (
      <TimingPanel
        title="All lines"
        help={LYRICS_HELP.timing}
        value={describeShift(lyrics.shiftMs)}
        onMove={(byMs) => direct({ lyrics: { ...lyrics, shiftMs: lyrics.shiftMs + byMs } })}
        onClose={() => setSelected(null)}
      />
    ) : (
      <LinePanel
        lyrics={lyrics}
        number={selected}
        onChange={(changed) => direct({ lyrics: changed })}
        onSeek={playback.seek}
        onClose={() => setSelected(null)}
      />
    );
  }

  const rehearsal = { playback, cues, pumpkinCount: staging.partCount, direct };
  return (
    <Screen title="Lyrics" actions={actions} stage={stage} footer={footer()} scrolls={false}>
      {listsLines ? (
        <LineList
          lyrics={lyrics}
          rehearsal={rehearsal}
          header={header}
          selected={selected === 'all' ? null : selected}
          onSelect={setSelected}
        />
      ) : (
        <PhraseList
          phrases={analysis.phrases}
          edits={phraseEdits}
          rehearsal={rehearsal}
          header={header}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wings: { alignItems: 'center', borderRadius: radius.large, backgroundColor: colors.stage },
  stage: { width: '100%' },
});
