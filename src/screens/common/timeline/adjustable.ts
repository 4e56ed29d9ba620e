import type { ViewProps } from 'react-native';

import { formatTime } from '../../../ui/formatTime';

interface Adjustable {
  label: string;
  tMs: number;
  stepMs: number;
  onChange: (tMs: number) => void;
}

/** The props that let a screen reader read a time, and swipe it later or earlier. */
export function adjustable({ label, tMs, stepMs, onChange }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': formatTime(tMs),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(tMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs)),
  };
}
