import 'react-native-gesture-handler/jestSetup';

// Reanimated enumerates the prototype of the react-native exports, which loads the missing DevMenu module.
Object.setPrototypeOf(jest.requireActual('react-native'), {});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
