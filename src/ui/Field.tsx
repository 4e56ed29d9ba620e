import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HelpButton, type HelpTopic } from './HelpButton';
import { useLargeText } from './useLargeText';

interface Props {
  /** Its title is the field's label. */
  help: HelpTopic;
  /** A small control or a value, on the label's line unless large text leaves no room. */
  trailing?: ReactNode;
  /** A wide control, under the label. */
  children?: ReactNode;
}

/** A labeled setting with its help button. */
export function Field({ help, trailing, children }: Props) {
  const largeText = useLargeText();
  return (
    <View>
      <View style={[styles.row, largeText && styles.wrapping]}>
        <View style={[styles.row, styles.heading]}>
          <Text variant="titleMedium" style={styles.label}>
            {help.title}
          </Text>
          <HelpButton topic={help} />
        </View>
        <View style={[styles.row, styles.trailing]}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  heading: { flexShrink: 1 },
  label: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
});
