import { memo, useMemo } from 'react';

import { type ListProps, PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import { assignLines, repeatsOf } from '../../lyrics/lineEdits';
import { type SungLine, sungLines } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';
import { Note } from '../../ui/Note';

interface Props extends ListProps {
  lyrics: Lyrics;
}

export function LineList({ lyrics, ...list }: Props) {
  const lines = useMemo(() => sungLines(lyrics), [lyrics]);
  const unsung = lyrics.unsung?.join('\n');
  const leftOut = <Note icon="playlist-remove">{`Left out:\n${unsung}`}</Note>;
  return (
    <PartList
      {...list}
      parts={lines}
      footer={unsung ? leftOut : undefined}
      renderRow={(row) => <LineRow {...row} lyrics={lyrics} />}
    />
  );
}

const LineRow = memo(function LineRow({ lyrics, ...row }: RowProps<SungLine> & { lyrics: Lyrics }) {
  const { part: line, number, controls } = row;
  const [words = '', ...translations] = line.texts;

  function assign(singers: number[]) {
    controls.direct({ lyrics: assignLines(lyrics, [line.startMs], singers) });
    // Its panel offers these singers to the lines with the same words.
    if (repeatsOf(line, sungLines(lyrics)).length > 1) controls.select(number);
  }

  return (
    <PartRow
      {...row}
      name={`Line ${number}`}
      words={words}
      aside={words === '' ? 'No words' : translations.join('\n')}
      unsure={line.lead?.unsure}
      onAssign={assign}
    />
  );
});
