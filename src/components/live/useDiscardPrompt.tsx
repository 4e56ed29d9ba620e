import { useState } from 'react';

import type { SingAlong } from '../../karaoke/singAlong';
import { Prompt } from '../../ui/Prompt';

/** Asks before anything that would lose an unsaved recording. Render `prompt`. */
export function useDiscardPrompt(singAlong: SingAlong, unsaved: boolean) {
  const [asked, setAsked] = useState<{ proceed: () => void }>();
  const dismiss = () => setAsked(undefined);

  function ask(proceed: () => void) {
    singAlong.pause();
    if (unsaved) setAsked({ proceed });
    else proceed();
  }

  function discard() {
    dismiss();
    asked?.proceed();
  }

  const prompt = asked && (
    <Prompt
      title="Discard your recording?"
      message="It hasn't been saved, and can't be brought back."
      confirm={{ label: 'Discard', destructive: true, onPress: discard }}
      dismissLabel="Keep it"
      onDismiss={dismiss}
    />
  );
  return { ask, prompt };
}
