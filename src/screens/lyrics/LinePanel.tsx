import { useState } from 'react';

import { formatStart } from './formatSeconds';
import { LYRICS_HELP } from './help';
import type { ListControls } from './listControls';
import { Panel } from './Panel';
import { RewordPrompt } from './RewordPrompt';
import { RowAction } from './RowAction';
import { TimeStepper } from './TimeStepper';
import { assignLines, moveLineStart, repeatsOf, rewordLine } from '../../lyrics/lineEdits';
import { sungLines } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';
import { sameSingers } from '../../show/singers';
import { colors } from '../../ui/theme';

interface Props {
  lyrics: Lyrics;
  /** Counted from 1. */
  number: number;
  controls: ListControls;
}

export function LinePanel({ lyrics, number, controls: { playback, direct, select } }: Props) {
  const [rewording, setRewording] = useState(false);
  const lines = sungLines(lyrics);
  const line = lines[number - 1];
  if (!line) return null;
  const { startMs, singers } = line;
  const alike = repeatsOf(line, lines);

  function move(byMs: number) {
    const moved = moveLineStart(lyrics, startMs, byMs);
    direct({ lyrics: moved.lyrics });
    playback.seek(moved.startMs);
  }

  function assignAlike() {
    const startsMs = alike.map((other) => other.startMs);
    direct({ lyrics: assignLines(lyrics, startsMs, singers) });
  }

  const buttons = (
    <>
      {alike.some((other) => !sameSingers(other.singers, singers)) && (
        <RowAction
          text={alike.length === 2 ? 'Use for both' : `Use for all ${alike.length}`}
          label={`Use these singers for all ${alike.length} lines with these words`}
          color={colors.lantern}
          onPress={assignAlike}
        />
      )}
      <RowAction text="Edit" label="Edit this line's words" onPress={() => setRewording(true)} />
    </>
  );

  return (
    <Panel
      title={`Line ${number}`}
      help={LYRICS_HELP.line}
      buttons={buttons}
      onClose={() => select(null)}
    >
      <TimeStepper name={`line ${number}`} value={`Starts ${formatStart(startMs)}`} onMove={move} />
      {rewording && (
        <RewordPrompt
          words={line.texts[0] ?? ''}
          onSave={(words) => direct({ lyrics: rewordLine(lyrics, startMs, words) })}
          onDismiss={() => setRewording(false)}
        />
      )}
    </Panel>
  );
}
