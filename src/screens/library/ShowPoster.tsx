import { StyleSheet, View } from 'react-native';

import { FacePicture } from '../../components/stage/FacePicture';
import { useStaging } from '../../components/stage/useStaging';
import type { Show } from '../../show/show';
import { colors, space } from '../../ui/theme';

/** A face is drawn once for each size, so every card uses this one and scales it to fit. */
const FACE_SIZE = 104;

/** A show's pumpkins in a row, unlit if the show can't play yet. */
export function ShowPoster({ show, lit }: { show: Show; lit: boolean }) {
  const { faces, partCount } = useStaging(show);
  return (
    <View style={styles.poster}>
      <View style={[styles.faces, !lit && styles.unlit]}>
        {faces.slice(0, partCount).map((face, index) => (
          <FacePicture key={index} face={face} size={FACE_SIZE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { padding: space.s, backgroundColor: colors.stage },
  faces: { flexDirection: 'row', justifyContent: 'center' },
  unlit: { opacity: 0.3 },
});
