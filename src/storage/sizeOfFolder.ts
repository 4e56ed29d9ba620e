import type { Files } from '../services/files';

export async function sizeOfFolder(files: Files, folder: string): Promise<number> {
  let total = 0;
  for (const path of await files.list(folder)) total += (await files.sizeOf(path)) ?? 0;
  return total;
}
