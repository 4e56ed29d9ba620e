import { useState } from 'react';

import { showName } from '../../show/names';
import { ActionRow } from '../../ui/ActionRow';
import type { HelpTopic } from '../../ui/HelpButton';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

/** What fits beside a row's label on a small phone. */
const LONGEST_SUMMARY = 15;

interface Props {
  help: HelpTopic;
  labels: string[];
  placeholder?: string;
  maxLength: number;
  texts: string[];
  onChange: (texts: string[]) => void;
}

/** Opens a dialog with a field for each label. However that is closed, what was typed is kept. */
export function TextsRow({ help, labels, texts, onChange, ...input }: Props) {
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
