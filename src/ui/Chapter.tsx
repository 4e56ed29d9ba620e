import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Passage } from './Passage';
import { Tappable } from './Tappable';
import { colors, radius, space } from './theme';

interface Props {
  title: string;
  icon: string;
  topics: readonly { title: string; body: string }[];
}

/** Passages folded away under a heading. */
export function Chapter({ title, icon, topics }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.chapter}>
      <Tappable
        role="button"
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <View style={styles.heading}>
          <Icon source={icon} size={24} color={colors.lantern} />
          <Text variant="titleMedium" style={[styles.title, open && styles.openTitle]}>
            {title}
          </Text>
          <Icon source={open ? 'chevron-up' : 'chevron-down'} size={24} color={colors.mist} />
        </View>
      </Tappable>
      {open && (
        <View style={styles.topics}>
          {topics.map((topic) => (
            <Passage key={topic.title + topic.body} {...topic} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chapter: { overflow: 'hidden', borderRadius: radius.large, backgroundColor: colors.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.l },
  title: { flex: 1 },
  openTitle: { color: colors.lantern },
  topics: { gap: space.xl, padding: space.l, paddingTop: space.xs },
});
