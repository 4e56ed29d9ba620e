import { Skia } from '@shopify/react-native-skia';
import { Image, PixelRatio } from 'react-native';

import type { Face } from '../../show/pumpkin';
import { createThumbnails, type Crop, WHOLE_FACE } from '../../stage/thumbnails';

interface Props {
  face: Face;
  /** The picture's width, unless its row has less room. */
  size: number;
  crop?: Crop;
}

const thumbnailOf = createThumbnails(Skia);

/** A still of a face. It is an ordinary image, so a long list can hold any number of them. */
export function FacePicture({ face, size, crop = WHOLE_FACE }: Props) {
  const uri = thumbnailOf(face, crop, PixelRatio.getPixelSizeForLayoutSize(size));
  const height = (size * crop.height) / crop.width;
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      resizeMode="contain"
      style={{ width: size, height, flexShrink: 1 }}
    />
  );
}
