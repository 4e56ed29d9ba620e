import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import './measureLists';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens wait on the real model and on ffmpeg.
configure({ asyncUtilTimeout: 30_000 });
