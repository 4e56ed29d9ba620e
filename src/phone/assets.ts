import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { BUNDLED_ASSETS } from '../../assets';
import type { Assets } from '../services/assets';

export const phoneAssets: Assets = {
  async read(name) {
    // In a release this uses no network: Android only copies the file out of the APK.
    const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[name]).downloadAsync();
    if (!localUri) throw new Error(`The bundled file ${name} is missing`);
    return new File(localUri).bytes();
  },
};
