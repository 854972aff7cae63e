import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import './collectGarbage';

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
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

// FlashList's own Jest setup is broken in 2.0.2. These sizes are those of a 390 × 844 phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: (_, layout) => ({ x: 0, y: 0, width: layout?.width ?? 390, height: 104 }),
}));

configure({ asyncUtilTimeout: 10_000 });

const windowSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: windowSize, screen: windowSize });
