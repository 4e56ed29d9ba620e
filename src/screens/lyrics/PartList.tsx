import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ListControls } from './listControls';
import { useAtPlayhead } from '../../components/timeline/usePlayhead';
import { type Span, spanAt } from '../../lib/spans';
import { space } from '../../ui/theme';

/** A list that was touched this recently stays put, so that no row slips from under a thumb. */
const HANDS_OFF_MS = 4000;

/** The list waits this long for a scrubbed playhead, or a new panel, to settle. */
const SETTLE_MS = 250;

export interface ListProps {
  controls: ListControls;
  header: ReactElement;
}

export interface RowProps<Part> {
  part: Part;
  /** Counted from 1. */
  number: number;
  /** Whether the playhead is in it. */
  current: boolean;
  controls: ListControls;
}

interface Props<Part> extends ListProps {
  parts: readonly Part[];
  footer?: ReactElement;
  empty?: ReactElement;
  renderRow: (row: RowProps<Part>) => ReactElement;
}

/** Lines or phrases. It turns the page when the song moves on to one that is out of sight. */
export function PartList<Part extends Span>(props: Props<Part>) {
  const { parts, controls, header, footer, empty, renderRow } = props;
  const { playback, selected } = controls;
  const list = useRef<FlashListRef<Part>>(null);
  const touchedAtMs = useRef(0);
  const current = useAtPlayhead(playback, (tMs) => spanAt(parts, tMs));
  const atRest = useAtPlayhead(playback, (tMs) => tMs === 0);
  const followed = current && !atRest ? parts.indexOf(current) : null;

  useEffect(() => {
    if (followed === null) return;
    const timer = setTimeout(() => {
      if (!list.current || Date.now() - touchedAtMs.current < HANDS_OFF_MS) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (followed >= startIndex && followed < endIndex) return;
      void list.current.scrollToIndex({ index: followed, animated: true });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [followed]);

  // A panel opens over the foot of the list, where its own row may be.
  useEffect(() => {
    if (typeof selected !== 'number') return;
    const timer = setTimeout(() => {
      if (!list.current || selected <= list.current.computeVisibleIndices().endIndex) return;
      void list.current.scrollToIndex({ index: selected - 1, viewPosition: 1, animated: true });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [selected]);

  function onTouch() {
    touchedAtMs.current = Date.now();
  }

  return (
    <FlashList
      ref={list}
      data={parts}
      renderItem={({ item, index }) =>
        renderRow({ part: item, number: index + 1, current: item === current, controls })
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      onTouchStart={onTouch}
      onScrollEndDrag={onTouch}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.s },
  header: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.s },
  content: { paddingBottom: space.l },
});
