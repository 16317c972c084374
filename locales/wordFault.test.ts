import { ServerRefusal } from '../core/models/errors';
import { createFault, packFault, storedFault } from '../core/models/faults';
import CATALOGUES from '../tests/support/catalogues';
import { speak } from './language';
import wordFault from './wordFault';

beforeAll(() => speak('de', CATALOGUES.de));

const refused = reply =>
  new ServerRefusal(400, { code: 'invalid', ...reply }).fault;

test("a server's key is worded in the language in use, with its plural", () => {
  const wait = count =>
    wordFault(
      refused({ key: 'waitMinutes', values: { count }, message: 'Wait.' }),
    );
  expect([wait(1), wait(5)]).toEqual([
    'Zu viele Versuche. Versuch es in einer Minute wieder.',
    'Zu viele Versuche. Versuch es in 5 Minuten wieder.',
  ]);
});

test.each([
  ['a later server', { key: 'emailBanned', field: 'email' }],
  ['a 1.0.0 server', {}],
])('a refusal from %s keeps its English words and its field', (_, more) => {
  const fault = refused({ message: 'email: Not that one.', ...more });
  expect([fault.field, wordFault(fault)]).toEqual(['email', 'Not that one.']);
});

test('a stored failure is worded when it is shown, and one that 1.0.0 stored still reads', () => {
  const stored = [
    packFault(createFault('dayNotCome')),
    'date: That day has not come yet.',
    '{odd',
  ];
  expect(stored.map(failure => wordFault(storedFault(failure)))).toEqual([
    'Dieser Tag liegt in der Zukunft.',
    'That day has not come yet.',
    '{odd',
  ]);
});

test('a value is never an option', () => {
  expect(wordFault({ key: 'signedOut', values: { lng: 'cimode' } })).toBe(
    'Du bist abgemeldet.',
  );
});
