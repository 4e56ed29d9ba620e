import { useState } from 'react';

import type { Show } from '../../library/records/show';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import { RenamePrompt } from '../common/RenamePrompt';
import { EDITOR_HELP } from './help';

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
