import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '../../src/adapters/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker, and returns what the native module received. */
async function openPicker(options) {
  if (Platform.OS === 'android') {
    dateTimePicker.openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  await render(<dateTimePicker.InlinePicker {...options} />);
  return screen.root.props;
}

test('starts on the given calendar day', async () => {
  const { value } = await openPicker({ mode: 'date', value: '2027-01-31' });

  expect(value).toEqual(new Date(2027, 0, 31));
});

test('starts on the given time', async () => {
  const { value } = await openPicker({ mode: 'time', value: '02:30' });

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['date', '2027-01-12', '2027-02-04'],
  ['time', '19:00', '23:05'],
])('reports a picked %s as a wall-clock string', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker({ mode, value, onChange });

  onValueChange({}, new Date(2027, 1, 4, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
