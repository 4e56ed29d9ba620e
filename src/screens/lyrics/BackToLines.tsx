import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Prompt } from '../../ui/Prompt';

interface Props {
  /** Asked first, if leaving would lose something. */
  question: string | null;
  onBack: () => void;
}

/** While it is rendered, Back closes the view that it is in, and not the whole Lyrics screen. */
export function BackToLines({ question, onBack }: Props) {
  const [asking, setAsking] = useState(false);
  usePreventRemove(true, () => (question ? setAsking(true) : onBack()));
  if (!asking || !question) return null;
  return (
    <Prompt
      title={question}
      confirm={{ label: 'Discard', destructive: true, onPress: onBack }}
      dismissLabel="Keep"
      onDismiss={() => setAsking(false)}
    />
  );
}
