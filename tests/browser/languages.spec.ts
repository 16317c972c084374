import { createInstance } from 'i18next';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import de from '../../locales/de';
import es from '../../locales/es';
import { drinkOn } from '../support/drinks';
import { EVERY_DAY, mealRecords } from '../support/mealRecords';
import { dailyLog } from '../support/weighInLog';
import { openTab, tap, typeInto } from './support/app';
import { expect, test } from './support/fixtures';
import {
  doubleText,
  expectNothingClipped,
  findBrokenWords,
} from './support/largeText';

const TODAY = '2026-03-02';

/** Each tab's screens and sheets, with the keys of the buttons that lead there. */
const ROUTES = {
  Today: {
    today: [],
    'add-meal': ['meals.day.add'],
    progress: ['shell.screens.Progress'],
    report: ['shell.screens.Progress', 'progress.form.title'],
  },
  Schedules: {
    schedules: [],
    editor: ['meals.schedules.add'],
  },
  WeighIns: {
    'weigh-ins': [],
    'weigh-in': ['weighIns.addName'],
    'weight-goal': ['weighIns.goal.set'],
    import: ['weighIns.history.import'],
  },
  Water: {
    water: [],
    drink: ['water.drinks.coffee'],
    sizes: ['water.drinks.coffee', 'water.add.editSizes'],
    size: ['water.drinks.coffee', 'water.add.editSizes', 'water.sizes.add'],
    'water-goal': ['water.goal.change'],
    history: ['water.history.title'],
  },
  Settings: {
    settings: [],
    reminded: ['reminding.open'],
    pause: ['reminding.open', 'reminding.pause.title'],
    paywall: ['settings.premium.purchase'],
    feedback: ['settings.feedback.open'],
    account: ['settings.accountOf'],
    email: ['settings.accountOf', 'account.changeEmail.title'],
    password: ['settings.accountOf', 'account.changePassword.title'],
    'sign-out': ['settings.accountOf', 'account.signOut'],
    deletion: ['settings.accountOf', 'account.deletion.link'],
    cloud: ['sync.badge'],
  },
};

async function accountWithEntries(api) {
  const account = await api.signUp();
  const { schedule, templates } = mealRecords(
    'Büro',
    { Mittag: '12:00', Cena: '18:00' },
    { weekdays: EVERY_DAY },
  );
  const updatedAt = '2026-01-01T00:00:00.000Z';
  const records = {
    settings: [{ ...DEFAULT_PREFERENCES, id: 'me', updatedAt }],
    schedule: [schedule],
    mealTemplate: templates,
    drinkLog: [{ ...drinkOn(TODAY, 200, 'tea'), updatedAt }],
    weighIn: dailyLog(20, '2026-03-01'),
  };
  for (const [type, list] of Object.entries(records))
    await api.seed(account, type, list);
  return account;
}

async function expectToReadWhole(page, name) {
  await expectNothingClipped(page, name, [320]);
  const undo = await doubleText(page);
  // A chart lays its labels out again once it has measured the larger text.
  await expect.poll(() => findBrokenWords(page), { message: name }).toEqual([]);
  await undo();
}

for (const [lng, translation] of Object.entries({ de, es }))
  test.describe(`on a device set to ${lng}`, () => {
    test.use({ locale: lng, viewport: { width: 320, height: 1400 } });
    const speaker = createInstance({
      lng,
      resources: { [lng]: { translation } },
      interpolation: { escapeValue: false },
    });
    test.beforeAll(() => speaker.init());

    for (const [tab, routes] of Object.entries(ROUTES))
      test(`${tab} and its screens read whole`, async ({ page, api }) => {
        const { email, password } = await accountWithEntries(api);
        const t = key =>
          speaker.t(key, {
            email,
            state: speaker.t('sync.states.saved.short'),
          });
        const check = name => expectToReadWhole(page, `${lng}-${name}`);
        await page.clock.setFixedTime(`${TODAY}T20:00:00Z`);
        await page.goto('/');
        await typeInto(page, t('account.fields.email'), email);
        await typeInto(page, t('account.passwords.plain.label'), password);
        if (tab === 'Today') await check('welcome');
        await tap(page, t('account.ways.SignIn.action'));
        await tap(page, t('sync.clockIsRight'));
        await expect(page.getByText(t('sync.clockIsRight'))).toHaveCount(0);
        for (const [name, keys] of Object.entries(routes)) {
          await openTab(page, t(`shell.tabs.${tab}`));
          for (const key of keys) await tap(page, t(key));
          await check(name);
          if (keys.length > 0) await page.reload();
        }
      });
  });
