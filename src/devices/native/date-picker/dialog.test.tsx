import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DatePickerDialog as AndroidDialog} from './dialog.android';
import {DatePickerDialog as IosDialog} from './dialog.ios';
import {getDateLimits} from './picker-dates';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  day: '2026-02-28',
  language: 'id',
  colorScheme: 'light',
  confirmLabel: 'Pilih',
  cancelLabel: 'Batal',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test.each([0, 23])('Android selects the local day at hour %i', hour => {
  render(<AndroidDialog {...props} />);
  const [{onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, new Date(2026, 2, 1, hour, 30));
  expect(props.onSelect).toHaveBeenCalledWith('2026-03-01');
});

test.each(['onDismiss', 'onError'])('Android dismisses on %s', callbackName => {
  render(<AndroidDialog {...props} />);
  DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('Android does not reopen when a callback changes', () => {
  render(<AndroidDialog {...props} />);
  screen.rerender(<AndroidDialog {...props} onSelect={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['Pilih', [['2026-03-01']]],
  ['Batal', []],
])('on iOS, pressing %s selects %j', (label, expectedCalls) => {
  render(<IosDialog {...props} />);
  const [{onValueChange}] = DateTimePicker.mock.lastCall;
  act(() => onValueChange({}, new Date(2026, 2, 1)));
  fireEvent.press(screen.getByRole('button', {name: label}));
  expect(props.onSelect.mock.calls).toEqual(expectedCalls);
});

test('inverted limits allow only the minimum day', () => {
  expect(
    getDateLimits({minimumDay: '2026-03-02', maximumDay: '2026-03-01'}),
  ).toEqual({
    minimumDate: new Date(2026, 2, 2),
    maximumDate: new Date(2026, 2, 2, 23, 59, 59),
  });
});
