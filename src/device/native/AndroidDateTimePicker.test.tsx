import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, render, screen} from '@testing-library/react-native';

import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  title: 'Due back',
  mode: 'datetime',
  value: '2027-03-12T10:00',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

function selectValue(isoString) {
  act(() => getOpenDialog().onValueChange({}, new Date(isoString)));
}

beforeEach(() => jest.clearAllMocks());

it('opens the date dialog on the wall-clock value in UTC', () => {
  render(<AndroidDateTimePicker {...props} />);

  expect(getOpenDialog()).toMatchObject({
    mode: 'date',
    value: new Date('2027-03-12T10:00Z'),
    timeZoneName: 'UTC',
  });
});

it('opens the time dialog on the selected date', () => {
  render(<AndroidDateTimePicker {...props} />);

  selectValue('2027-03-14T10:00Z');

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2027-03-14T10:00Z'),
    timeZoneName: 'UTC',
  });
});

it('confirms once, after the time dialog', () => {
  render(<AndroidDateTimePicker {...props} />);

  selectValue('2027-03-14T10:00Z');
  selectValue('2027-03-14T02:30Z');

  expect(props.onConfirm.mock.calls).toEqual([['2027-03-14T02:30']]);
});

it('confirms after the date dialog in date mode', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  selectValue('2027-03-14T10:00Z');

  expect(props.onConfirm.mock.calls).toEqual([['2027-03-14T10:00']]);
});

it.each(['onDismiss', 'onError'])(
  'cancels after the date dialog calls %s',
  callback => {
    render(<AndroidDateTimePicker {...props} />);

    getOpenDialog()[callback]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  },
);

it('cancels when the time dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectValue('2027-03-14T10:00Z');

  getOpenDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its props change', () => {
  render(<AndroidDateTimePicker {...props} />);

  screen.rerender(
    <AndroidDateTimePicker
      {...props}
      value="2027-03-12T10:01"
      onConfirm={jest.fn()}
    />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('dismisses the open dialog on unmount', () => {
  render(<AndroidDateTimePicker {...props} />);
  selectValue('2027-03-14T10:00Z');

  screen.unmount();

  expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual([
    ['time'],
  ]);
});
