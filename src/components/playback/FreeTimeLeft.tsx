import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatTime } from '../../lib/formatTime';
import type { Navigation } from '../../screens/routes';
import { QuietText } from '../../ui/QuietText';
import { Tappable } from '../../ui/Tappable';
import { colors, MAX_LABEL_SCALE, radius, space, TOUCH_SIZE } from '../../ui/theme';
import { useApp } from '../app/useApp';

/** Rounded up, so that it reads 0:00 only at the limit. As text, it changes once a second. */
function formatTimeLeft(leftMs: number | null): string | null {
  return leftMs === null ? null : formatTime(Math.ceil(leftMs / 1000) * 1000);
}

/** Null in the full version. */
export function useFreeTimeLeft(minuteId: string): string | null {
  const { leftMs, subscribe } = useApp().performance.freeMinutes;
  return useSyncExternalStore(subscribe, () => formatTimeLeft(leftMs(minuteId)));
}

/** What is left of the free minute. It opens Unlock, and is gone in the full version. */
export function FreeTimeLeft({ minuteId }: { minuteId: string }) {
  const navigation = useNavigation<Navigation>();
  const timeLeft = useFreeTimeLeft(minuteId);
  if (timeLeft === null) return null;

  return (
    <Tappable
      borderless
      role="button"
      aria-label={`${timeLeft} of free play left. Unlock`}
      onPress={() => navigation.navigate('Unlock')}
      style={styles.button}
    >
      <View style={styles.content}>
        <QuietText variant="bodySmall" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.time}>
          {`${timeLeft} free`}
        </QuietText>
        <Text variant="labelLarge" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.unlock}>
          Unlock
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%', borderRadius: radius.round },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
  },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  unlock: { color: colors.lantern },
});
