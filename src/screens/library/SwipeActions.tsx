import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from 'react-native-paper';

import { colors, radius, space } from '../../ui/theme';

interface Props {
  onDuplicate: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Slides a card aside to offer Duplicate and Delete. Screen readers use the card's menu. */
export function SwipeActions({ onDuplicate, onDelete, children }: Props) {
  const [swiped, setSwiped] = useState(false);
  const actions = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      color: colors.moon,
      ground: colors.line,
      act: onDuplicate,
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      color: colors.onDanger,
      ground: colors.danger,
      act: onDelete,
    },
  ];
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillClose={() => setSwiped(false)}
      containerStyle={styles.card}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(({ label, icon, color, ground, act }) => (
            <Pressable
              key={label}
              onPress={() => {
                swipeable.close();
                act();
              }}
              style={({ pressed }) => [
                styles.action,
                { backgroundColor: ground },
                pressed && styles.pressed,
              ]}
            >
              <Icon source={icon} size={24} color={color} />
              <Text variant="labelLarge" style={{ color }}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    >
      <View style={swiped && styles.swiped}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.large },
  // Letting go of a swipe must not count as a tap on the card.
  swiped: { pointerEvents: 'none' },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.m,
  },
  pressed: { opacity: 0.7 },
});
