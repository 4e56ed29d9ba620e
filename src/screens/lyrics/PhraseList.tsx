import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { formatSeconds } from './formatSeconds';
import { PartList, type RowProps } from './PartList';
import { PartRow } from './PartRow';
import type { Rehearsal } from './rehearsal';
import type { Phrase } from '../../analysis/types';
import type { PhraseEdit } from '../../show/direction';
import {
  type DirectedPhrase,
  directPhrases,
  editPhrase,
  joinPhrases,
} from '../../show/phraseEdits';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Explanation } from '../../ui/Explanation';
import { colors, TOUCH_SIZE } from '../../ui/theme';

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
        <RowAction action="Join" name={name} onPress={() => join(previous)} />
      )}
      <RowAction
        action={muted ? 'Unmute' : 'Mute'}
        name={name}
        onPress={() => edit({ muted: !muted })}
      />
    </PartRow>
  );
});

function RowAction({
  action,
  name,
  onPress,
}: {
  action: string;
  name: string;
  onPress: () => void;
}) {
  return (
    <Button
      compact
      accessibilityLabel={`${action} ${name}`}
      textColor={colors.mist}
      contentStyle={styles.action}
      onPress={ignoringDoubleTaps(onPress)}
    >
      {action}
    </Button>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
