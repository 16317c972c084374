import createFormats from './formats';

const formatsIn = language =>
  createFormats({
    language,
    locale: { region: 'GB', uses24Hours: false },
    zone: 'America/Los_Angeles',
  });

test.each([
  ['en', ['12:05 AM', '12:00 PM', '7:15 PM']],
  ['de', ['12:05 AM', '12:00 PM', '7:15 PM']],
  ['es', ['12:05 a. m.', '12:00 p. m.', '7:15 p. m.']],
])('a twelve-hour clock in %s', (language, times) => {
  expect(['00:05', '12:00', '19:15'].map(formatsIn(language).time)).toEqual(
    times,
  );
});

test.each([
  ['en', ['Sunday', 'Wed', 'S']],
  ['de', ['Sonntag', 'Mi', 'S']],
  ['es', ['domingo', 'mié', 'S']],
])('weekdays in %s count from Sunday', (language, names) => {
  const { weekday, shortWeekday, weekdayLetter } = formatsIn(language);
  expect([weekday(0), shortWeekday(3), weekdayLetter(6)]).toEqual(names);
});
