import type { ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  step: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
}

/** The props of a `View` that let a screen reader read a value, and swipe it up or down. */
export function adjustable({ label, value, step, format, onChange }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': format(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onChange(value + (nativeEvent.actionName === 'increment' ? step : -step)),
  };
}
