import { LYRICS_HELP } from './help';
import { Panel } from './Panel';
import { RowAction } from './RowAction';
import { Splitter } from './Splitter';
import type { TimelineProps } from '../../components/timeline/Timeline';
import { countStarted } from '../../lib/spans';
import type { PhraseEdit } from '../../show/direction';
import { type DirectedPhrase, editPhrase, joinPhrases, splitPhrase } from '../../show/phraseEdits';
import { useNotify } from '../../ui/Notices';

interface Props extends Omit<TimelineProps, 'range'> {
  phrases: DirectedPhrase[];
  edits: PhraseEdit[];
  /** Counted from 1. */
  number: number;
  onChange: (edits: PhraseEdit[]) => void;
  onSelect: (number: number | null) => void;
}

/** Mutes a phrase, splits it, or joins it again. */
export function PhrasePanel({ phrases, edits, number, onChange, onSelect, ...timeline }: Props) {
  const notify = useNotify();
  const phrase = phrases[number - 1];
  const previous = phrases[number - 2];
  if (!phrase) return null;

  function split(tMs: number) {
    const withSplit = splitPhrase(timeline.analysis.phrases, edits, tMs);
    if (!withSplit) return notify('Move the playhead into the middle of a phrase to split it.');
    onChange(withSplit);
    onSelect(countStarted(phrases, tMs) + 1);
  }

  function join(first: DirectedPhrase, second: DirectedPhrase) {
    onChange(joinPhrases(edits, first, second));
    onSelect(number - 1);
  }

  const name = `Phrase ${number}`;
  const muting = phrase.muted ? 'Unmute' : 'Mute';
  const buttons = (
    <>
      {phrase.splitOff && previous && (
        <RowAction text="Join" label={`Join ${name}`} onPress={() => join(previous, phrase)} />
      )}
      <RowAction
        text={muting}
        label={`${muting} ${name}`}
        onPress={() => onChange(editPhrase(edits, { ...phrase, muted: !phrase.muted }))}
      />
    </>
  );

  return (
    <Panel title={name} help={LYRICS_HELP.phrase} buttons={buttons} onClose={() => onSelect(null)}>
      <Splitter {...timeline} onSplit={split} />
    </Panel>
  );
}
