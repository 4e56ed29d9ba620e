import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { colors, radius, singerColor } from '../../ui/theme';

export const BADGE_SIZE = 28;

export function PumpkinBadge({ pumpkin }: { pumpkin: number }) {
  return (
    <View style={[styles.badge, { backgroundColor: singerColor(pumpkin) }]}>
      <Text variant="labelLarge" allowFontScaling={false} style={styles.number}>
        {pumpkin}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  number: { color: colors.onLantern },
});
