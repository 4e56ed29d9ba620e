import { spawnSync } from 'node:child_process';

function loadBundlerForRelease(serverUrl) {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_PURCHASE_SERVER_URL: serverUrl };
  return spawnSync(process.execPath, ['metro.config.js'], { env, encoding: 'utf8' });
}

test.each(['', 'http://purchases.example.com'])(
  'a release cannot be bundled with "%s" as its server address',
  (serverUrl) => {
    expect(loadBundlerForRelease(serverUrl).stderr).toContain('https:// address');
  },
);
