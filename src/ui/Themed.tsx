import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { HEADING_FONT, paperTheme } from './theme';

export function Themed({ children }: { children: ReactNode }) {
  const [fontLoaded, fontError] = useFonts({ [HEADING_FONT]: YoungSerif_400Regular });
  if (!fontLoaded && !fontError) return null;
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
