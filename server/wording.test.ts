import { Refusal } from '../core/models/refusals';
import { LANGUAGES } from '../core/models/locale';
import { mailbox, serve } from '../tests/server/harness';
import { PASSWORD } from '../tests/support/testServer';
import { confirmationLetter, emailChangedLetter, resetLetter } from './letters';
import { languageOf, replyTo } from './wording';

test('a refusal is sent in English, with its key, field and values', () => {
  expect(replyTo(new Refusal('tooManyBytes', { values: { max: 64 } }))).toEqual(
    {
      status: 413,
      error: {
        code: 'too_large',
        message: 'body: Send at most 64 bytes.',
        key: 'tooManyBytes',
        field: 'body',
        values: { max: 64 },
      },
    },
  );
});

test("a caller's text in a value stays text", () => {
  const fault = 'name: <b> $& {{max}} $t(faults.busy)';
  expect(
    replyTo(new Refusal({ key: 'invalidInput', values: { fault } })).error
      .message,
  ).toBe(fault);
});

test.each([
  [undefined, 'en'],
  ['*', 'en'],
  ['fr', 'en'],
  ['de-AT', 'de'],
  ['fr-FR,es-419;q=0.9,en;q=0.8', 'es'],
  [';;,q=', 'en'],
])('Accept-Language %s gives %s', (header, language) => {
  expect(languageOf(header)).toBe(language);
});

test.each(LANGUAGES)('every mail in %s holds its values', language => {
  const text = [
    resetLetter(language, { short: '111', long: '222' }),
    confirmationLetter(language, '333'),
    emailChangedLetter(language, "o'neil@example.com"),
  ]
    .map(letter => letter.text)
    .join('');
  expect(text).toMatch(/111.*222.*333.*o'neil@example.com/s);
  expect(text).not.toMatch(/{{|mails\./);
});

test('a mail is in the language of its request', async () => {
  const mail = await mailbox();
  const server = await serve(mail.env);
  const email = 'dana@example.com';
  const mailFor = async (url, language, body) => {
    const headers = language && { 'accept-language': language };
    await server.call('POST', url, { body, headers });
    return (await mail.next()).body;
  };
  expect(
    await mailFor('/auth/signup', 'de', { email, password: PASSWORD }),
  ).toContain('Dein Code ist');
  expect(await mailFor('/auth/reset', 'es', { email })).toContain(
    'Si no lo pediste',
  );
  expect(await mailFor('/auth/reset', undefined, { email })).toContain(
    'Your code is',
  );
});
