import { useState } from 'react';

import type { SingAlong } from '../../karaoke/singAlong';

/** For a `<Prompt>`, or for the projector. */
export function discardQuestion(onDiscard: () => void, onDismiss: () => void) {
  return {
    title: 'Discard your recording?',
    message: "It hasn't been saved, and can't be brought back.",
    confirm: { label: 'Discard', destructive: true, onPress: onDiscard },
    dismissLabel: 'Keep it',
    onDismiss,
  };
}

/** Asks before anything that would lose an unsaved recording. */
export function useDiscardQuestion(singAlong: SingAlong, unsaved: boolean, startOver: () => void) {
  const [asked, setAsked] = useState<{ proceed: () => void }>();
  const dismiss = () => setAsked(undefined);

  function ask(proceed: () => void) {
    singAlong.pause();
    if (unsaved) setAsked({ proceed });
    else proceed();
  }

  function discard() {
    dismiss();
    startOver();
    asked?.proceed();
  }

  return { ask, question: asked && discardQuestion(discard, dismiss) };
}
