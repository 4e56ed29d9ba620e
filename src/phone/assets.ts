import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { BUNDLED_ASSETS } from '../../assets';
import type { AssetName, Assets } from '../services/assets';

async function assetUri(name: AssetName): Promise<string> {
  // In a release this uses no network: Android only copies the file out of the APK.
  const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[name]).downloadAsync();
  if (!localUri) throw new Error(`The bundled file ${name} is missing`);
  return localUri;
}

/** For ONNX Runtime, which wouldn't undo a URI's escapes. */
export async function assetPath(name: AssetName): Promise<string> {
  return decodeURIComponent(new URL(await assetUri(name)).pathname);
}

export const phoneAssets: Assets = {
  read: async (name) => new File(await assetUri(name)).bytes(),
};
