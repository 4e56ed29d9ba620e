import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { formatTime } from '../../ui/formatTime';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';
import type { Meter } from '../../unlock/meter';
import type { Navigation } from '../routes';
import { useApp } from './useApp';

/** Rounded up, so that it reads 0:00 only at the limit. As text, it changes once a second. */
function readTimeLeft(meter: Meter): string | null {
  const leftMs = meter.leftMs();
  return leftMs === null ? null : formatTime(Math.ceil(leftMs / 1000) * 1000);
}

/** What is left of the free minute. It opens Unlock, and is gone in the full version. */
export function FreeTimeLeft({ meterKey }: { meterKey: string }) {
  const navigation = useNavigation<Navigation>();
  const meter = useApp().unlock.meterFor(meterKey);
  const timeLeft = useSyncExternalStore(meter.subscribe, () => readTimeLeft(meter));
  if (timeLeft === null) return null;

  const message = `${timeLeft} of free play left`;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${message}. Unlock`}
      onPress={() => navigation.navigate('Unlock')}
      style={styles.button}
    >
      <View style={styles.line}>
        <Icon source="timer-sand" size={16} color={colors.mist} />
        <Text variant="bodyMedium" style={styles.time}>
          {message}
        </Text>
        <Text variant="labelLarge" style={styles.unlock}>
          Unlock
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%', borderRadius: radius.round },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
  },
  time: { flexShrink: 1, color: colors.mist, fontVariant: ['tabular-nums'] },
  unlock: { color: colors.lantern },
});
