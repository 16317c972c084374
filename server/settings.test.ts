import { readSettings } from './settings';

test('the defaults are the safe ones, and an empty setting is unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toEqual({
    host: '127.0.0.1',
    port: 3000,
    dataDir: expect.stringContaining('meal-reminder'),
    trustedProxies: [],
    signUps: 'open',
    testPurchases: false,
    rateLimits: true,
  });
});

test.each([
  ['PORT', { PORT: '80a' }],
  ['PORT', { PORT: '65536' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/meals' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.com', MAIL_FROM: 'a@example.com' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example.com' }],
  ['TRUST_PROXY', { TRUST_PROXY: '1' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['SIGNUPS', { SIGNUPS: 'off' }],
  ['SIGNUPS', { SIGNUPS: ',' }],
  ['SIGNUPS', { SIGNUPS: 'sam@example.com,dana@gmail' }],
  ['TEST_PURCHASES', { TEST_PURCHASES: 'true' }],
])('a wrong %s is named (%j)', (name, env) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name}: `));
});
