const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Like Metro, load the gesture library from source: its compiled build has lost its worklets.
const packageFilter = (manifest, folder) =>
  folder.includes('react-native-gesture-handler')
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) => resolveWithWorklets(request, { ...options, packageFilter });
