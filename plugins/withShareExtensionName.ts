import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** expo-sharing shows its iOS extension to users as "expo-sharing-extension", and has no option for it. */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      await writeFile(path, (await readFile(path, 'utf8')).replace(DISPLAY_NAME, config.name));
      return mod;
    },
  ]);

export default withShareExtensionName;
