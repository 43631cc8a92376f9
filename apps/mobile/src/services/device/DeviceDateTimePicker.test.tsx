import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getInstant } from '../../../testing/testNetwork';
import { setLanguage } from '../../i18n';
import type { DateTimePickerProps } from '../services';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_AT = getInstant('09:00', '2027-01-10');

const props: DateTimePickerProps = {
  mode: 'date',
  title: 'Date',
  value: getInstant('09:00'),
  range: { startAt: getInstant('00:00'), endAt: getInstant('23:59', '2027-02-05') },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getNativeOptions() {
  const boundary = Platform.OS === 'ios' ? NativePicker : DateTimePickerAndroid.open;
  return jest.mocked(boundary).mock.lastCall[0];
}

function pickInstant(instant: number) {
  act(() => getNativeOptions().onValueChange({}, new Date(instant)));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setLanguage('en');
  render(<DeviceDateTimePicker {...props} />);
});

it('shows the value and its range in Taiwan time', () => {
  expect(getNativeOptions()).toMatchObject({
    mode: 'date',
    timeZoneName: 'Asia/Taipei',
    value: new Date('2027-01-08T09:00+08:00'),
    minimumDate: new Date('2027-01-08T00:00+08:00'),
    maximumDate: new Date('2027-02-05T23:59+08:00'),
  });
});

if (Platform.OS === 'ios') {
  describe('the iOS sheet', () => {
    it('confirms only the last selection, on Done', () => {
      pickInstant(getInstant('09:00', '2027-01-09'));
      pickInstant(PICKED_AT);

      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[PICKED_AT]]);
    });

    it('discards the selection on Cancel', () => {
      pickInstant(PICKED_AT);

      fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

      expect(props.onCancel).toHaveBeenCalled();
      expect(props.onConfirm).not.toHaveBeenCalled();
    });

    it.each([
      ['date', 'inline'],
      ['time', 'spinner'],
    ] as const)('displays the %s picker as %s', (mode, expectedDisplay) => {
      screen.rerender(<DeviceDateTimePicker {...props} mode={mode} />);

      expect(getNativeOptions().display).toBe(expectedDisplay);
    });
  });
} else {
  describe('the Android dialog', () => {
    it('confirms the picked value', () => {
      pickInstant(PICKED_AT);

      expect(props.onConfirm).toHaveBeenCalledWith(PICKED_AT);
    });

    it.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
      getNativeOptions()[callbackName]();

      expect(props.onCancel).toHaveBeenCalled();
    });

    it('does not reopen when the value follows the clock', () => {
      screen.rerender(<DeviceDateTimePicker {...props} value={getInstant('09:01')} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('closes when unmounted', () => {
      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
  });
}
