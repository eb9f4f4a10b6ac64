import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DATE = new Date(2026, 2, 23, 12);

const PLATFORM_DRIVERS = {
  android: {
    confirmDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    cancelPicker: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    confirmDate(date) {
      fireEvent(screen.getByTestId('ios-date-picker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByText('Done'));
    },
    cancelPicker: () => fireEvent.press(screen.getByText('Cancel')),
  },
};

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DeviceDatePicker mode="date" title="Install date" value={new Date(2027, 0, 7)} {...callbacks} />, {
    wrapper: PaperProvider,
  });
  return callbacks;
}

test('confirming reports the chosen date once', () => {
  const { onConfirm } = renderPicker();

  PLATFORM_DRIVERS[Platform.OS].confirmDate(CHOSEN_DATE);

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test('cancelling calls only onCancel', () => {
  const { onConfirm, onCancel } = renderPicker();

  PLATFORM_DRIVERS[Platform.OS].cancelPicker();

  expect([onCancel.mock.calls.length, onConfirm.mock.calls.length]).toEqual([1, 0]);
});
