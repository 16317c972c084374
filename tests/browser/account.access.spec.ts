import {
  cloudBadge,
  openTab,
  signIn,
  tap,
  typeInto,
  tabTo,
} from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

const LONG_EMAIL = 'a.rather.long.name.with.no.spaces@mail.example.com';

async function auditWhen(page, name, shown) {
  await expect(page.getByText(shown).last()).toBeVisible();
  await audit(page, name);
}

test('Welcome passes axe, and fits at 320 px with doubled text', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Sign in');
  await auditWhen(page, 'sign-in', 'Enter your password.');
  await tap(page, 'Create an account');
  await typeInto(page, 'Email', LONG_EMAIL);
  await auditWhen(page, 'sign-up', 'Create your account');
  await tap(page, 'Sign in');
  await tap(page, 'Forgot your password?');
  await auditWhen(page, 'reset', 'Reset your password');
  await tap(page, 'Send a code');
  await auditWhen(page, 'reset-code', 'Choose a new password');
});

test('Settings and its screens pass axe, and fit at 320 px with doubled text', async ({
  page,
  api,
}) => {
  test.slow();
  await signIn(page, await api.signUp(LONG_EMAIL));
  await openTab(page, 'Settings');
  await auditWhen(page, 'settings', 'Free plan');
  for (const [button, shown] of [
    ['Purchase', 'no money is taken'],
    ['Send feedback', '0 of 1000'],
    ['Delete account', 'What goes'],
  ]) {
    await tap(page, button);
    await auditWhen(page, button, shown);
    await tap(page, 'Back');
  }
  await tap(page, `Account, ${LONG_EMAIL}`);
  await auditWhen(page, 'account', 'Unnamed device');
  for (const [button, shown] of [
    ['Change email', 'New email'],
    ['Change password', 'New password'],
  ]) {
    await tap(page, button);
    await auditWhen(page, button, shown);
    await tap(page, 'Close');
  }
});

test('the keyboard reaches nothing on a tab that is not showing', async ({
  page,
  api,
}) => {
  await signIn(page, await api.signUp());
  await openTab(page, 'Water');
  await expect(page.getByRole('button', { name: 'Tea' })).toBeVisible();
  await openTab(page, 'Settings');
  await tabTo(page, cloudBadge(page));
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);

  await openTab(page, 'Today');
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator(':focus')).toBeAttached();
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('the keyboard alone signs up, changes the password and signs out', async ({
  page,
}) => {
  const press = async (name, role = 'button') => {
    await tabTo(page, page.getByRole(role, { name }).last());
    await page.keyboard.press('Enter');
  };
  const fill = async (label, value) => {
    await tabTo(page, page.getByLabel(label, { exact: true }));
    await page.keyboard.type(value);
  };
  const formHints = () =>
    page
      .locator('form input[autocomplete]')
      .evaluateAll(inputs => inputs.map(input => input.autocomplete));
  const signUps = [];
  page.on(
    'request',
    request => request.url().endsWith('/signup') && signUps.push(request),
  );

  await page.goto('/');
  await expect.poll(formHints).toEqual(['username', 'current-password']);
  await press('Create an account');
  await expect.poll(formHints).toEqual(['username', 'new-password']);
  await fill('Email', 'sam@example.com');
  await fill('Password', 'first long phrase');
  await Promise.all([
    page.keyboard.press('Enter'),
    page.keyboard.press('Enter'),
  ]);
  await expect(cloudBadge(page)).toBeVisible();
  expect(signUps).toHaveLength(1);

  await press('Settings', 'tab');
  await press('kg', 'radio');
  await expect(page.getByRole('radio', { name: 'kg' })).toBeChecked();
  await press(/^Account, /);
  await press('Change password');
  await expect
    .poll(formHints)
    .toEqual(['username', 'current-password', 'new-password']);
  await fill('Current password', 'first long phrase');
  await fill('New password', 'second long phrase');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Your password is changed.');

  await press('Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await press('Sign out');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
