import { openSheets, tap, typeInto } from './support/app';
import { expect, test } from './support/fixtures';
import { expectText, holdDrink, openWater } from './support/water';

test.use({ locale: 'en-AU' });

const NOW = new Date('2026-03-02T20:00:00Z');

const volume = page => page.getByLabel('Volume (ml)');

// A busy browser hands over waiting keys before it runs a timer. Here no timer runs unasked.
test.beforeEach(async ({ page, api }) => {
  await openWater(page, await api.signUp(), NOW);
  await holdDrink(page, 'Tea');
  await tap(page, 'Add size');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.clock.pauseAt(NOW);
});

test('a field that selects its text loses no key that comes at once', async ({
  page,
}) => {
  await typeInto(page, 'Volume (ml)', '250');
  await page.getByLabel('Name').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.type('9');
  await page.clock.runFor(1);
  await page.keyboard.type('00');
  await expect(volume(page)).toHaveValue('900');

  await page.getByLabel('Name').focus();
  await volume(page).click();
  await page.keyboard.type('330');
  await expect(volume(page)).toHaveValue('330');
});

test('keys that follow Enter go to the next field', async ({ page }) => {
  await page.getByLabel('Name').focus();
  await page.keyboard.type('Pot\n900\n');
  await expect(openSheets(page)).toHaveCount(0);
  await expectText(page, '900 ml');
});

test('Enter leaves the focus in its field', async ({ page }) => {
  await typeInto(page, 'Name', 'Pot');
  await volume(page).focus();
  const blurs = await volume(page).evaluateHandle(input => {
    const events = [];
    input.addEventListener('blur', event => events.push(event));
    return events;
  });
  await page.keyboard.type('9000\n');
  await expect(volume(page)).toHaveAttribute('aria-invalid', 'true');
  await page.clock.runFor(1);
  expect(await blurs.evaluate(({ length }) => length)).toBe(0);
});
