import { TRAINING_CREDITS } from '../../src/analysis/credits';

const part = (name: string, makers: string, license: string) => ({
  name,
  makers: `© ${makers}`,
  license,
});

/** What ships in the app without being one of its npm packages. Licenses are SPDX expressions. */
// prettier-ignore
export const OTHER_PARTS = [
  // The text of the GPL, on which the LGPL rests, comes with it.
  part('FFmpeg and FFmpegKit', 'The FFmpeg developers and Taner Sener', 'LGPL-3.0-only'),
  ...TRAINING_CREDITS.filter(({ name }) => name === 'Whisper'),
  part('The CMU Pronouncing Dictionary', 'Carnegie Mellon University; packaged by Zeke Sikelianos', 'BSD-2-Clause AND ISC'),
  part('Young Serif', '2023 The Young Serif Project Authors', 'OFL-1.1'),
  part('Material Design Icons', 'Pictogrammers', 'Apache-2.0'),

  // ONNX Runtime, and what its cmake/deps.txt builds into it.
  part('ONNX Runtime, GSL and SafeInt', 'Microsoft Corporation', 'MIT'),
  part('Abseil, FlatBuffers, KleidiAI and ONNX', 'Google, Arm, Facebook and Microsoft', 'Apache-2.0'),
  part('coremltools, Protocol Buffers, RE2 and XNNPACK', 'Apple, Google, the RE2 Authors and Facebook', 'BSD-3-Clause'),
  part('cpuinfo and pthreadpool', 'Google, Facebook, Georgia Institute of Technology and Marat Dukhan', 'BSD-2-Clause'),
  part('date and JSON for Modern C++', 'Howard Hinnant and Niels Lohmann', 'MIT'),
  part('Eigen', 'The Eigen authors. Its source is at gitlab.com/libeigen/eigen.', 'MPL-2.0'),

  // In React Native Skia.
  part('Skia and libwebp', 'Google', 'BSD-3-Clause'),
  { name: 'Adobe DNG SDK', license: "Adobe's own", text: 'This product includes DNG technology under license by Adobe.' },
  part('CSS Color Parser', 'Dean McNamee, Mapbox and Konstantin Käfer', 'MIT'),
  part('Expat', 'The Expat maintainers', 'MIT'),
  part('FreeType', 'The FreeType Project, freetype.org', 'FTL'),
  part('HarfBuzz', 'Google, Behdad Esfahbod, Red Hat and the other HarfBuzz authors', 'MIT-Modern-Variant'),
  part('libgrapheme and Unicode data', 'Laslo Hunhold and Unicode, Inc.', 'ISC AND Unicode-3.0'),
  part('libjpeg-turbo', 'D. R. Commander. This software is based in part on the work of the Independent JPEG Group.', 'IJG AND BSD-3-Clause AND Zlib'),
  part('libpng', 'The PNG Reference Library Authors', 'libpng-2.0'),
  part('PIEX and Wuffs', 'Google and the Wuffs Authors', 'Apache-2.0'),
  part('zlib', 'Jean-loup Gailly and Mark Adler', 'Zlib'),

  // In React Native Audio API.
  part('Web Audio code from WebKit and Chromium', 'Google, Apple and the Chromium Authors', 'BSD-2-Clause AND BSD-3-Clause'),
  part('concurrentqueue', 'Cameron Desrochers and Jeff Preshing', 'BSD-2-Clause AND Zlib'),
  part('cpp-base64', 'René Nyffenegger', 'Zlib'),
  part('miniaudio', 'David Reid', 'MIT-0'),
  part('PFFFT', 'Julien Pommier and the University Corporation for Atmospheric Research', 'NCL'),
  part('r8brain-free-src', 'Aleksey Vaneev, with an FFT by Takuya Ooura', 'MIT'),

  // In React Native.
  part('Boost', 'The Boost authors', 'BSL-1.0'),
  part('double-conversion and glog', 'The V8 project authors and Google', 'BSD-3-Clause'),
  part('fast_float', 'The fast_float authors', 'MIT'),
  part('fmt', 'Victor Zverovich and contributors', 'MIT'),
  part('Folly, fbjni and SoLoader', 'Meta Platforms, Inc. and affiliates', 'Apache-2.0'),
  part('Hermes and Fresco', 'Meta Platforms, Inc. and affiliates', 'MIT'),

  // Named in the packages' podspecs.
  part('SDWebImage and its WebP coder', 'Olivier Poitrey and Bogdan Poplauschi', 'MIT'),
  part('SocketRocket', 'Facebook, Inc.', 'BSD-3-Clause'),

  // Named in the packages' build.gradle files.
  part('AndroidX, Material Components, Oboe and Gson', 'The Android Open Source Project and Google', 'Apache-2.0'),
  part('Android Image Cropper', 'CanHub and Niklas Baudy', 'Apache-2.0'),
  part('Apache Commons Codec and IO', 'The Apache Software Foundation', 'Apache-2.0'),
  part('Brotli', 'The Brotli Authors', 'MIT'),
  part('Glide', 'Google, Jake Wharton and Xcellent Creations, Inc.', 'BSD-2-Clause AND Apache-2.0 AND MIT'),
  part('Kotlin and its coroutines', 'JetBrains', 'Apache-2.0'),
  part('OkHttp, Okio and zstd-kmp', 'Square, Inc.', 'Apache-2.0'),
  part('Pika', 'Łukasz Kosmaty', 'MIT'),
  part('Smart Exception', 'Taner Sener', 'BSD-3-Clause'),
  part('Zstandard', 'Meta Platforms, Inc. and affiliates', 'BSD-3-Clause'),
];
