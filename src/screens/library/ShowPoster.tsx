import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Show } from '../../library/records/show';
import { colors, MAX_CONTENT_WIDTH, space } from '../../ui/theme';
import { FacePicture } from '../shared/FacePicture';

const HEIGHT = 116;

/** The screen's margin and the poster's own, on both sides. */
const MARGINS = 2 * (space.l + space.s);

/** A show's pumpkins in a row, unlit if the show can't play yet. */
export function ShowPoster({ show, lit }: { show: Show; lit: boolean }) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - MARGINS;
  const size = Math.min(HEIGHT - space.m, width / show.pumpkinCount);
  return (
    <View style={styles.poster}>
      <View style={[styles.faces, !lit && styles.unlit]}>
        {show.pumpkins.slice(0, show.pumpkinCount).map(({ face }, index) => (
          <FacePicture key={index} face={face} size={size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { height: HEIGHT, justifyContent: 'center', backgroundColor: colors.stage },
  faces: { flexDirection: 'row', justifyContent: 'center' },
  unlit: { opacity: 0.3 },
});
