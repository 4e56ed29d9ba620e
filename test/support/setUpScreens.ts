import '@shopify/react-native-skia/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';
import './measureLists';

import { TextDecoder } from 'node:util';

import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Seeing Node's Buffer, @exodus/bytes expects Node's TextDecoder, which jest-expo has replaced.
global.TextDecoder = TextDecoder;

// React takes a stack trace for each element that it creates, and Jest makes those 100 deep.
Error.stackTraceLimit = 10;

// React times each component, and React Native's mock of this would keep millions of calls.
performance.now = Date.now;

// Screens wait on the real model and on ffmpeg.
configure({ asyncUtilTimeout: 30_000 });

// The automatic cleanup first waits a tick, in which a list's timer can render outside `act`.
afterEach(cleanupAsync);
