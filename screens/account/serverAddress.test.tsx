import serverAddressSchema from './serverAddress';

const released = () => serverAddressSchema({ allowHttp: false });

test.each([
  ['https://meals.example.com', 'https://meals.example.com'],
  [' Meals.Example.com ', 'https://meals.example.com'],
  ['HTTPS://meals.example.com:443/', 'https://meals.example.com'],
  ['meals.example.com:8443/api/', 'https://meals.example.com:8443/api'],
])('%j is kept as %s', (typed, kept) => {
  expect(released().parse(typed)).toBe(kept);
});

test.each([
  '',
  'two words',
  'ftp://meals.example.com',
  'https://name:secret@meals.example.com',
  'https://meals.example.com/?page=1',
  'https://meals.example.com/#top',
])('%j is refused with an example', typed => {
  expect(released().safeParse(typed).error.issues[0].message).toMatch(
    /such as/,
  );
});

test('plain HTTP is only for development', () => {
  const typed = 'HTTP://meals.example.com:3000';
  expect(released().safeParse(typed).error.issues[0].message).toMatch(
    /Use an https/,
  );
  expect(serverAddressSchema({ allowHttp: true }).parse(typed)).toBe(
    'http://meals.example.com:3000',
  );
});
