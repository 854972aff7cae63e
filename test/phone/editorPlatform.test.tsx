import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScreenStackItem } from 'react-native-screens';

import { createDatePicker } from '../../src/services/editor/createDatePicker';
import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { openNewScarf, readStoredEntries, saveScarfAs } from '../utils/editorActions';
import { enterText, pressButton } from '../utils/renderApp';
import { createTestEntries } from '../utils/testEntries';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

/** Swipes the modal down on iOS, and presses Back on Android. */
const dismissWithSystemGesture = Platform.select({
  ios() {
    const { props } = screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .find((item) => item.props.preventNativeDismiss);
    props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  },
  android: () => DeviceEventEmitter.emit('hardwareBackPress'),
});

async function openNativePicker() {
  const services = await openNewScarf({
    services: createFakeAppServices({ datePicker: createDatePicker() }),
  });
  await pressButton('Acquisition date');
  return { services, pickerProps: nativePicker.mock.lastCall[0] };
}

it.each([
  ['1965-06-03', new Date(1965, 5, 3, 0, 0)],
  ['2024-01-01', new Date(2024, 0, 1, 23, 59)],
])('stores %s as the native picker’s local calendar date', async (expectedDate, pickedInstant) => {
  const { services, pickerProps } = await openNativePicker();

  await act(async () => pickerProps.onValueChange({}, pickedInstant));
  await saveScarfAs('Rose');

  expect((await readStoredEntries(services))[0].scarf.acquiredOn).toBe(expectedDate);
});

it('gives the native picker a minimumDate before 1970', async () => {
  const { pickerProps } = await openNativePicker();

  expect(pickerProps.minimumDate.getFullYear()).toBe(1930);
});

it('confirms unsaved changes on the system’s dismiss gesture', async () => {
  await openNewScarf();
  await enterText('Design name', 'Rose');

  await act(async () => dismissWithSystemGesture());

  expect(screen.getByRole('heading', { name: 'Discard this scarf?' })).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  beforeEach(() => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));
  });

  it.each([
    { fontScale: 1, expectedCount: 1 },
    { fontScale: 2, expectedCount: 0 },
  ])(
    'shows $expectedCount free-limit notices above the fields at fontScale $fontScale',
    async ({ fontScale, expectedCount }) => {
      Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

      await openNewScarf({ entries: createTestEntries(10) });

      expect(screen.queryAllByText(/it falls outside/)).toHaveLength(expectedCount);
    },
  );
});
