import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { QuietText } from './QuietText';
import { colors, space } from './theme';

interface Props {
  icon?: string;
  title: string;
  body: string;
}

/** A heading and a few lines to read. */
export function Passage({ icon, title, body }: Props) {
  return (
    <View style={styles.passage}>
      {icon && <Icon source={icon} size={24} color={colors.lantern} />}
      <View style={styles.words}>
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
        <QuietText variant="bodyLarge" selectable>
          {body}
        </QuietText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { flexDirection: 'row', gap: space.l },
  words: { flex: 1 },
});
