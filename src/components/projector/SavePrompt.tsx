import { useState } from 'react';

import { PROJECTOR_HELP } from './help';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Prompt } from '../../ui/Prompt';

export type SaveTarget = 'porch' | 'show';

const TARGETS: Choice<SaveTarget>[] = [
  { value: 'porch', label: 'Every show' },
  { value: 'show', label: 'This show' },
];

interface Props {
  suggested: SaveTarget;
  onSave: (target: SaveTarget) => void;
  onDismiss: () => void;
}

export function SavePrompt({ suggested, onSave, onDismiss }: Props) {
  const [target, setTarget] = useState(suggested);
  const label = target === 'porch' ? 'Save as porch layout' : 'Save for this show';
  return (
    <Prompt
      title="Keep this alignment"
      confirm={{ label, onPress: () => onSave(target) }}
      onDismiss={onDismiss}
    >
      <ChoiceField
        help={PROJECTOR_HELP.porchLayout}
        choices={TARGETS}
        value={target}
        onChange={setTarget}
      />
    </Prompt>
  );
}
