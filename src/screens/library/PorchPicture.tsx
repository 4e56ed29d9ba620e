import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import landscape from './pictures/porch-landscape.jpg';
import square from './pictures/porch-square.jpg';
import { radius, space } from '../../ui/theme';

/** The height that the rest of the empty Library needs, at the usual text size. */
const OTHER_CONTENT_HEIGHT = 445;

/** The square picture can be cropped this much before a pumpkin loses its foot. */
const WIDEST_CROP = 1.22;

/** Three pumpkins singing, as large as leaves the rest of the screen in view. */
export function PorchPicture() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const side = width - 2 * space.l;
  const room = height - top - bottom - OTHER_CONTENT_HEIGHT * fontScale;
  const fitsSquare = room * WIDEST_CROP >= side;
  return (
    <View style={fitsSquare ? { height: Math.min(side, room) } : styles.wide}>
      <Image
        source={fitsSquare ? square : landscape}
        alt="Three carved pumpkins singing on a moonlit porch"
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { aspectRatio: 16 / 9 },
  picture: { width: '100%', height: '100%', borderRadius: radius.large },
});
