interface Software {
  name: string;
  maker: string;
  license: string;
  /** Where its source and the text of its license are. */
  address: string;
  /** Matches the names of its npm packages. Code that arrives inside another package has none. */
  packages?: RegExp;
}

export const SOFTWARE: Software[] = [
  {
    name: 'React Native, React and Hermes',
    maker: 'Meta Platforms, Inc. and affiliates',
    license: 'MIT',
    address: 'reactnative.dev',
    packages: /^react(-native)?$/,
  },
  {
    name: 'Expo',
    maker: '650 Industries, Inc.',
    license: 'MIT',
    address: 'github.com/expo/expo',
    packages: /^expo/,
  },
  {
    name: 'Expo Google Fonts',
    maker: 'Expo',
    license: 'MIT AND OFL-1.1',
    address: 'github.com/expo/google-fonts',
    packages: /^@expo-google-fonts\//,
  },
  {
    name: 'ONNX Runtime',
    maker: 'Microsoft Corporation',
    license: 'MIT',
    address: 'onnxruntime.ai',
    packages: /^onnxruntime-/,
  },
  {
    name: 'memoize-one',
    maker: 'Alexander Reardon',
    license: 'MIT',
    address: 'github.com/alexreardon/memoize-one',
    packages: /^memoize-one$/,
  },
  {
    name: 'music-metadata and strtok3',
    maker: 'Borewit',
    license: 'MIT',
    address: 'github.com/Borewit/music-metadata',
    packages: /^(music-metadata|strtok3)$/,
  },
  { name: 'Skia', maker: 'Google', license: 'BSD-3-Clause', address: 'skia.org' },
  {
    name: 'React Native Skia and FlashList',
    maker: 'Shopify Inc.',
    license: 'MIT',
    address: 'github.com/Shopify',
    packages: /^@shopify\//,
  },
  {
    name: 'React Native Audio API, Gesture Handler, Reanimated, Screens and Worklets',
    maker: 'Software Mansion',
    license: 'MIT',
    address: 'github.com/software-mansion',
    packages: /^react-native-(audio-api|gesture-handler|reanimated|screens|worklets)$/,
  },
  {
    name: 'Ogg, Vorbis and Opus',
    maker: 'Xiph.Org Foundation and contributors',
    license: 'BSD-3-Clause',
    address: 'xiph.org',
  },
  {
    name: 'React Native Video Trim',
    maker: 'Duc Trung Mai',
    license: 'MIT',
    address: 'github.com/maitrungduc1410',
    packages: /^react-native-video-trim$/,
  },
  {
    name: 'React Navigation',
    maker: 'React Navigation Contributors',
    license: 'MIT',
    address: 'reactnavigation.org',
    packages: /^@react-navigation\//,
  },
  {
    name: 'React Native Paper and Slider',
    maker: 'Callstack and contributors',
    license: 'MIT',
    address: 'github.com/callstack',
    packages: /^(react-native-paper|@react-native-community\/slider)$/,
  },
  {
    name: 'React Native Safe Area Context',
    maker: 'Th3rd Wave',
    license: 'MIT',
    address: 'github.com/AppAndFlow',
    packages: /^react-native-safe-area-context$/,
  },
  {
    name: 'Vector Icons',
    maker: 'Joel Arvidsson and 650 Industries, Inc.',
    license: 'MIT',
    address: 'github.com/expo/vector-icons',
    packages: /^@expo\/vector-icons$/,
  },
  {
    name: 'TinyBase',
    maker: 'James Pearce',
    license: 'MIT',
    address: 'tinybase.org',
    packages: /^tinybase$/,
  },
  { name: 'Zod', maker: 'Colin McDonnell', license: 'MIT', address: 'zod.dev', packages: /^zod$/ },
  {
    name: 'The CMU Pronouncing Dictionary',
    maker: 'Carnegie Mellon University; packaged by Zeke Sikelianos',
    license: 'BSD-2-Clause AND ISC',
    address: 'github.com/cmusphinx/cmudict',
  },
  {
    name: 'React Native Reorderable List',
    maker: 'Omar Mahili',
    license: 'MIT',
    address: 'github.com/omahili/react-native-reorderable-list',
    packages: /^react-native-reorderable-list$/,
  },
  {
    name: 'fflate',
    maker: 'Arjun Barrett',
    license: 'MIT',
    address: 'github.com/101arrowz/fflate',
    packages: /^fflate$/,
  },
  {
    name: 'entities',
    maker: 'Felix Böhm',
    license: 'BSD-2-Clause',
    address: 'github.com/fb55/entities',
    packages: /^entities$/,
  },
  {
    name: 'number-to-words',
    maker: 'Martin Eneqvist',
    license: 'MIT',
    address: 'github.com/marlun78/number-to-words',
    packages: /^number-to-words$/,
  },
  {
    name: '@exodus/bytes',
    maker: 'Exodus Movement',
    license: 'MIT',
    address: 'github.com/ExodusOSS/bytes',
    packages: /^@exodus\/bytes$/,
  },
];
