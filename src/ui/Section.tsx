import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuietText } from './QuietText';
import { colors, space } from './theme';

interface Props {
  title: string;
  /** The space between its children. */
  gap?: number;
  children: ReactNode;
}

/** A named part of a long screen. */
export function Section({ title, gap = 0, children }: Props) {
  return (
    <View style={[styles.section, { gap }]}>
      <View style={styles.heading}>
        <QuietText variant="labelLarge" role="heading" style={styles.title}>
          {title}
        </QuietText>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: space.s },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginBottom: space.xs },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
});
