import { useState } from 'react';

import { RENDER_HELP } from './help';
import { showName } from '../../show/names';
import { MAX_PUMPKIN_NAME_LENGTH, MAX_TITLE_LENGTH, type VideoChoices } from '../../show/render';
import { firstPumpkins } from '../../show/singers';
import { ActionRow } from '../../ui/ActionRow';
import type { HelpTopic } from '../../ui/HelpButton';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

/** What fits beside a row's label on a small phone. */
const LONGEST_SUMMARY = 15;

interface Props {
  choices: VideoChoices;
  pumpkinCount: number;
  onChange: (changes: Partial<VideoChoices>) => void;
}

/** The title, and the pumpkins' names. */
export function WordsFields({ choices: { title, names }, pumpkinCount, onChange }: Props) {
  return (
    <>
      <TextsRow
        help={RENDER_HELP.title}
        labels={['Your words']}
        placeholder="Happy Halloween, Grandma!"
        maxLength={MAX_TITLE_LENGTH}
        texts={[title]}
        onChange={([typed = '']) => onChange({ title: typed })}
      />
      <TextsRow
        help={RENDER_HELP.names}
        labels={firstPumpkins(pumpkinCount).map((number) => `Pumpkin ${number}`)}
        maxLength={MAX_PUMPKIN_NAME_LENGTH}
        texts={names}
        onChange={(typed) => onChange({ names: typed })}
      />
    </>
  );
}

interface RowProps {
  help: HelpTopic;
  labels: string[];
  placeholder?: string;
  maxLength: number;
  texts: string[];
  onChange: (texts: string[]) => void;
}

/** Opens a dialog with a field for each label. However that is closed, what was typed is kept. */
function TextsRow({ help, labels, texts, onChange, ...input }: RowProps) {
  const [drafts, setDrafts] = useState<string[] | null>(null);
  const all = texts.slice(0, labels.length).filter(Boolean).join(', ');
  const summary = all.length > LONGEST_SUMMARY ? `${showName(all, LONGEST_SUMMARY)}…` : all;

  function close() {
    if (drafts) onChange(drafts.map((draft) => draft.trim()));
    setDrafts(null);
  }

  return (
    <>
      <ActionRow
        help={help}
        icon="pencil-outline"
        detail={summary || 'None'}
        onPress={() => setDrafts(labels.map((_, index) => texts[index] ?? ''))}
      />
      {drafts && (
        <Prompt title={help.title} dismissLabel="Done" onDismiss={close}>
          {labels.map((label, index) => (
            <PromptInput
              {...input}
              key={label}
              label={label}
              autoFocus={index === 0}
              initialText={texts[index] ?? ''}
              onChangeText={(text) => setDrafts((now) => now && now.with(index, text))}
              onSubmitEditing={index === labels.length - 1 ? close : undefined}
            />
          ))}
        </Prompt>
      )}
    </>
  );
}
