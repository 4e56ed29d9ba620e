import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from 'react-native-paper';

import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { colors, radius, space } from '../../ui/theme';

interface Props {
  onDuplicate: () => void;
  onDelete: () => void;
  /** True from the start of a swipe until the card slides back. */
  onSwipedChange: (swiped: boolean) => void;
  children: ReactNode;
}

/** Slides a card aside to offer Duplicate and Delete. Screen readers use the card's menu. */
export function SwipeActions({ onDuplicate, onDelete, onSwipedChange, children }: Props) {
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
      color: colors.danger,
      ground: colors.onDanger,
      act: onDelete,
    },
  ];
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableWillClose={() => onSwipedChange(false)}
      containerStyle={styles.card}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(({ label, icon, color, ground, act }) => (
            <Pressable
              key={label}
              onPress={ignoringDoubleTaps(() => {
                swipeable.close();
                act();
              })}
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
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.large },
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
