import { memo } from 'react';

import { formatSeconds } from './formatSeconds';
import { type ListProps, PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import type { PhraseEdit } from '../../show/direction';
import { type DirectedPhrase, editPhrase } from '../../show/phraseEdits';
import { Explanation } from '../../ui/Explanation';

interface Props extends ListProps {
  phrases: DirectedPhrase[];
  edits: PhraseEdit[];
}

export function PhraseList({ phrases, edits, ...list }: Props) {
  return (
    <PartList
      {...list}
      parts={phrases}
      renderRow={(row) => <PhraseRow {...row} edits={edits} />}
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
  edits,
  ...row
}: RowProps<DirectedPhrase> & { edits: PhraseEdit[] }) {
  const { part: phrase, number, controls } = row;
  const voices = phrase.voiceCount > 1 ? 'Several voices' : 'One voice';
  const length = formatSeconds(phrase.endMs - phrase.startMs);

  function assign(singers: number[]) {
    controls.direct({ phraseEdits: editPhrase(edits, { ...phrase, singers }) });
  }

  return (
    <PartRow
      {...row}
      name={`Phrase ${number}`}
      words={phrase.muted ? '' : `${voices}, ${length}`}
      aside={phrase.muted ? `Muted, ${length}` : ''}
      onAssign={phrase.muted ? undefined : assign}
    />
  );
});
