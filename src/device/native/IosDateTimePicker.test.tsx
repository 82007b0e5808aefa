import {fireEvent, screen} from '@testing-library/react-native';

import {renderElement} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {IosDateTimePicker} from './IosDateTimePicker';

const onConfirm = jest.fn();
const onCancel = jest.fn();

async function renderPicker(deviceOffsetMinutes = 480) {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(deviceOffsetMinutes);
  await renderElement(
    <IosDateTimePicker
      title="Due back"
      mode="datetime"
      value="2027-03-12T10:00"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
  return screen.getByTestId('native-date-time-picker');
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Los Angeles', 480, 'Etc/GMT+8', '2027-03-12T18:00Z'],
  ['London', 0, 'Etc/GMT+0', '2027-03-12T10:00Z'],
  ['Kathmandu', -345, 'Etc/GMT-6', '2027-03-12T04:00Z'],
  ['Kiritimati', -840, 'Etc/GMT-14', '2027-03-11T20:00Z'],
])(
  'displays the same wall-clock time on a device in %s',
  async (_city, offsetMinutes, expectedTimezone, expectedInstant) => {
    const picker = await renderPicker(offsetMinutes);

    expect(picker.props).toMatchObject({
      timeZoneName: expectedTimezone,
      date: Date.parse(expectedInstant),
    });
  },
);

it('confirms a time that the zone of the device skips', async () => {
  const picker = await renderPicker();

  fireEvent(picker, 'change', {
    nativeEvent: {timestamp: Date.parse('2027-03-14T02:30-08:00')},
  });
  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([['2027-03-14T02:30']]);
});

it('confirms the initial value when nothing is changed', async () => {
  await renderPicker();

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([['2027-03-12T10:00']]);
});

it('cancels when the sheet is closed', async () => {
  await renderPicker();

  await pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
