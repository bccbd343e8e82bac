import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePickerAdapter } from '@/native-modules/DatePickerAdapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

/** Returns the props of the library's picker that edits the time. */
function openTimePicker() {
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.lastCall[0];
  }
  fireEvent.press(screen.getByRole('button', { name: '2:30 PM' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('each platform reports a new time through a picker mode that it has', () => {
  const onChange = jest.fn();
  render(<DatePickerAdapter value={new Date(2026, 7, 22, 14, 30)} onChange={onChange} />);

  const { mode, onValueChange } = openTimePicker();
  onValueChange({ nativeEvent: {} }, new Date(2026, 7, 22, 9, 5));

  expect(mode).toBe(Platform.select({ ios: 'datetime', android: 'time' }));
  expect(onChange).toHaveBeenCalledWith(new Date(2026, 7, 22, 9, 5));
});
