import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { colors, radius, space } from './theme';

interface Props {
  icon: string;
  tone?: 'calm' | 'problem';
  children: string;
}

/** A line of advice or a problem, shown beside what it is about. */
export function Note({ icon, tone = 'calm', children }: Props) {
  const color = tone === 'problem' ? colors.danger : colors.mist;
  return (
    <View style={styles.note}>
      <Icon source={icon} size={20} color={color} />
      <Text variant="bodyMedium" accessibilityLiveRegion="polite" style={[styles.text, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
