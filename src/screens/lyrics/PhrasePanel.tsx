import { LYRICS_HELP } from './help';
import type { ListControls } from './listControls';
import { Panel } from './Panel';
import { RowAction } from './RowAction';
import { Splitter } from './Splitter';
import { countStarted } from '../../lib/spans';
import type { PhraseEdit } from '../../show/direction';
import { type DirectedPhrase, editPhrase, joinPhrases, splitPhrase } from '../../show/phraseEdits';
import { useNotify } from '../../ui/Notices';

interface Props {
  phrases: DirectedPhrase[];
  edits: PhraseEdit[];
  /** Counted from 1. */
  number: number;
  controls: ListControls;
}

/** Mutes a phrase, splits it, or joins it again. */
export function PhrasePanel({ phrases, edits, number, controls }: Props) {
  const { playback, analysis, cues, direct, select } = controls;
  const notify = useNotify();
  const phrase = phrases[number - 1];
  const previous = phrases[number - 2];
  if (!phrase) return null;

  function split(tMs: number) {
    const phraseEdits = splitPhrase(analysis.phrases, edits, tMs);
    if (!phraseEdits) return notify('Move the playhead into the middle of a phrase to split it.');
    direct({ phraseEdits });
    select(countStarted(phrases, tMs) + 1);
  }

  function join(first: DirectedPhrase, second: DirectedPhrase) {
    direct({ phraseEdits: joinPhrases(edits, first, second) });
    select(number - 1);
  }

  const toggleMute = () =>
    direct({ phraseEdits: editPhrase(edits, { ...phrase, muted: !phrase.muted }) });

  const name = `Phrase ${number}`;
  const muting = phrase.muted ? 'Unmute' : 'Mute';
  const buttons = (
    <>
      {phrase.splitOff && previous && (
        <RowAction text="Join" label={`Join ${name}`} onPress={() => join(previous, phrase)} />
      )}
      <RowAction text={muting} label={`${muting} ${name}`} onPress={toggleMute} />
    </>
  );

  return (
    <Panel title={name} help={LYRICS_HELP.phrase} buttons={buttons} onClose={() => select(null)}>
      <Splitter playback={playback} analysis={analysis} cues={cues} onSplit={split} />
    </Panel>
  );
}
