import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FacePicture } from '../../components/stage/FacePicture';
import { CHARACTERS } from '../../show/characters';
import { QuietText } from '../../ui/QuietText';
import { colors, radius, space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';

/** The middle face's share of the window's height, which leaves a small phone room for the offer. */
const FACE_SHARE = 0.12;
const SIDE_FACE_SCALE = 0.8;

interface Props {
  title: string;
  message: string;
  showsFaces?: boolean;
}

/** Three faces over a heading. They scroll away, unlike a stage, to make room for the keyboard. */
export function Headline({ title, message, showsFaces = true }: Props) {
  const sideways = useSideways();
  const size = useWindowDimensions().height * FACE_SHARE;
  return (
    <View style={styles.headline}>
      {showsFaces && !sideways && (
        <View aria-hidden style={styles.faces}>
          <FacePicture face={CHARACTERS.Hazel} size={size * SIDE_FACE_SCALE} />
          <FacePicture face={CHARACTERS.Jack} size={size} />
          <FacePicture face={CHARACTERS.Fang} size={size * SIDE_FACE_SCALE} />
        </View>
      )}
      <Text variant="headlineSmall" role="heading" style={styles.title}>
        {title}
      </Text>
      <QuietText variant="bodyLarge" style={styles.message}>
        {message}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs, marginBottom: space.xs },
  faces: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    marginBottom: space.s,
    paddingVertical: space.m,
    borderRadius: radius.large,
    backgroundColor: colors.stage,
  },
  title: { textAlign: 'center' },
  message: { textAlign: 'center' },
});
