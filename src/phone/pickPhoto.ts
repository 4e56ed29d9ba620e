import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { moveIntoStorage } from './files';
import { PICKED_FOLDER } from '../services/picker';

/** Sharp in a 1080p close-up, and small enough to decode beside the scenery. */
const LONGEST_SIDE = 2560;

const PHOTO_PATH = `${PICKED_FOLDER}/photo.jpg`;

/** The system's own picker needs no permission. Skia can't read HEIC, so the copy is a JPEG. */
export async function pickPhoto(): Promise<string | null> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return null;
  try {
    const editor = ImageManipulator.manipulate(picked.uri);
    const { width, height } = await editor.renderAsync();
    const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
    const resized = await editor.resize({ width: Math.round(scale * width) }).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    await moveIntoStorage(uri, PHOTO_PATH);
    return PHOTO_PATH;
  } finally {
    // The picker's own copy is full size, and still has the photo's location in it.
    new File(picked.uri).delete();
  }
}
