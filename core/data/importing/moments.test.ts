import { readMoment } from './moments';

const clock = ({ timeMs }) => new Date(timeMs).toISOString().slice(11, 19);

test.each([
  '2025-03-14',
  '2025/3/14',
  '2025.03.14',
  '2025. 3. 14.',
  '20250314',
  '45730',
  '14 Mar 2025',
  '14-MAR-25',
  '14Mar2025',
  'March 14th, 2025',
  "Mar 14 '25",
  'Friday, March 14, 2025',
  '2025-Mar-14',
  '14. März 2025',
  'ven. 14 mars 2025',
  '14 de marzo de 2025',
  'sexta-feira, 14 de março de 2025',
  '14 mrt. 2025',
  '14 марта 2025 г.',
  '2025年3月14日',
  '2025년 3월 14일',
  '2025/03/14(金)',
  '２０２５-０３-１４',
])('%s is 14 March', text => {
  expect(readMoment(text)).toMatchObject({ date: '2025-03-14', utc: false });
});

test.each([
  ['2025-03-14T19:05:09.123Z', '19:05:09', true],
  ['2025-03-14 19:05:09+00:00', '19:05:09', true],
  ['2025-03-14 19:05:09 +0000', '19:05:09', true],
  ['Fri Mar 14 19:05:09 UTC 2025', '19:05:09', true],
  ['1741979109', '19:05:09', true],
  ['1741979109000', '19:05:09', true],
  ['1741979109000000000', '19:05:09', true],
  ['2025-03-14T19:05:09-08:00', '19:05:09', false],
  [
    'Fri Mar 14 2025 19:05:09 GMT+0100 (Central European Time)',
    '19:05:09',
    false,
  ],
  ['March 14, 2025 at 7:05PM', '19:05:00', false],
  ['Mar 14, 2025 12:05\u202fa.m.', '00:05:00', false],
  ['14 Mar 2025 7 pm', '19:00:00', false],
  ['14 mars 2025 à 9h30', '09:30:00', false],
  ['2025-03-14 7.05', '07:05:00', false],
  ['2025/3/14 下午7:05', '19:05:00', false],
  ['2025. 3. 14. 오후 7:05', '19:05:00', false],
  ['45730.75', '18:00:00', false],
])('%s is 14 March at %s', (text, time, utc) => {
  const moment = readMoment(text);
  expect([moment.date, clock(moment), moment.utc]).toEqual([
    '2025-03-14',
    time,
    utc,
  ]);
});

test('a date in numbers keeps each order in which it is real', () => {
  expect(readMoment('3/4/2025').date).toEqual({
    dmy: '2025-04-03',
    mdy: '2025-03-04',
  });
  expect(readMoment('13.04.2025').date).toEqual({ dmy: '2025-04-13' });
});

test('a weekday that looks like a month is not taken for one', () => {
  expect(readMoment('mar. 3 juin 2025').date).toBe('2025-06-03');
});

test.each([
  '',
  'Total',
  '2025-02-30',
  '2025-13-01',
  '0025-03-14',
  '14 Mar',
  'March 2025',
  '14/03',
  '3 jui 2025',
  'before 14 Mar 2025',
  '2025-03-14 25:00',
  '80.5',
  '1.74E+12',
  '2025-03-14 to 2025-03-20',
])('"%s" is no date', text => {
  expect(readMoment(text)?.date).toBeUndefined();
});
