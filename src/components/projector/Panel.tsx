import { StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, space, TOUCH_SIZE } from '../../ui/theme';

/** Lays its children along the top and bottom of the stage, and lets touches through between. */
export function Overlay({ children }: Pick<ViewProps, 'children'>) {
  return <SafeAreaView style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</SafeAreaView>;
}

/** A row of panels, pushed to its ends. */
export function PanelRow({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.row}>{children}</View>;
}

/** A pill of controls that stays readable over a lit face. */
export function Panel({ style, ...view }: ViewProps) {
  return <View {...view} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'space-between',
    gap: space.s,
    padding: space.s,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.porch,
  },
});
