import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FacePicture } from '../../components/stage/FacePicture';
import type { Placement } from '../../show/layout';
import { STAGE } from '../../stage/layout';
import { FACE_SIZE } from '../../stage/outline';
import type { Staging } from '../../stage/staging';
import { WHOLE_FACE } from '../../stage/thumbnails';
import { colors, radius } from '../../ui/theme';

const WIDTH = 100;
const SCALE = WIDTH / STAGE.width;

/** A face is drawn once for each size, so every card uses this one and scales it to fit. */
const PICTURE_SIZE = 64;

function styleFor({ x, y, size, stretch, rotationDeg }: Placement): ViewStyle {
  const scale = (SCALE * size * WHOLE_FACE.width) / FACE_SIZE / PICTURE_SIZE;
  return {
    position: 'absolute',
    left: SCALE * x - PICTURE_SIZE / 2,
    top: SCALE * y - PICTURE_SIZE / 2,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    transform: [{ rotate: `${rotationDeg}deg` }, { scaleX: scale * stretch }, { scaleY: scale }],
  };
}

/** The editor's stage in small, unlit if the show can't play yet. */
export function ShowPoster({
  staging: { faces, layout },
  lit,
}: {
  staging: Staging;
  lit: boolean;
}) {
  return (
    <View style={styles.poster}>
      <View
        style={[StyleSheet.absoluteFill, layout.mirrored && styles.mirrored, !lit && styles.unlit]}
      >
        {layout.placements.map((placement, index) => {
          const face = faces[index];
          return (
            <View key={index} testID="posterFace" style={styleFor(placement)}>
              {face && <FacePicture face={face} size={PICTURE_SIZE} />}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: WIDTH,
    height: SCALE * STAGE.height,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.stage,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  unlit: { opacity: 0.3 },
});
