import { openTab, signIn, tap, typeInto } from './support/app';
import { expect, test } from './support/fixtures';

test('check 12: feedback goes through', async ({ page, api, server }) => {
  const account = await api.signUp();
  const message = 'A widget, please.\n<b>Größer</b> & "bolder"';
  await signIn(page, account);
  await openTab(page, 'Settings');
  await tap(page, 'Send feedback');
  await tap(page, 'Other', 'radio');
  await typeInto(page, 'Message', message);

  await tap(page, 'Back');
  await tap(page, 'Send feedback');
  await page.getByRole('button', { name: 'Send', exact: true }).dblclick();

  await expect(page.getByRole('alert')).toHaveText(/^Thank you/);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect
    .poll(() => api.feedback(account))
    .toMatchObject([{ category: 'other', message }]);
  const { stdout } = await server.command('feedback');
  expect(JSON.parse(stdout)).toMatchObject({ email: account.email, message });
});
