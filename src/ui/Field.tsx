import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HelpButton, type HelpTopic } from './HelpButton';

interface Props {
  /** Its title is the field's label. */
  help: HelpTopic;
  /** A small control or a value, on the label's line. */
  trailing?: ReactNode;
  /** A wide control, under the label. */
  children?: ReactNode;
}

/** A labeled setting with its help button. */
export function Field({ help, trailing, children }: Props) {
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.row, styles.heading]}>
          <Text variant="titleMedium" style={styles.label}>
            {help.title}
          </Text>
          <HelpButton topic={help} />
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  label: { flexShrink: 1 },
});
