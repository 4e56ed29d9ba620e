import { StyleSheet, View } from 'react-native';

import { FACE_HELP } from './help';
import { PictureChoices } from './PictureChoices';
import { FacePicture } from '../../components/stage/FacePicture';
import { CHARACTERS, GLOW_COLORS } from '../../show/characters';
import { type Face, faceRecord, isSameFace } from '../../show/pumpkin';
import { EYE_STYLES } from '../../stage/styles/eyes';
import { MOUTH_STYLES } from '../../stage/styles/mouths';
import { NOSE_STYLES } from '../../stage/styles/noses';
import type { Crop } from '../../stage/thumbnails';
import { radius, space } from '../../ui/theme';

interface Props {
  face: Face;
  onChange: (face: Face) => void;
}

/** Each style is shown on this face, whose other parts stay out of the close-up. */
const SAMPLE_FACE: Face = {
  ...CHARACTERS.Jack,
  eyeStyle: 'sleepy',
  noseStyle: 'none',
  mouthStyle: 'wobbly',
};

const EYES: Crop = { centerY: -52, width: 192, height: 144, glow: 0.4 };
const NOSE: Crop = { centerY: 0, width: 48, height: 36, glow: 0.2 };
const MOUTH: Crop = { centerY: 53, width: 164, height: 123, glow: 0.4 };

const PICTURE_WIDTH = 72;

const { eyeStyle, noseStyle, mouthStyle } = faceRecord.shape;

/** The character, eyes, nose, mouth and glow of one face. */
export function CarvingFields({ face, onChange }: Props) {
  function choice(name: string, parts: Partial<Face>) {
    const carved = { ...face, ...parts };
    return { name, chosen: isSameFace(carved, face), onPress: () => onChange(carved) };
  }

  const closeUp = (name: string, part: Partial<Face>, crop: Crop) => ({
    ...choice(name, part),
    picture: <FacePicture face={{ ...SAMPLE_FACE, ...part }} crop={crop} size={PICTURE_WIDTH} />,
  });

  return (
    <>
      <PictureChoices
        help={FACE_HELP.character}
        choices={Object.entries(CHARACTERS).map(([name, character]) => ({
          ...choice(name, character),
          picture: <FacePicture face={character} size={PICTURE_WIDTH} />,
        }))}
      />
      <PictureChoices
        help={FACE_HELP.eyes}
        choices={eyeStyle.options.map((id) => closeUp(EYE_STYLES[id].name, { eyeStyle: id }, EYES))}
      />
      <PictureChoices
        help={FACE_HELP.nose}
        choices={noseStyle.options.map((id) =>
          closeUp(NOSE_STYLES[id].name, { noseStyle: id }, NOSE),
        )}
      />
      <PictureChoices
        help={FACE_HELP.mouth}
        choices={mouthStyle.options.map((id) =>
          closeUp(MOUTH_STYLES[id].name, { mouthStyle: id }, MOUTH),
        )}
      />
      <PictureChoices
        help={FACE_HELP.glow}
        choices={Object.entries(GLOW_COLORS).map(([name, glowColor]) => ({
          ...choice(name, { glowColor }),
          picture: <View style={[styles.swatch, { backgroundColor: glowColor }]} />,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: space.xl, height: space.xl, margin: space.m, borderRadius: radius.round },
});
