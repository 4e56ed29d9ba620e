import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Beyond Expo's own. Android reports a new language as a new layout direction too. */
const CHANGES = [
  'navigation',
  'touchscreen',
  'density',
  'fontScale',
  'colorMode',
  'locale',
  'layoutDirection',
];

/** Or Android restarts the activity, and ends the show, when a remote or a display connects. */
const withConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return mod;
  });

export default withConfigChanges;
