import 'react-native-gesture-handler/jestSetup';
import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

declare const nodeNetworking: Partial<typeof globalThis>;

// Each of these is the library's own double of its native module.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, nodeNetworking);

// React captures a stack trace for each element, and jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// Screens wait for the real API, whose latency depends on the machine's load.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Real responses arrive at any time, so React must not warn about updates outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
