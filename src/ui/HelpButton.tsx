import { useState } from 'react';

import { Prompt } from './Prompt';
import { RoundButton } from './RoundButton';

export interface HelpTopic {
  /** The name of the control that it explains. */
  title: string;
  body: string;
}

export function HelpButton({ topic }: { topic: HelpTopic }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="information-outline"
        label={`Help: ${topic.title}`}
        emphasis="quiet"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Prompt
          title={topic.title}
          message={topic.body}
          dismissLabel="Got it"
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
