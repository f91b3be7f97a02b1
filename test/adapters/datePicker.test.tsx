import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '@/adapters/DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => require('../doubles/dateTimePicker'));

const isIos = Platform.OS === 'ios';
const [used, unused] = (
  isIos
    ? [DateTimePicker, DateTimePickerAndroid.open]
    : [DateTimePickerAndroid.open, DateTimePicker]
) as any[];

function open(value) {
  const onChange = jest.fn();
  render(
    <DeviceDatePicker
      label="Date"
      value={value}
      suggestion="2025-06-01"
      latest="2025-06-01"
      onChange={onChange}
    >
      {null}
    </DeviceDatePicker>,
  );
  expect(used).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return { onChange, picker: used.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('the platform’s picker opens at local noon, and allows all of the last day', () => {
  const { picker } = open('2025-03-30');
  expect(picker).toMatchObject({
    value: new Date(2025, 2, 30, 12),
    maximumDate: new Date(2025, 5, 1, 23, 59, 59, 999),
  });
  expect(picker.themeVariant).toBe(isIos ? 'dark' : undefined);
  expect(picker.minimumDate).toBeUndefined();
  expect(unused).not.toHaveBeenCalled();
  expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: '30 Mar 2025' });
});

test('a choice is read back as the local day, at either end of it', () => {
  const { picker, onChange } = open('2025-03-30');
  picker.onValueChange({}, new Date(2025, 3, 6, 0, 0));
  picker.onValueChange({}, new Date(2025, 3, 6, 23, 59));
  expect(onChange.mock.calls).toEqual([['2025-04-06'], ['2025-04-06']]);
});

test('an empty field takes the marked day on iOS, and waits for OK on Android', () => {
  expect(open(null).onChange.mock.calls).toEqual(isIos ? [['2025-06-01']] : []);
});
