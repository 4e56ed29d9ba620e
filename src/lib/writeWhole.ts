import type { Files, FileWriter } from '../services/files';

/** Writes under a temporary name and moves the result into place, so no file is ever half there. */
export async function writeWhole(
  files: Files,
  path: string,
  write: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const partPath = `${path}.part`;
  try {
    const writer = await files.create(partPath);
    try {
      await write(writer);
    } finally {
      await writer.close();
    }
    await files.move(partPath, path);
  } catch (error) {
    await files.remove(partPath);
    throw error;
  }
}
