import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerOptions, launchImageLibraryAsync } from 'expo-image-picker';

import { fileAt, moveIntoStorage, phoneFiles } from './files';
import { incomingFile } from './incomingFile';
import type { IncomingFile } from '../services/picker';

/** Sharp in a 1080p close-up, and small enough to decode beside the scenery. */
const LONGEST_SIDE = 2560;

/** The picker copies each file whole, and forgets them all if one fails or the app is killed. */
export const removePickerCopies = () => phoneFiles.remove('cache/ImagePicker');

/** The system's own picker needs no permission, and fetches what is only in the cloud. */
async function pick(options: ImagePickerOptions): Promise<IncomingFile[]> {
  try {
    const { assets } = await launchImageLibraryAsync(options);
    return (assets ?? []).map(({ uri, fileName }) => incomingFile(uri, fileName ?? ''));
  } catch (error) {
    await removePickerCopies();
    throw error;
  }
}

export const pickVideos = () => pick({ mediaTypes: 'videos', allowsMultipleSelection: true });

export async function pickPhoto(): Promise<string | null> {
  const [photo] = await pick({ mediaTypes: 'images' });
  if (!photo) return null;
  await photo.copy();
  await moveIntoStorage(await saveAsJpeg(fileAt(photo.path).uri), photo.path);
  return photo.path;
}

/** Skia can't read HEIC. The JPEG is upright, and doesn't say where the photo was taken. */
async function saveAsJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const resized = await editor.resize({ width: Math.round(scale * original.width) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  // A camera's bitmap takes 50 MB or more, and would stay until the next garbage collection.
  for (const held of [editor, original, resized]) held.release();
  return jpeg.uri;
}
