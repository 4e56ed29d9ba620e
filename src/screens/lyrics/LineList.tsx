import { memo, type ReactElement, useMemo } from 'react';

import { PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import type { Rehearsal } from './rehearsal';
import { assignLines } from '../../lyrics/lineEdits';
import { type SungLine, sungLines } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';
import { Note } from '../../ui/Note';

interface Selection {
  lyrics: Lyrics;
  /** The number of the line that is being corrected. */
  selected: number | null;
  onSelect: (number: number) => void;
}

interface Props extends Selection {
  rehearsal: Rehearsal;
  header: ReactElement;
}

export function LineList({ lyrics, rehearsal, header, ...selection }: Props) {
  const lines = useMemo(() => sungLines(lyrics), [lyrics]);
  const unsung = lyrics.unsung?.join('\n');
  const leftOut = <Note icon="playlist-remove">{`Left out:\n${unsung}`}</Note>;
  return (
    <PartList
      parts={lines}
      rehearsal={rehearsal}
      header={header}
      footer={unsung ? leftOut : undefined}
      renderRow={(row) => <LineRow {...row} {...selection} lyrics={lyrics} />}
    />
  );
}

const LineRow = memo(function LineRow({
  number,
  lyrics,
  selected,
  onSelect,
  ...row
}: RowProps<SungLine> & Selection) {
  const { part: line, rehearsal } = row;
  const [words = '', ...translations] = line.texts;

  function assign(singers: number[]) {
    rehearsal.direct({ lyrics: assignLines(lyrics, [line.startMs], singers) });
    onSelect(number);
  }

  return (
    <PartRow
      {...row}
      name={`Line ${number}`}
      words={words}
      aside={words === '' ? 'No words' : translations.join('\n')}
      unsure={line.lead?.unsure}
      selected={number === selected}
      onPlay={() => onSelect(number)}
      onAssign={assign}
    />
  );
});
