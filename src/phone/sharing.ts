import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileAt } from './files';
import type { Sharing } from '../services/sharing';

/** The app adds to Photos and never reads it. Android 13 and later allow that without asking. */
const WRITE_ONLY = true;

export const phoneSharing: Sharing = {
  shareFile: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),

  async shareText(message) {
    await Share.share({ message });
  },

  async saveVideoToPhotos(path) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';
    await Asset.create(fileAt(path).uri);
    return 'saved';
  },
};
