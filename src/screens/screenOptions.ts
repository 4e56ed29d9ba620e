import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colors } from '../ui/theme';

export const ORDINARY: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'default',
  statusBarStyle: 'light',
  statusBarHidden: false,
  navigationBarHidden: false,
  autoHideHomeIndicator: false,
  gestureEnabled: true,
  // Sliders and timelines are dragged sideways, so only the screen's edge swipes back.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.night },
};

/** A projector throws every lit pixel on the porch, so the system's bars must go. */
export const PROJECTED: NativeStackNavigationOptions = {
  orientation: 'landscape',
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  gestureEnabled: false,
  animation: 'fade',
  contentStyle: { backgroundColor: colors.stage },
};

export const SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  gestureEnabled: false,
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
