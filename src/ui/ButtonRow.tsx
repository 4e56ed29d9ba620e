import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';

interface Props {
  /** Goes before the buttons, at its own size. */
  leading?: ReactNode;
  children: ReactNode;
}

/** Buttons that share a line, and stack when large text needs the room. */
export function ButtonRow({ leading, children }: Props) {
  return (
    <View style={styles.row}>
      {leading}
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  // A help button hangs this far into the gap beside it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    rowGap: space.s,
  },
  cell: { flexGrow: 1 },
});
