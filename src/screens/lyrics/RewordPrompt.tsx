import { useState } from 'react';

import { rewordLine } from '../../lyrics/lineEdits';
import type { SungLine } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

const MAX_LINE_LENGTH = 300;

interface Props {
  lyrics: Lyrics;
  line: SungLine;
  onChange: (lyrics: Lyrics) => void;
  onDismiss: () => void;
}

export function RewordPrompt({ lyrics, line, onChange, onDismiss }: Props) {
  const [text, setText] = useState(line.texts[0] ?? '');
  const isBlank = text.trim() === '';

  function save() {
    onChange(rewordLine(lyrics, line.startMs, text));
    onDismiss();
  }

  return (
    <Prompt
      title="Edit this line"
      confirm={{ label: isBlank ? 'Remove line' : 'Save', destructive: isBlank, onPress: save }}
      onDismiss={onDismiss}
    >
      <PromptInput
        label="Words"
        initialText={text}
        maxLength={MAX_LINE_LENGTH}
        multiline
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Prompt>
  );
}
