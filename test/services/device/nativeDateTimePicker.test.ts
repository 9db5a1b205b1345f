import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { PickerRequest } from '@/services/dateTimePicker';
import { createNativeDateTimePicker } from '@/services/device/nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the options that reach the native picker, and the value that comes back from it. */
function openPicker(request: PickerRequest) {
  const picker = createNativeDateTimePicker();
  if (picker.presentation === 'dialog') {
    const pickedValue = picker.openDialog(request, 'mon');
    return {
      picker,
      pickedValue,
      options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
    };
  }
  const pickedValue = new Promise((onChange) =>
    render(createElement(picker.Picker, { ...request, accentColor: 'blue', onChange })),
  );
  return { picker, pickedValue, options: screen.root.props };
}

test.each([
  ['date', '2027-03-14', '2027-03-14T12:00:00Z'],
  ['time', '23:30', '2000-01-01T23:30:00Z'],
] as const)('a %s travels to the picker and back in UTC', async (mode, value, expectedInstant) => {
  const { options, pickedValue } = openPicker({ mode, value });

  options.onValueChange({}, options.value);

  expect(options).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(expectedInstant) });
  expect(await pickedValue).toBe(value);
});

if (Platform.OS === 'android') {
  test('dismissDialog closes the open dialog without a value', async () => {
    const { picker, pickedValue } = openPicker({ mode: 'time', value: '09:00' });

    await picker.dismissDialog();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(await pickedValue).toBeNull();
  });
}
