import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Cue } from '../../choreography/casting';
import type { Playback } from '../../components/playback/usePlayback';
import { useAtPlayhead } from '../../components/timeline/usePlayhead';
import { type Span, spanAt } from '../../lib/spans';
import type { Direction } from '../../show/direction';
import { space } from '../../ui/theme';

/** A list that was touched this recently stays put, so that no row slips from under a thumb. */
const HANDS_OFF_MS = 4000;

/** While scrubbing, the list waits this long for the playhead to settle. */
const SETTLE_MS = 250;

/** What every row needs to be heard and directed. */
interface RowControls {
  playback: Playback;
  cues: readonly Cue[];
  pumpkinCount: number;
  direct: (changes: Partial<Direction>) => void;
}

export interface ListProps {
  controls: RowControls;
  header: ReactElement;
  /** The number of the row whose panel is open. */
  selected: number | null;
  onSelect: (number: number) => void;
}

export interface RowProps<Part> extends Pick<ListProps, 'controls' | 'onSelect'> {
  part: Part;
  /** Counted from 1. */
  number: number;
  /** Whether the playhead is in it. */
  current: boolean;
  selected: boolean;
}

interface Props<Part> extends ListProps {
  parts: readonly Part[];
  footer?: ReactElement;
  empty?: ReactElement;
  renderRow: (row: RowProps<Part>) => ReactElement;
}

/** Lines or phrases. It turns the page when the song moves on to one that is out of sight. */
export function PartList<Part extends Span>({
  parts,
  controls,
  header,
  selected,
  onSelect,
  footer,
  empty,
  renderRow,
}: Props<Part>) {
  const { playback } = controls;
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

  function onTouch() {
    touchedAtMs.current = Date.now();
  }

  return (
    <FlashList
      ref={list}
      data={parts}
      renderItem={({ item, index }) =>
        renderRow({
          part: item,
          number: index + 1,
          current: item === current,
          selected: index + 1 === selected,
          controls,
          onSelect,
        })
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
