import { mealRecords } from '../support/mealRecords';
import { openTab, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { expectNothingClipped } from './support/largeText';
import { addSchedule, openMeals } from './support/meals';

const LONG_NAME = 'W'.repeat(40);

// A worker would answer for the app's code past the test's routes.
test.use({ serviceWorkers: 'block' });

async function choose(page, row, option) {
  await tap(page, row);
  await tap(page, option, 'radio');
}

[
  { system: 'light', chosen: 'Dark', ground: 'rgb(18, 18, 18)' },
  { system: 'dark', chosen: 'Light', ground: 'rgb(245, 245, 245)' },
].forEach(({ system, chosen, ground }) => {
  test(`${chosen} on a ${system} system holds from the first paint`, async ({
    page,
    api,
  }) => {
    await page.emulateMedia({ colorScheme: system });
    await openMeals(page, api, {});
    await openTab(page, 'Settings');
    await choose(page, 'Theme, System', chosen);
    const expectTheme = async () => {
      await expect(page.locator('html')).toHaveCSS('background-color', ground);
      await expect(page.locator('html')).toHaveCSS(
        'color-scheme',
        new RegExp(chosen, 'i'),
      );
      await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute(
        'content',
        ground,
      );
    };
    await expectTheme();

    // Without the app's code, the page stays as it is first painted.
    await page.route('**/_expo/**', route => route.abort());
    await page.reload();
    await expect(page.locator('#root')).toBeEmpty();
    await expectTheme();
  });
});

[
  {
    name: 'Deutsch',
    code: 'de',
    title: 'Einstellungen',
    theme: 'Design, System',
    close: 'Schließen',
    purchase: 'Kaufen',
  },
  {
    name: 'Español',
    code: 'es',
    title: 'Ajustes',
    theme: 'Tema, Sistema',
    close: 'Cerrar',
    purchase: 'Comprar',
  },
].forEach(({ name, code, title, theme, close, purchase }) => {
  test(`Settings and the paywall read whole in ${name}`, async ({
    page,
    api,
  }) => {
    test.slow();
    await openMeals(page, api, {});
    await openTab(page, 'Settings');
    await choose(page, 'Language, System', name);
    await page.getByRole('radiogroup').first().scrollIntoViewIfNeeded();
    await expect(page).toHaveTitle(`${title} · Meal Reminder`);
    await expect(page.locator('html')).toHaveAttribute('lang', code);
    await audit(page, `settings-${code}`);
    await tap(page, theme);
    await audit(page, `theme-${code}`);
    await tap(page, close);
    await tap(page, purchase);
    await audit(page, `paywall-${code}`);
  });
});

test('a long name without spaces stays in its card', async ({ page, api }) => {
  const { schedule, templates } = mealRecords('Work', {
    [LONG_NAME.slice(0, 30)]: '12:00',
  });
  await openMeals(page, api, {
    plans: [{ schedule: { ...schedule, name: LONG_NAME }, templates }],
  });
  await expectNothingClipped(page, 'long-today');
  await page.getByRole('button', { name: /Change time$/ }).click();
  await audit(page, 'long-sheet');
  await tap(page, 'Close');
  await openTab(page, 'Schedules');
  await expectNothingClipped(page, 'long-schedules');
});

test('a purchase saves the schedule that opened the paywall', async ({
  page,
  api,
}) => {
  const plans = [2, 3].map(day =>
    mealRecords(`Day ${day}`, { Lunch: '12:00' }, { weekdays: [day] }),
  );
  await openMeals(page, api, { plans });
  await addSchedule(page, { name: 'Third', label: 'Tea', time: '16:00' });
  await tap(page, 'Purchase');
  await expect(page.getByRole('switch', { name: 'Third' })).toBeChecked();
});
