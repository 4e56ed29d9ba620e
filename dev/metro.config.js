const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repository = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
config.resolver.nodeModulesPaths = [path.join(repository, 'node_modules')];
config.resolver.assetExts.push('onnx', 'txt');

module.exports = config;
