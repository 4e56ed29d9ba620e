import { type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { ActionRow } from './ActionRow';
import type { HelpTopic } from './HelpButton';
import { ScrollTo } from './ScrollArea';
import { space } from './theme';

interface Props {
  help: HelpTopic;
  /** A few words on what is inside. */
  detail: string;
  children: ReactNode;
}

/** The last row of a screen. It unfolds what few people need, and scrolls that into view. */
export function More({ help, detail, children }: Props) {
  const scrollTo = use(ScrollTo);
  const [state, setState] = useState<'folded' | 'unfolding' | 'unfolded'>('folded');
  const isOpen = state !== 'folded';

  function reveal({ nativeEvent }: LayoutChangeEvent) {
    if (state !== 'unfolding') return;
    scrollTo(nativeEvent.layout.y);
    setState('unfolded');
  }

  return (
    <View onLayout={reveal} style={styles.more}>
      <ActionRow
        help={help}
        detail={isOpen ? undefined : detail}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        expanded={isOpen}
        onPress={() => setState(isOpen ? 'folded' : 'unfolding')}
      />
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  more: { gap: space.m },
});
