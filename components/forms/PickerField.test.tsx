// The picker's own Android JavaScript runs here. The screens' tests cover its iOS wheel.
import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LOCALE } from '../../tests/support/localDevice';
import createFormats from '../../utils/formats';
import PickerField from './PickerField';

// Jest resolves the iOS files.
jest.mock('@react-native-community/datetimepicker/src/datetimepicker', () =>
  jest.requireActual(
    '@react-native-community/datetimepicker/src/datetimepicker.android',
  ),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: jest.requireActual(
    '@react-native-community/datetimepicker/src/datepicker.android',
  ).default,
  time: jest.requireActual(
    '@react-native-community/datetimepicker/src/timepicker.android',
  ).default,
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({ dismiss: () => undefined }),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({ dismiss: () => undefined }),
);

const formats = createFormats({
  ...LOCALE,
  locale: LOCALE,
  zone: 'Pacific/Auckland',
});
const onChange = jest.fn();
let closeDialog;

const field = props => (
  <PickerField
    label="When"
    formats={formats}
    onChange={value => onChange(value)}
    {...props}
  />
);
const press = () => fireEvent.press(screen.getByRole('button'));
const answer = (action, instant) =>
  act(async () => closeDialog({ action, timestamp: Date.parse(instant) }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  onChange.mockClear();
  const open = jest.fn(
    () =>
      new Promise(resolve => {
        closeDialog = resolve;
      }),
  );
  Object.assign(dateDialog, { open });
  Object.assign(timeDialog, { open });
});

test('the date dialog opens once, ends on the last date, and its pick is that calendar date', async () => {
  const props = { mode: 'date', value: '2026-03-01', maxDate: '2026-03-02' };
  render(field(props));
  press();
  screen.rerender(field(props));
  await answer('dateSetAction', '2026-02-28T12:00+13:00');
  screen.rerender(field({ ...props, value: '2026-02-28' }));

  expect(onChange.mock.calls).toEqual([['2026-02-28']]);
  expect(dateDialog.open.mock.calls).toMatchObject([
    [
      {
        // The dialog moves the limit to the end of its day in the named zone, or else the phone's,
        // and Android reads that instant in the phone's. From UTC it would be 3 March in Auckland.
        timeZoneName: undefined,
        value: Date.parse('2026-03-01T12:00+13:00'),
        maximumDate: Date.parse('2026-03-02T12:00+13:00'),
      },
    ],
  ]);
});

test('a cancelled time dialog changes nothing, and the next tap opens it again', async () => {
  render(field({ mode: 'time', value: '12:00' }));
  press();
  await answer('dismissedAction');
  press();
  await answer('timeSetAction', '2026-01-15T00:30Z');
  expect(timeDialog.open).toHaveBeenCalledTimes(2);
  expect(onChange.mock.calls).toEqual([['00:30']]);
});
