import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radius } from '../../ui/theme';

/** A needle, placed by `style`. It is outlined so that it shows on bars of any color. */
export function Playhead({ style }: Pick<ComponentProps<typeof Animated.View>, 'style'>) {
  return <Animated.View style={[styles.needle, style]} />;
}

const styles = StyleSheet.create({
  needle: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: 0,
    marginLeft: -2.5,
    width: 5,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.night,
    backgroundColor: colors.moon,
    pointerEvents: 'none',
  },
});
