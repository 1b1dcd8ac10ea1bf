import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/device';
import { ExpoDateTimePicker } from '@/device/expo/ExpoDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const openAndroidDialog = DateTimePickerAndroid.open as jest.Mock;

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props = {
    title: 'Date',
    value: '2027-03-15',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<ExpoDateTimePicker mode="date" {...props} />);
  return props;
}

function getNativeProps() {
  return isAndroid
    ? openAndroidDialog.mock.lastCall[0]
    : screen.UNSAFE_getByType(NativePicker).props;
}

function confirmDate(date: Date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

it('shows the given calendar dates in the zone of the phone', () => {
  renderPicker({ minimumDate: '2027-03-01' });

  expect(getNativeProps()).toMatchObject({
    value: new Date(2027, 2, 15),
    minimumDate: new Date(2027, 2, 1),
  });
});

it('returns the calendar date that the user saw', () => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(2027, 3, 1));

  expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
});

it('returns the time of day that the user saw', () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '09:00' });

  confirmDate(new Date(2020, 0, 15, 14, 5));

  expect(onConfirm).toHaveBeenCalledWith('14:05');
});

it('reports cancellation', () => {
  const { onCancel } = renderPicker();

  if (isAndroid) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the Android dialog when its parent renders', () => {
  const props = renderPicker();

  screen.rerender(<ExpoDateTimePicker mode="date" {...props} onConfirm={jest.fn()} />);

  expect(openAndroidDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
