import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Show } from '../../library/records/show';
import { colors, MAX_CONTENT_WIDTH, space } from '../../ui/theme';
import { FacePicture } from '../shared/FacePicture';

/** A face is drawn once for each size, so every card uses this one and scales it to fit. */
const FACE_SIZE = 104;

/** The screen's margin and the poster's own, on both sides. */
const MARGINS = 2 * (space.l + space.s);

/** A show's pumpkins in a row, unlit if the show can't play yet. */
export function ShowPoster({ show, lit }: { show: Show; lit: boolean }) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - MARGINS;
  const scale = Math.min(1, width / (show.pumpkinCount * FACE_SIZE));
  return (
    <View style={styles.poster}>
      <View style={[styles.faces, { transform: [{ scale }] }, !lit && styles.unlit]}>
        {show.pumpkins.slice(0, show.pumpkinCount).map(({ face }, index) => (
          <FacePicture key={index} face={face} size={FACE_SIZE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', paddingVertical: space.s, backgroundColor: colors.stage },
  faces: { flexDirection: 'row' },
  unlit: { opacity: 0.3 },
});
