import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { md, pki } from 'node-forge';
import { SMTPServer } from 'smtp-server';
import { DAY_MS } from '../../core/data/time/calendar';
import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import { makeTestDatabase } from '../support/testDatabase';
import { afterTest } from './harness';

const LOGIN = { username: 'meals@example.com', password: 'p@ss/word:1' };
const email = 'dana@example.com';

function selfSigned() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const certificate = pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test mail server' }];
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
  ]);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());
  return { key: privateKey, cert: pki.certificateToPem(certificate) };
}

const identity = selfSigned();

/** Signs up on the real program, and stops it, which waits for its mail. */
async function signUpThrough(
  scheme,
  { trusted = true, password = LOGIN.password } = {},
) {
  const logins = [];
  const letters = [];
  const smtp = new SMTPServer({
    ...identity,
    secure: scheme === 'smtps',
    disableReverseLookup: true,
    onAuth(given, { secure }, done) {
      logins.push({
        username: given.username,
        password: given.password,
        secure,
      });
      if (given.password === LOGIN.password)
        done(null, { user: given.username });
      else done(new Error('Wrong login'));
    },
    onData(stream, { envelope }, done) {
      text(stream).then(body => {
        letters.push({ to: envelope.rcptTo[0].address, body });
        done();
      }, done);
    },
  });
  // A client that distrusts the certificate hangs up in mid-handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => once(smtp.server.close(), 'close'));

  const folder = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  const authority = join(folder, 'mail.pem');
  writeFileSync(authority, identity.cert);
  const database = await makeTestDatabase();
  afterTest(database.remove);
  const login = [LOGIN.username, password].map(encodeURIComponent).join(':');
  const server = createServerProcess({
    ...database.env,
    SMTP_URL: `${scheme}://${login}@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: LOGIN.username,
    ...(trusted && { NODE_EXTRA_CA_CERTS: authority }),
  });
  afterTest(server.dispose);
  await server.start();
  await createApiDriver(server.url).signUp(email);
  await server.stop();
  return { logins, letters, output: server.output };
}

jest.setTimeout(120_000);

test.each(['smtps', 'smtp'])(
  '%s:// logs in over TLS and delivers',
  async scheme => {
    const { logins, letters } = await signUpThrough(scheme);
    expect(logins).toEqual([{ ...LOGIN, secure: true }]);
    expect(letters).toEqual([
      { to: email, body: expect.stringMatching(/Your code is \d{8}/) },
    ]);
  },
);

test('a mail server with an unknown certificate never gets the password', async () => {
  const { logins, output } = await signUpThrough('smtp', { trusted: false });
  expect(logins).toEqual([]);
  expect(output).toContain('Check SMTP_URL');
});

test('a refused login is logged without the password', async () => {
  const password = 'mistyped';
  const { letters, output } = await signUpThrough('smtps', { password });
  expect(letters).toEqual([]);
  expect(output).toContain('EAUTH');
  expect(output).not.toContain(password);
});
