import { useState } from 'react';

import { EDITOR_HELP } from './help';
import { RenamePrompt } from '../../components/show/RenamePrompt';
import type { Show } from '../../show/show';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';

export function NameField({ show }: { show: Show }) {
  const [renaming, setRenaming] = useState(false);
  return (
    <Field
      help={EDITOR_HELP.name}
      trailing={
        <ActionButton label="Rename" icon="pencil-outline" onPress={() => setRenaming(true)} />
      }
    >
      {renaming && <RenamePrompt show={show} onDismiss={() => setRenaming(false)} />}
    </Field>
  );
}
