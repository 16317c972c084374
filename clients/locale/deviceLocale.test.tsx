// The library's own JavaScript runs here, over what its Kotlin and Swift sources answer.
import native from 'expo-localization/build/ExpoLocalization';
import { localTime } from '../../core/data/time/calendar';
import deviceClock from '../clock/deviceClock';
import readDeviceLocale from './deviceLocale';

jest.mock('expo-localization/build/ExpoLocalization', () => ({
  __esModule: true,
  default: { getLocales: jest.fn(), getCalendars: jest.fn() },
}));

function setPhone(locale, calendar) {
  native.getLocales.mockReturnValue([locale]);
  native.getCalendars.mockReturnValue([calendar]);
}

test('a German phone has commas, a 24-hour clock and weeks from Monday', () => {
  setPhone(
    {
      languageTag: 'de-DE',
      languageCode: 'de',
      regionCode: 'DE',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
      measurementSystem: 'metric',
    },
    { uses24hourClock: true, firstWeekday: 2 },
  );
  expect(readDeviceLocale()).toEqual({
    language: 'de',
    region: 'DE',
    separators: { decimal: ',', group: '.' },
    uses24Hours: true,
    firstWeekday: 1,
    weightUnit: 'kg',
    volumeUnit: 'ml',
  });
});

test.each([
  ['us', 'lb', 'oz'],
  ['metric', 'kg', 'ml'],
  [null, 'lb', 'oz'],
])(
  'an American phone whose measurement system is %s has %s and %s',
  (measurementSystem, weightUnit, volumeUnit) => {
    setPhone(
      { languageTag: 'en-US', regionCode: 'US', measurementSystem },
      { uses24hourClock: false, firstWeekday: 1 },
    );
    expect(readDeviceLocale()).toMatchObject({
      uses24Hours: false,
      firstWeekday: 0,
      weightUnit,
      volumeUnit,
    });
  },
);

test("the clock follows the system's zone as it changes", () => {
  const noon = Date.parse('2026-03-02T12:00Z');
  const shown = ['Asia/Tokyo', 'GMT+05:30', null].map(timeZone => {
    setPhone({}, { timeZone });
    return localTime(noon, deviceClock.zone());
  });
  expect(shown).toEqual(['21:00', '17:30', '12:00']);
});
