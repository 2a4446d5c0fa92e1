import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { systemPickers } from './systemPickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker, TimePicker } = systemPickers;
const props = { title: 'Date', onSelect: jest.fn(), onClose: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('selects the local date when the user confirms', () => {
    render(<DatePicker {...props} value="2026-03-01" />);
    const [{ onValueChange }] = jest.mocked(DateTimePicker).mock.lastCall;

    act(() => onValueChange({}, new Date(2026, 2, 5, 23, 30)));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect.mock.calls).toEqual([['2026-03-05']]);
  });

  it('selects the bound that the control shows for a value beyond it', () => {
    render(<DatePicker {...props} value="2026-03-01" minimumDate="2026-04-01" />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect).toHaveBeenCalledWith('2026-04-01');
  });
});

describe('on Android', () => {
  beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens the dialog once across renders', () => {
    render(<TimePicker {...props} value="08:00" />).rerender(
      <TimePicker {...props} value="08:00" />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('selects the local time', () => {
    render(<TimePicker {...props} value="08:00" />);
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;

    onValueChange({}, new Date(2001, 0, 15, 21, 5));

    expect(props.onSelect).toHaveBeenCalledWith('21:05');
  });

  it('closes the dialog when its screen is removed', () => {
    render(<TimePicker {...props} value="08:00" />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
