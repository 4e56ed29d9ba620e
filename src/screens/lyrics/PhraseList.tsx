import { memo, type ReactElement, useMemo } from 'react';

import { formatSeconds } from './formatSeconds';
import { PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import type { Rehearsal } from './rehearsal';
import { RowAction } from './RowAction';
import type { Phrase } from '../../analysis/types';
import type { PhraseEdit } from '../../show/direction';
import {
  type DirectedPhrase,
  directPhrases,
  editPhrase,
  joinPhrases,
} from '../../show/phraseEdits';
import { Explanation } from '../../ui/Explanation';

interface Props {
  phrases: Phrase[];
  edits: PhraseEdit[];
  rehearsal: Rehearsal;
  header: ReactElement;
}

export function PhraseList({ phrases, edits, ...list }: Props) {
  const directed = useMemo(() => directPhrases(phrases, edits), [phrases, edits]);
  return (
    <PartList
      {...list}
      parts={directed}
      renderRow={(row) => <PhraseRow {...row} edits={edits} previous={directed[row.number - 2]} />}
      empty={
        <Explanation
          icon="microphone-off"
          title="No singing found"
          message="The pumpkins will sway to this song. To hand out lines, make a show from a song with a singer."
        />
      }
    />
  );
}

const PhraseRow = memo(function PhraseRow({
  number,
  edits,
  previous,
  ...row
}: RowProps<DirectedPhrase> & { edits: PhraseEdit[]; previous?: DirectedPhrase }) {
  const { part: phrase, rehearsal } = row;
  const { startMs, endMs, voiceCount, muted, splitOff } = phrase;
  const name = `Phrase ${number}`;
  const length = formatSeconds(endMs - startMs);
  const muting = muted ? 'Unmute' : 'Mute';
  const edit = (changes: Partial<PhraseEdit>) =>
    rehearsal.direct({ phraseEdits: editPhrase(edits, { ...phrase, ...changes }) });
  const join = (first: DirectedPhrase) =>
    rehearsal.direct({ phraseEdits: joinPhrases(edits, first, phrase) });

  return (
    <PartRow
      {...row}
      name={name}
      words={muted ? '' : `${voiceCount > 1 ? 'Several voices' : 'One voice'}, ${length}`}
      aside={muted ? `Muted, ${length}` : ''}
      onAssign={muted ? undefined : (singers) => edit({ singers })}
    >
      {splitOff && previous && (
        <RowAction text="Join" label={`Join ${name}`} onPress={() => join(previous)} />
      )}
      <RowAction
        text={muting}
        label={`${muting} ${name}`}
        onPress={() => edit({ muted: !muted })}
      />
    </PartRow>
  );
});
