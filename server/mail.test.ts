import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { withDefaults } from './mail';

test.each([
  ['smtp://sam:secret@mail.example.com:587', true],
  ['smtp://sam:secret@mail.example.com?requireTLS=false', false],
  ['smtp://sam:secret@localhost', false],
  ['smtp://relay.example.com', false],
])('nodemailer reads %s as requiring TLS: %s', (url, requireTLS) => {
  expect(parseConnectionUrl(withDefaults(url))).toMatchObject({
    requireTLS,
    socketTimeout: 20_000,
  });
});
