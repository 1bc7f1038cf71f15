import { runInThisContext } from 'node:vm';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { show } from '@/test/show';
import { DateInput } from './DateInput';

const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// A test's `process.env` is a copy, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ;
afterAll(() => {
  if (ownZone) env.TZ = ownZone;
  else delete env.TZ;
});

const dayOf = (timestamp: number) => new Date(timestamp).toDateString();

/** Gives what the native picker was told, and the ways in which a person can answer it. */
async function openPicker() {
  let answer;
  mockOpenDialog.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await userEvent.press(screen.getByRole('button', { name: /^From/ }));

  if (Platform.OS === 'android') {
    return {
      ...mockOpenDialog.mock.lastCall[0],
      pick: (date: Date) => act(async () => answer({ action: 'dateSetAction', timestamp: +date })),
      close: () => act(async () => answer({ action: 'dismissedAction' })),
    };
  }
  const calendar = screen.UNSAFE_getByType('RNDateTimePicker');
  return {
    ...calendar.props,
    value: calendar.props.date,
    pick(date: Date) {
      fireEvent(calendar, 'change', { nativeEvent: { timestamp: +date } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    close: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  };
}

describe.each([
  ['Asia/Kolkata', -330],
  ['America/Los_Angeles', 480],
])('on a phone set to %s', (zone, offset) => {
  beforeEach(() => {
    env.TZ = zone;
    expect(new Date(2027, 2, 10).getTimezoneOffset()).toBe(offset);
  });

  test.each([2, 23])('the day picked at %i o’clock is the day that is kept', async (hour) => {
    const onChange = jest.fn();
    await show(<DateInput label="From" value="" onChange={onChange} />);

    const picker = await openPicker();
    await picker.pick(new Date(2027, 2, 10, hour));

    expect(onChange.mock.calls).toEqual([['2027-03-10']]);
  });

  test('the picker opens on the chosen day, between the first and last allowed', async () => {
    await show(
      <DateInput
        label="From"
        value="2027-03-11"
        min="2027-03-10"
        max="2027-03-12"
        onChange={jest.fn()}
      />,
    );
    expect(screen.getByText('11 Mar 2027')).toBeOnTheScreen();

    const { minimumDate, value, maximumDate } = await openPicker();

    expect([minimumDate, value, maximumDate].map(dayOf)).toEqual([
      'Wed Mar 10 2027',
      'Thu Mar 11 2027',
      'Fri Mar 12 2027',
    ]);
  });
});

test('closing the picker changes nothing', async () => {
  const onChange = jest.fn();
  await show(<DateInput label="From" value="" onChange={onChange} />);

  const picker = await openPicker();
  await picker.close();

  expect(onChange).not.toHaveBeenCalled();
});
