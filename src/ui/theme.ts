import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

export const colors = {
  night: '#0B1020',
  card: '#151C33',
  raised: '#202948',
  line: '#36416A',
  edge: '#7580A8',
  mist: '#AAB3D0',
  moon: '#F4EFE1',
  lantern: '#FFB648',
  onLantern: '#2A1700',
  lanternShade: '#3F3020',
  danger: '#FF9D90',
  onDanger: '#3B0B05',
  stage: '#000000',
  // The projector's controls: as dark as text on black may be.
  dim: '#757575',
  dimLantern: '#A8701C',
  scrim: 'rgba(3, 5, 12, 0.72)',
} as const;

const SINGER_COLORS = ['#FFB648', '#92DE7C', '#C6A5FF', '#7CCBFF', '#FF93AC', '#F2E86D'];

/** The color that marks a pumpkin, numbered from 1, on toggles and timelines. */
export function singerColor(pumpkin: number): string {
  return SINGER_COLORS[pumpkin - 1] ?? colors.mist;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 10, large: 20, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

/** How far one-line labels and big headings grow with the phone's text size. */
export const MAX_LABEL_SCALE = 1.4;

/** Lines longer than this are hard to read on a phone held sideways. */
export const MAX_CONTENT_WIDTH = 640;

export const HEADING_FONT = 'YoungSerif_400Regular';
const heading = {
  fontFamily: HEADING_FONT,
  fontWeight: '400',
  fontVariant: ['lining-nums'],
  letterSpacing: 0,
} as const;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: {
      displaySmall: heading,
      headlineLarge: heading,
      headlineMedium: heading,
      headlineSmall: heading,
      titleLarge: heading,
      titleMedium: { ...heading, fontSize: 17 },
      bodyLarge: { letterSpacing: 0 },
      bodyMedium: { letterSpacing: 0 },
      bodySmall: { letterSpacing: 0, fontSize: 13 },
      labelLarge: { fontWeight: '600', fontSize: 15 },
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.lantern,
    onPrimary: colors.onLantern,
    primaryContainer: colors.lantern,
    onPrimaryContainer: colors.onLantern,
    secondary: colors.mist,
    onSecondary: colors.night,
    secondaryContainer: colors.raised,
    onSecondaryContainer: colors.moon,
    background: colors.night,
    onBackground: colors.moon,
    surface: colors.night,
    onSurface: colors.moon,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.mist,
    outline: colors.edge,
    outlineVariant: colors.line,
    error: colors.danger,
    onError: colors.onDanger,
    // Passing messages are dark too.
    inverseSurface: colors.line,
    inverseOnSurface: colors.moon,
    inversePrimary: colors.lantern,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.raised,
      level3: colors.raised,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night },
};
