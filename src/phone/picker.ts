import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import { fileAt, moveIntoStorage, phoneFiles } from './files';
import { PICKED_FOLDER, type Picker, type PickKind } from '../services/picker';
import { extensionOf } from '../show/names';

// Neither system has a dependable type for .lrc or .kar, and each grays out what doesn't match.
const MIME_TYPES: Record<PickKind, string> = { song: 'audio/*', lyrics: '*/*', backing: '*/*' };

/** Where the picker makes its copy, and leaves half of one if the disk fills. */
const COPIES_FOLDER = 'cache/DocumentPicker';

export const phonePicker: Picker = {
  async pick(kind) {
    try {
      const { assets } = await getDocumentAsync({ type: MIME_TYPES[kind] });
      const chosen = assets?.[0];
      if (!chosen) return null;
      const path = `${PICKED_FOLDER}/${randomUUID()}.${extensionOf(chosen.name)}`;
      await moveIntoStorage(chosen.uri, path);
      // Android's providers may not state a size, so it is read from the copy.
      return { name: chosen.name, path, sizeBytes: fileAt(path).size };
    } finally {
      await phoneFiles.remove(COPIES_FOLDER);
    }
  },
};
