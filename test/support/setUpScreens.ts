import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import './measureLists';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Seeing Node's Buffer, @exodus/bytes expects Node's TextDecoder, which jest-expo has replaced.
global.TextDecoder = TextDecoder;

// Screens wait on the real model and on ffmpeg.
configure({ asyncUtilTimeout: 30_000 });
