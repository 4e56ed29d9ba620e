import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';

import { colors } from './theme';

/** Secondary text. */
export function QuietText({ style, ...text }: ComponentProps<typeof Text>) {
  return <Text {...text} style={[{ color: colors.mist }, style]} />;
}
