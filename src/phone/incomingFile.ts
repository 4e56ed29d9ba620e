import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { fileAt, moveIntoStorage } from './files';
import { type IncomingFile, PICKED_FOLDER } from '../services/picker';
import { extensionOf } from '../show/names';

/** How Android names a file that another app holds. */
export const isContentUri = (uri: string) => uri.startsWith('content:');

async function copyIntoStorage(uri: string, path: string) {
  const copy = fileAt(path);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(copy);
  // That copies as many bytes as the source says it has, and an app that streams its file says 0.
  if (copy.size === 0) await copyAsync({ from: uri, to: copy.uri });
}

/** A `file:` URI must be a copy that was made for this app. It is moved at once, so none is left. */
export function incomingFile(uri: string, name: string, sizeBytes?: number): IncomingFile {
  const path = `${PICKED_FOLDER}/${randomUUID()}.${extensionOf(name)}`;
  const file = { name, path, sizeBytes: sizeBytes ?? null };
  if (isContentUri(uri)) return { ...file, copy: () => copyIntoStorage(uri, path) };

  const moved = moveIntoStorage(uri, path);
  moved.catch(() => {}); // Whoever calls `copy` hears of it.
  return { ...file, copy: () => moved };
}
