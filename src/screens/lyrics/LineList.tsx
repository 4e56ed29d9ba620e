import { memo, type ReactElement, useMemo } from 'react';

import { PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import type { Rehearsal } from './rehearsal';
import { assignLine, type SungLine, sungLines } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';

interface Props {
  lyrics: Lyrics;
  rehearsal: Rehearsal;
  header: ReactElement;
}

export function LineList({ lyrics, ...list }: Props) {
  const lines = useMemo(() => sungLines(lyrics), [lyrics]);
  return (
    <PartList {...list} parts={lines} renderRow={(row) => <LineRow {...row} lyrics={lyrics} />} />
  );
}

const LineRow = memo(function LineRow({
  number,
  lyrics,
  ...row
}: RowProps<SungLine> & { lyrics: Lyrics }) {
  const { part: line, rehearsal } = row;
  const [words = '', ...translations] = line.texts;
  return (
    <PartRow
      {...row}
      name={`Line ${number}`}
      words={words}
      aside={words === '' ? 'No words' : translations.join('\n')}
      onAssign={(singers) =>
        rehearsal.direct({ lyrics: assignLine(lyrics, line.startMs, singers) })
      }
    />
  );
});
