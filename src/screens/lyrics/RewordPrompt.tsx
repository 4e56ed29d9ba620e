import { useState } from 'react';

import { useApp } from '../../components/app/useApp';
import { loadPronouncer } from '../../lyrics/importLyrics';
import { rewordLine } from '../../lyrics/lineEdits';
import type { SungLine } from '../../lyrics/lines';
import type { Lyrics } from '../../show/direction';
import { useNotify } from '../../ui/Notices';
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
  const { assets } = useApp().services;
  const notify = useNotify();
  const [text, setText] = useState(line.texts[0] ?? '');
  const isBlank = text.trim() === '';

  function save() {
    loadPronouncer(assets, lyrics.lines).then(
      (pronounce) => {
        onChange(rewordLine(lyrics, line.startMs, text, pronounce));
        onDismiss();
      },
      () => notify("Couldn't save the words. Check your free space and try again."),
    );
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
