const { getDefaultConfig } = require('expo/metro-config');

// The address is built into the app, and a release without it could never be unlocked.
const serverUrl = process.env.EXPO_PUBLIC_PURCHASE_SERVER_URL ?? '';
const isHttps = serverUrl.startsWith('https://') && URL.canParse(serverUrl);
if (process.env.NODE_ENV === 'production' && !isHttps) {
  throw new Error("Set EXPO_PUBLIC_PURCHASE_SERVER_URL to the purchase server's https:// address");
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('onnx', 'txt');

module.exports = config;
