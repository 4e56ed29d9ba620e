import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { QuietText } from './QuietText';
import { colors, space } from './theme';

interface Props {
  icon: string;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show yet, or can't go on, and says what to do next. */
export function Explanation({ icon, title, message, children }: Props) {
  return (
    <View style={styles.explanation}>
      <Icon source={icon} size={48} color={colors.lantern} />
      <Text variant="headlineSmall" role="heading" style={styles.title}>
        {title}
      </Text>
      <QuietText variant="bodyLarge" style={styles.message}>
        {message}
      </QuietText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
  },
  title: { textAlign: 'center' },
  message: { textAlign: 'center' },
  buttons: { alignSelf: 'stretch', gap: space.s, marginTop: space.s },
});
