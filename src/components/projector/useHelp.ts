import { useState } from 'react';

import type { ProjectorAction } from './ToolButton';
import type { HelpTopic } from '../../ui/HelpButton';

/** Help without a dialog: each tap puts the next paragraph in the caption, and the last clears it. */
export function useHelp(topic: HelpTopic, ...related: HelpTopic[]) {
  const paragraphs = [topic, ...related].flatMap(({ body }) => body.split('\n\n'));
  const [last, setLast] = useState<string>();
  const page = paragraphs.findIndex((paragraph) => paragraph === last);
  const [text, next] = [paragraphs[page], paragraphs[page + 1]];
  const labels = text
    ? { label: next ? 'More' : 'Got it' }
    : { label: 'Help', spoken: `Help: ${topic.title}` };
  const action: ProjectorAction = {
    ...labels,
    icon: 'information-outline',
    onPress: () => setLast(next),
  };
  return { action, text, close: () => setLast(undefined) };
}
