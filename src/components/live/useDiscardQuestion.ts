import { useState } from 'react';

/** For a `<Prompt>`, or for the projector. */
export function discardQuestion(
  onDiscard: () => void,
  onDismiss: () => void,
  what = 'your recording',
) {
  return {
    title: `Discard ${what}?`,
    message: "It hasn't been saved, and can't be brought back.",
    confirm: { label: 'Discard', destructive: true, onPress: onDiscard },
    dismissLabel: 'Keep it',
    onDismiss,
  };
}

/** Asks before an unsaved recording is lost. */
export function useDiscardQuestion() {
  const [question, setQuestion] = useState<ReturnType<typeof discardQuestion>>();
  const dismiss = () => setQuestion(undefined);

  function ask(proceed: () => void, what?: string) {
    function discard() {
      dismiss();
      proceed();
    }
    setQuestion(discardQuestion(discard, dismiss, what));
  }

  return { ask, question };
}
