import { TRAINING_CREDITS } from '../../src/analysis/credits';

/** What ships in the app without being one of its npm packages. Licenses are SPDX expressions. */
export const OTHER_PARTS = [
  // The text of the GPL, on which the LGPL rests, comes with it.
  {
    name: 'FFmpeg and FFmpegKit',
    makers: '© The FFmpeg developers and Taner Sener',
    license: 'LGPL-3.0-only',
  },
  { name: 'ONNX Runtime', makers: '© Microsoft Corporation', license: 'MIT' },
  ...TRAINING_CREDITS.filter(({ name }) => name === 'Whisper'),
  {
    name: 'The CMU Pronouncing Dictionary',
    makers: '© Carnegie Mellon University; packaged by Zeke Sikelianos',
    license: 'BSD-2-Clause AND ISC',
  },
  { name: 'Young Serif', makers: '© 2023 The Young Serif Project Authors', license: 'OFL-1.1' },
  { name: 'Material Design Icons', makers: '© Pictogrammers', license: 'Apache-2.0' },

  // In React Native Skia.
  { name: 'Skia and libwebp', makers: '© Google', license: 'BSD-3-Clause' },
  { name: 'Expat', makers: '© The Expat maintainers', license: 'MIT' },
  { name: 'FreeType', makers: '© The FreeType Project, freetype.org', license: 'FTL' },
  { name: 'HarfBuzz', makers: '© The HarfBuzz authors', license: 'MIT-Modern-Variant' },
  { name: 'ICU', makers: '© Unicode, Inc.', license: 'Unicode-3.0' },
  { name: 'libgrapheme', makers: '© Laslo Hunhold', license: 'ISC' },
  {
    name: 'libjpeg-turbo',
    makers: '© D. R. Commander. Based in part on the work of the Independent JPEG Group.',
    license: 'IJG AND BSD-3-Clause',
  },
  { name: 'libpng', makers: '© The PNG Reference Library Authors', license: 'libpng-2.0' },
  { name: 'zlib', makers: '© Jean-loup Gailly and Mark Adler', license: 'Zlib' },

  // In React Native Audio API.
  { name: 'concurrentqueue', makers: '© Cameron Desrochers', license: 'BSD-2-Clause' },
  { name: 'miniaudio', makers: '© David Reid', license: 'MIT-0' },
  { name: 'Oboe', makers: '© The Android Open Source Project', license: 'Apache-2.0' },
  { name: 'PFFFT', makers: '© Julien Pommier', license: 'NCL' },
  { name: 'r8brain-free-src', makers: '© Aleksey Vaneev', license: 'MIT' },

  // In React Native.
  { name: 'Boost', makers: '© The Boost authors', license: 'BSL-1.0' },
  { name: 'double-conversion and glog', makers: '© Google', license: 'BSD-3-Clause' },
  { name: 'fast_float', makers: '© The fast_float authors', license: 'MIT' },
  { name: 'fmt', makers: '© Victor Zverovich and contributors', license: 'MIT' },
  { name: 'Folly', makers: '© Meta Platforms, Inc. and affiliates', license: 'Apache-2.0' },
  { name: 'Hermes', makers: '© Meta Platforms, Inc. and affiliates', license: 'MIT' },
];
