import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LYRICS_HELP } from './help';
import { LineList } from './LineList';
import { LyricsFileCard } from './LyricsFileCard';
import { PhraseList } from './PhraseList';
import { Splitter } from './Splitter';
import { useDirecting } from './useDirecting';
import { useApp } from '../../components/app/useApp';
import { useLyricsPicker } from '../../components/lyrics/useLyricsPicker';
import { usePlayback } from '../../components/playback/usePlayback';
import { ShowStage } from '../../components/stage/ShowStage';
import { Transport } from '../../components/timeline/Transport';
import type { ScoredShow } from '../../playback/showOnStage';
import { splitPhrase } from '../../show/phraseEdits';
import { ActionButton } from '../../ui/ActionButton';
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

export function Director({ show, staging, analysis, cues, score }: ScoredShow) {
  const { width, height } = useWindowDimensions();
  const notify = useNotify();
  const playback = usePlayback(useApp().performance);
  const { direction, direct, ...history } = useDirecting(show.id);
  const { lyrics, phraseEdits } = direction;

  const [tab, setTab] = useState<Tab>('lines');
  const listsLines = lyrics !== null && tab === 'lines';
  const picker = useLyricsPicker((picked) => {
    direct({ lyrics: picked });
    setTab('lines');
  });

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
    <>
      <ActionButton
        icon="script-text-outline"
        label="Import .lrc file"
        help={LYRICS_HELP.file}
        onPress={picker.pick}
      />
      <Field help={LYRICS_HELP.singers} />
    </>
  );

  const rehearsal = { playback, cues, pumpkinCount: staging.partCount, direct };
  return (
    <Screen title="Lyrics" actions={actions} stage={stage} scrolls={false}>
      {listsLines ? (
        <>
          {/* Outside the list, so that the timing stays in reach while the lines follow the song. */}
          <LyricsFileCard
            lyrics={lyrics}
            onChange={(changed) => direct({ lyrics: changed })}
            onReplace={picker.pick}
          />
          <LineList lyrics={lyrics} rehearsal={rehearsal} header={header} />
        </>
      ) : (
        <PhraseList
          phrases={analysis.phrases}
          edits={phraseEdits}
          rehearsal={rehearsal}
          header={header}
        />
      )}
      {picker.prompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wings: { alignItems: 'center', borderRadius: radius.large, backgroundColor: colors.stage },
  stage: { width: '100%' },
});
