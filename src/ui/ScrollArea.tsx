import { createContext, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { colors } from './theme';

type Props = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>;

/** Scrolls the area around a component to this far down its content. */
export const ScrollTo = createContext((_y: number) => {});

/** Shows that there is more: a line where content has passed out of sight, and the scroll bar. */
export function ScrollArea({ contentContainerStyle, children }: Props) {
  const view = useRef<ScrollView>(null);
  const [scrolled, setScrolled] = useState(false);

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      // Android can keep its bar in view, and iOS only flash it.
      persistentScrollbar
      onLayout={() => view.current?.flashScrollIndicators()}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.area, scrolled && styles.scrolled]}
      contentContainerStyle={contentContainerStyle}
    >
      <ScrollTo value={(y) => view.current?.scrollTo({ y })}>{children}</ScrollTo>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.line },
});
