import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceDatePicker } from '../deviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(options) {
  if (deviceDatePicker.kind === 'dialog') {
    return {
      pickedDate: deviceDatePicker.pickDate(options),
      nativeProps: DateTimePickerAndroid.open.mock.lastCall[0],
    };
  }
  const pickedDate = new Promise((resolve) =>
    render(<deviceDatePicker.Calendar {...options} onChange={resolve} />),
  );
  return { pickedDate, nativeProps: DateTimePicker.mock.lastCall[0] };
}

it('is a dialog on Android and an inline calendar on iOS', () => {
  expect(deviceDatePicker.kind).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

it('opens at local noon of the given date', () => {
  expect(openPicker({ date: '2025-03-01' }).nativeProps.value).toEqual(new Date(2025, 2, 1, 12));
});

it('reports the local date of the picked instant', async () => {
  const { pickedDate, nativeProps } = openPicker({ date: '2025-03-01' });

  nativeProps.onValueChange({}, new Date(2025, 3, 30, 23, 30));

  expect(await pickedDate).toBe('2025-04-30');
});
