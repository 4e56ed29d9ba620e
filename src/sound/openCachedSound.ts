import type { Wav } from './wav';

/**
 * The cache can be cleared while a sound plays, by Android or from Settings. So after a failed read
 * it is opened once more, by an `open` that makes the file again if it is gone.
 */
export async function openCachedSound(open: () => Promise<Wav>): Promise<Wav> {
  const sound = await open();
  return {
    ...sound,
    read: (...range) => sound.read(...range).catch(async () => (await open()).read(...range)),
  };
}
