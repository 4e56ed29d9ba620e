import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toolbar } from './Toolbar';
import type { Layout } from '../../show/layout';

/** About as wide as the question, which then fits beside its answers. */
const SLOTS = 6;

export interface Question {
  title: string;
  message?: string;
  confirm: { label: string; onPress: () => void };
  dismissLabel?: string;
  onDismiss: () => void;
}

/** Asks what a `<Prompt>` would, without lighting the porch. */
export function QuestionBar({ layout, question }: { layout: Layout; question: Question }) {
  const { title, message, confirm, dismissLabel = 'Cancel', onDismiss } = question;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Toolbar
      layout={layout}
      slots={SLOTS}
      lines={[title, message]}
      actions={[
        { icon: 'close', label: dismissLabel, onPress: onDismiss },
        { icon: 'check', label: confirm.label, main: true, onPress: confirm.onPress },
      ]}
    />
  );
}
