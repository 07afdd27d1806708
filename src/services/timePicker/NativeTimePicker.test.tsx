import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function createProps() {
  return {
    minuteOfDay: 23 * 60 + 55,
    onChange: jest.fn(),
    onClose: jest.fn(),
    isDark: true,
    textColor: 'grey',
  };
}

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = createProps();
  render(<NativeTimePicker {...props} />);
  return props;
}

const getLibraryProps = () => jest.mocked(DateTimePicker).mock.lastCall[0];

it.each([
  ['ios', { display: 'spinner', locale: 'en-GB', themeVariant: 'dark' }],
  ['android', { is24Hour: true }],
])('shows a 24-hour time that no time zone alters on %s', (platform, expectedProps) => {
  renderPicker(platform);

  expect(getLibraryProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T23:55Z'),
    ...expectedProps,
  });
});

it.each([
  ['ios', 0],
  ['android', 1],
])('reports the chosen minute on %s, and closes %i times', (platform, expectedCloseCount) => {
  const { onChange, onClose } = renderPicker(platform);

  getLibraryProps().onValueChange({}, new Date('2000-01-01T05:07Z'));

  expect(onChange).toHaveBeenCalledWith(307);
  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

it('closes when the Android dialog is dismissed', () => {
  const { onClose } = renderPicker('android');

  getLibraryProps().onDismiss();

  expect(onClose).toHaveBeenCalled();
});

it('keeps its callbacks across renders, so that the Android dialog is not opened again', () => {
  renderPicker('android');
  const { onValueChange, onDismiss } = getLibraryProps();

  screen.rerender(<NativeTimePicker {...createProps()} />);

  expect(getLibraryProps().onValueChange).toBe(onValueChange);
  expect(getLibraryProps().onDismiss).toBe(onDismiss);
});
