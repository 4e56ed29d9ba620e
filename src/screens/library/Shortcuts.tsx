import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { Tappable } from '../../ui/Tappable';
import { colors, MAX_LABEL_SCALE, radius, space } from '../../ui/theme';
import type { Navigation } from '../routes';

/** Past this text size, four labels no longer fit side by side. */
const MAX_FONT_SCALE_IN_ONE_ROW = 1.2;

interface Props {
  /** Two rows of wide tiles, in place of one row of small ones. */
  roomy?: boolean;
}

export function Shortcuts({ roomy = false }: Props) {
  const { imports } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const { fontScale } = useWindowDimensions();
  const wide = roomy || fontScale > MAX_FONT_SCALE_IN_ONE_ROW;
  const shortcuts = [
    {
      icon: 'movie-open-outline',
      label: 'Video from Photos',
      onPress: () => imports.pickSongs('photos'),
    },
    { icon: 'account-voice', label: 'Record a greeting', onPress: () => navigate('Greeting') },
    { icon: 'microphone-variant', label: 'Karaoke', onPress: () => navigate('Karaoke') },
    { icon: 'playlist-music', label: 'Playlist', onPress: () => navigate('Playlist') },
  ];
  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Tappable
          key={label}
          borderless
          role="button"
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, wide && styles.wideTile]}
        >
          <View style={styles.content}>
            <Icon source={icon} size={24} color={colors.lantern} />
            <Text
              variant={wide ? 'labelLarge' : 'labelMedium'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    borderRadius: radius.large,
    backgroundColor: colors.card,
  },
  wideTile: { flexBasis: '40%' },
  content: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
  },
  label: { textAlign: 'center', letterSpacing: 0 },
});
