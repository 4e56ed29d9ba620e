import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HelpButton, type HelpTopic } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { MAX_LABEL_SCALE, space } from '../../ui/theme';

interface Props {
  /** What is being corrected: "Line 3". */
  title: string;
  help: HelpTopic;
  /** Beside the title. */
  buttons?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Tools in two rows, which is low enough to sit under the list and leave it in view. */
export function Panel({ title, help, buttons, onClose, children }: Props) {
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="titleMedium" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {title}
        </Text>
        <HelpButton topic={help} />
        <View style={styles.buttons}>
          {buttons}
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -space.s },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -space.m },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
