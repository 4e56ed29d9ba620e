import { getDocumentAsync } from 'expo-document-picker';

import { fileAt } from './files';
import { incomingFile } from './incomingFile';
import { onShared } from './onShared';
import { pickVideos } from './photos';
import type { Picker } from '../services/picker';

const SONG_TYPES = ['audio/*', 'video/*', 'application/ogg'];

/** Neither system has a dependable type for .lrc or .kar, and each grays out what doesn't match. */
const ALL_TYPES = ['*/*'];

const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed'];

async function pickDocuments(type: string[], multiple = false) {
  // Android's picker would make its copy on the main thread.
  const options = { type, multiple, copyToCacheDirectory: false };
  const { assets } = await getDocumentAsync(options);
  return (assets ?? []).map(({ uri, name, size }) => incomingFile(uri, name, size));
}

export const phonePicker: Picker = {
  async pickLyrics() {
    const [file] = await pickDocuments(ALL_TYPES);
    if (!file) return null;
    await file.copy();
    // Android's providers may not state a size, so it is read from the copy.
    return { name: file.name, path: file.path, sizeBytes: fileAt(file.path).size };
  },

  pickSongs(source) {
    if (source === 'photos') return pickVideos();
    if (source === 'oneFile') return pickDocuments(SONG_TYPES);
    if (source === 'backing') return pickDocuments(ALL_TYPES);
    if (source === 'backups') return pickDocuments(ZIP_TYPES, true);
    return pickDocuments([...SONG_TYPES, ...ZIP_TYPES], true);
  },

  onShared,
};
