import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { AssetName, Assets } from '../../src/services/assets';

const ASSETS_FOLDER = join(__dirname, '../../assets');

export function assetPath(name: AssetName): string {
  switch (name) {
    case 'demoSong':
      return join(ASSETS_FOLDER, 'demo-song.m4a');
    case 'dictionary':
    case 'licenses':
      return join(ASSETS_FOLDER, `${name}.txt`);
    case 'jokes':
      return join(ASSETS_FOLDER, 'jokes/jokes.m4a');
    case 'headingFont':
      return require.resolve('@expo-google-fonts/young-serif/400Regular/YoungSerif_400Regular.ttf');
    default:
      return join(ASSETS_FOLDER, 'models', `${name}.onnx`);
  }
}

export const nodeAssets: Assets = {
  read: async (name) => new Uint8Array(await readFile(assetPath(name))),
};
