import { Skia } from '@shopify/react-native-skia';
import { Image, PixelRatio } from 'react-native';

import type { Face } from '../../library/records/pumpkin';
import { createThumbnails } from '../../stage/thumbnails';

const thumbnailOf = createThumbnails(Skia);

/** A still of a face. It is an ordinary image, so a long list can hold any number of them. */
export function FacePicture({ face, size }: { face: Face; size: number }) {
  const uri = thumbnailOf(face, PixelRatio.getPixelSizeForLayoutSize(size));
  return <Image source={{ uri }} fadeDuration={0} style={{ width: size, height: size }} />;
}
