import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, radius, space } from '../../ui/theme';

/** A panel at the foot of the screen, over the dimmed screen beneath. */
export function Sheet({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView edges={['top']} aria-modal style={styles.scrim}>
      <SafeAreaView edges={['bottom']} style={styles.sheet}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.card,
  },
  content: { padding: space.l, gap: space.l },
});
