import {
  instantOf,
  localDate,
  localTime,
  shiftDate,
  weekdayOf,
} from './calendar';

test.each([
  ['2026-03-08', '02:30', 'America/Los_Angeles', '2026-03-08T10:30:00Z'],
  ['2026-11-01', '01:30', 'America/Los_Angeles', '2026-11-01T08:30:00Z'],
  ['2026-11-01', '12:00', 'America/Los_Angeles', '2026-11-01T20:00:00Z'],
  ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00Z'],
  ['2026-10-25', '02:30', 'Europe/Berlin', '2026-10-25T00:30:00Z'],
  ['2026-03-02', '00:00', 'Asia/Kathmandu', '2026-03-01T18:15:00Z'],
  ['2026-03-02', '00:00', 'GMT+05:30', '2026-03-01T18:30:00Z'],
  ['2026-03-02', '23:00', 'GMT-03:30', '2026-03-03T02:30:00Z'],
  ['2026-03-02', '00:30', 'Etc/Unknown', '2026-03-02T00:30:00Z'],
  ['2026-03-02', '00:30', 'UTC', '2026-03-02T00:30:00Z'],
  ['2026-12-31', '23:59', 'America/St_Johns', '2027-01-01T03:29:00Z'],
  ['2026-10-04', '02:15', 'Australia/Lord_Howe', '2026-10-03T15:45:00Z'],
  ['2026-09-06', '00:00', 'America/Santiago', '2026-09-06T04:00:00Z'],
])('%s %s in %s is %s', (date, time, zone, instant) => {
  expect(instantOf(date, time, zone)).toBe(Date.parse(instant));
});

test('23:30 in Los Angeles is still that day', () => {
  const ms = Date.parse('2026-03-03T07:30:00Z');
  expect([
    localDate(ms, 'America/Los_Angeles'),
    localTime(ms, 'America/Los_Angeles'),
  ]).toEqual(['2026-03-02', '23:30']);
});

test.each(['Europe/Berlin', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'every half hour of a spring in %s reads as Intl has it',
  timeZone => {
    const { format } = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      timeStyle: 'short',
    });
    const instants = Array.from(
      { length: 60 * 48 },
      (_, index) => Date.parse('2026-02-10') + index * 30 * 60_000,
    );
    expect(instants.map(ms => localTime(ms, timeZone))).toEqual(
      instants.map(ms => format(ms)),
    );
  },
);

test('dates shift across months, and weekday 0 is Sunday', () => {
  expect(shiftDate('2026-03-01', -1)).toBe('2026-02-28');
  expect(weekdayOf('2026-03-01')).toBe(0);
});

test('a phone that insists on a 12-hour clock gives the same times', () => {
  const { DateTimeFormat } = Intl;
  const twelveHours = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, hour12: true }),
    );
  // A zone's format is made once, and no other test uses this zone.
  const times = ['00:30', '11:59', '12:00', '13:05', '23:59'];
  const read = times.map(time =>
    localTime(Date.parse(`2026-03-02T${time}+03:00`), 'Africa/Djibouti'),
  );
  expect(twelveHours).toHaveBeenCalledTimes(1);
  twelveHours.mockRestore();
  expect(read).toEqual(times);
});
