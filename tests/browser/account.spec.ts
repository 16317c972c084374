import { readFile } from 'node:fs/promises';
import { weighIn } from '../support/weighInLog';
import {
  cloudBadge,
  openTab,
  signIn,
  storedIn,
  tap,
  typeInto,
} from './support/app';
import { expect, test as base } from './support/fixtures';
import openMailbox from './support/mailbox';

const test = base.extend({
  async mailbox({ server }, provide) {
    const mailbox = await openMailbox();
    await server.stop();
    await server.start({
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'meals@example.com',
    });
    await provide(mailbox);
    await mailbox.close();
  },
});

const alertOf = page => page.getByRole('alert');
const field = (page, label) => page.getByLabel(label, { exact: true });

async function submit(page, fields) {
  for (const [label, value] of Object.entries<string>(fields))
    await typeInto(page, label, value);
  await page.keyboard.press('Enter');
}

async function openAccount(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Account, / }).click();
}

/** Makes the app call the server, which then says that its session is over. */
async function expectSentToWelcome(page, why) {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByText(why)).toBeVisible();
}

test('an account from sign-up to deletion', async ({
  page,
  newDevice,
  mailbox,
  api,
}) => {
  test.slow();
  const email = 'sam@example.com';
  const passwords = [
    'first long phrase',
    'second long phrase',
    'third long phrase',
  ];
  const other = await newDevice();

  await test.step('sign up, and log a weigh-in', async () => {
    await other.goto('/');
    await tap(other, 'Create an account');
    await submit(other, { Email: 'Sam@example.com', Password: 'password123' });
    await expect(alertOf(other)).toHaveText(/too common/);
    await expect(field(other, 'Password')).toBeFocused();
    await submit(other, { Password: passwords[0] });
    await openTab(other, 'Weigh-ins');
    await tap(other, 'Add weigh-in');
    await typeInto(other, 'Weight (lb)', '181.6');
    await submit(other, { Note: 'After the holiday' });
    await expect(alertOf(other)).toHaveText('Weigh-in saved');
    await expect(cloudBadge(other)).toBeVisible();
  });

  await test.step('forget the password, and reset it by the mailed code', async () => {
    await page.goto('/');
    await submit(page, { Email: email, Password: 'a wrong guess' });
    await expect(alertOf(page)).toHaveText(
      'The email or the password is wrong.',
    );
    await tap(page, 'Forgot your password?');
    await tap(page, 'Send a code');
    await expect
      .poll(() => mailbox.letters)
      .toMatchObject([{ to: email }, { to: email }]);
    const [, code] = /Your code is (\d+)/.exec(mailbox.letters[1].source);
    await submit(page, { Code: code, 'New password': passwords[1] });
    await tap(page, 'It is mine, keep my entries');
    await expect(cloudBadge(page)).toBeVisible();
    await expectSentToWelcome(other, /You were signed out/);
    await expect(field(other, 'Email')).toHaveValue(email);
  });

  await test.step('change the password', async () => {
    await openAccount(page);
    await tap(page, 'Change password');
    await submit(page, {
      'Current password': passwords[1],
      'New password': passwords[2],
    });
    await expect(alertOf(page)).toHaveText('Your password is changed.');
    await submit(other, { Password: passwords[1] });
    await expect(alertOf(other)).toHaveText(/is wrong/);
    await submit(other, { Password: passwords[2] });
    await expect(cloudBadge(other)).toBeVisible();
  });

  await test.step('sign out the other device', async () => {
    await tap(page, 'Back');
    await openAccount(page);
    await page.getByRole('button', { name: /^Sign out Browser/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(alertOf(page)).toHaveText(/is signed out/);
    await expectSentToWelcome(other, /You were signed out/);
    await signIn(other, { email, password: passwords[2] });
  });

  await test.step('change the email, with a notice to the old one', async () => {
    await tap(page, 'Change email');
    await submit(page, {
      'New email': 'new@example.com',
      Password: passwords[2],
    });
    await expect(alertOf(page)).toHaveText('Your email is changed.');
    await expect
      .poll(() => mailbox.letters)
      .toContainEqual({
        to: email,
        source: expect.stringContaining('new@example.com'),
      });
  });

  await test.step('confirm the new email', async () => {
    const letter = () =>
      mailbox.letters.find(({ to }) => to === 'new@example.com');
    await expect.poll(letter).toBeDefined();
    await tap(page, 'Confirm your email');
    await submit(page, { Code: /code is (\d+)/.exec(letter().source)[1] });
    await expect(alertOf(page)).toHaveText('Your email is confirmed.');
    await expect(page.getByText('Confirm your email')).toHaveCount(0);
  });

  await tap(page, 'Delete account');
  const user = await test.step('export', async () => {
    const download = page.waitForEvent('download');
    await tap(page, 'Export everything');
    const exported = JSON.parse(
      await readFile(await (await download).path(), 'utf8'),
    );
    expect(exported).toMatchObject({
      complete: true,
      user: { email: 'new@example.com' },
      records: {
        weighIn: [
          {
            weightKg: expect.closeTo(181.6 * 0.45359237, 6),
            note: 'After the holiday',
          },
        ],
      },
    });
    return exported.user;
  });

  await test.step('delete, after which neither browser holds anything of it', async () => {
    for (const device of [page, other])
      expect(await storedIn(device)).toContain('After the holiday');
    await submit(page, { Password: passwords[2] });
    await tap(page, 'Delete');
    await expect(page.getByText(/The account was deleted/)).toBeVisible();
    await expectSentToWelcome(other, /The account was deleted/);
    for (const device of [page, other])
      expect(await storedIn(device)).not.toMatch(
        new RegExp(`holiday|weightKg|example\\.com|token|${user.id}`),
      );
    expect(await api.pull(await api.signUp('new@example.com'))).toEqual([]);
  });
});

test("without mail, the operator's code resets the password", async ({
  page,
  api,
  server,
}) => {
  const { email } = await api.signUp();
  await page.goto('/');
  await tap(page, 'Forgot your password?');
  await submit(page, { Email: email });
  await expect(page.getByText(/Ask its operator/)).toBeVisible();
  const [code] = /^\d{8}$/m.exec(
    (await server.command('reset-code', email)).stdout,
  );
  await submit(page, { Code: code, 'New password': 'another long phrase' });
  await expect(cloudBadge(page)).toBeVisible();
});

test('an email in use, no network and too many tries show inline', async ({
  page,
  api,
}) => {
  const { email, password } = await api.signUp();
  await page.goto('/');
  await tap(page, 'Create an account');
  await submit(page, { Email: email, Password: password });
  await expect(alertOf(page)).toHaveText('That email has an account.');

  await tap(page, 'Sign in');
  await page.context().setOffline(true);
  await submit(page, { Password: password });
  await expect(alertOf(page)).toHaveText(/offline/);
  await page.context().setOffline(false);

  for (let count = 0; count < 10; count += 1) {
    const refused = page.waitForResponse('**/auth/login');
    await submit(page, { Password: `wrong guess ${count}` });
    await refused;
    await expect(alertOf(page)).toHaveText(/password is wrong/);
  }
  await submit(page, { Password: password });
  await expect(alertOf(page)).toHaveText(/^Too many tries\. Try again in/);
});

test('signing out empties every tab, and the next person sees nothing', async ({
  page,
  context,
  api,
}) => {
  const [first, second] = [await api.signUp(), await api.signUp()];
  await api.seed(first, 'weighIn', [weighIn('2026-03-01', 61, 'Private note')]);
  await signIn(page, first);
  const tab = await context.newPage();
  await tab.goto('/');
  await openTab(tab, 'Weigh-ins');
  await expect(tab.getByText('Private note')).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(field(tab, 'Email')).toHaveValue('');
  expect(await storedIn(page)).not.toMatch(/Private note|example\.com/);

  await submit(page, { Email: second.email, Password: second.password });
  await openTab(page, 'Weigh-ins');
  await expect(page.getByText('Log your first weigh-in.')).toBeVisible();
});

test('a test purchase shows on another device, and ends when the server says so', async ({
  page,
  newDevice,
  api,
  server,
}) => {
  const account = await api.signUp();
  await signIn(page, account);
  await openTab(page, 'Settings');
  await tap(page, 'Purchase');
  await expect(page.getByText(/no money is taken/)).toBeVisible();
  await tap(page, 'Purchase');
  await expect(alertOf(page)).toHaveText('Premium is on.');

  const other = await newDevice();
  await signIn(other, account);
  await openTab(other, 'Settings');
  await expect(other.getByText('Premium is on')).toBeVisible();

  await server.command('premium', account.email, '--end');
  await server.stop();
  await server.start({ TEST_PURCHASES: 'off' });
  await other.reload();
  await openTab(other, 'Settings');
  await tap(other, 'Purchase');
  await expect(other.getByText(/This server sells nothing/)).toBeVisible();
});
