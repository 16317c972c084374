import { readFileSync } from 'node:fs';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import { datesFrom, drinkOn } from '../support/drinks';
import { EVERY_DAY, mealRecords } from '../support/mealRecords';
import { dailyLog } from '../support/weighInLog';
import { cloudBadge, openTab, signInAt, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { markEaten, mealRow, retimeMeal, skipMeal } from './support/meals';
import { countPages, printedBy } from './support/report';
import { expectText } from './support/water';

// Kilograms, a 24-hour clock, and weeks from Monday.
test.use({ locale: 'en-IE' });

const LONG_AGO = '2026-01-01T00:00:00.000Z';
const MEALS = { Breakfast: '08:00', Lunch: '12:30', Dinner: '19:00' };
const SKIP = 'skip';

/**
 * When each meal was eaten, by day of March. The app is not opened on the 4th, 7th and 11th.
 * Dinner moves to 20:00 on the 9th, so 19:30 is late before then and 20:05 is on time after.
 */
const DIARY = {
  '02': { Breakfast: '08:00', Lunch: '12:35', Dinner: '19:00' },
  '03': { Breakfast: '08:14', Lunch: '12:45', Dinner: '19:30' },
  '05': { Breakfast: SKIP, Lunch: '12:30' },
  '06': { Breakfast: '07:50', Lunch: SKIP, Dinner: '19:05' },
  '08': { Breakfast: '09:00', Lunch: '12:30' },
  '09': { Breakfast: '08:00', Lunch: '12:30', Dinner: '20:05' },
  '10': { Breakfast: '08:05', Lunch: '13:10', Dinner: '20:00' },
  '12': { Lunch: '12:30', Dinner: '19:55' },
  '13': { Lunch: '12:40', Dinner: SKIP },
  '14': { Breakfast: '08:00', Lunch: '12:30', Dinner: '20:20' },
  '15': { Breakfast: '08:10', Lunch: '12:30', Dinner: '20:00' },
};

async function accountWith(api, meals, from, records) {
  const account = await api.signUp();
  const { schedule, templates } = mealRecords('Work', meals, {
    weekdays: EVERY_DAY,
    reminders: [],
    activeFrom: `${from}T00:00:00.000Z`,
  });
  const all = { schedule: [schedule], mealTemplate: templates, ...records };
  for (const [type, list] of Object.entries(all))
    await api.seed(
      account,
      type,
      list.map(record => ({ ...record, updatedAt: LONG_AGO })),
    );
  return account;
}

async function liveThrough(page, day) {
  const setClock = time => page.clock.setFixedTime(`2026-03-${day}T${time}Z`);
  await page.goto('about:blank');
  await setClock('07:00');
  await page.goto('/');
  if (day === '09') await retimeMeal(page, 'Work', 3, '20:00');
  for (const [label, time] of Object.entries(DIARY[day])) {
    await setClock(time === SKIP ? MEALS[label] : time);
    await (time === SKIP ? skipMeal : markEaten)(page, label);
  }
}

async function expectTexts(page, texts) {
  for (const text of texts) await expectText(page, text);
}

const rowsOf = table =>
  table.evaluate(({ rows }) =>
    [...rows].map(({ cells }) =>
      [...cells].map(cell => cell.textContent.trim()).join(' | '),
    ),
  );

test('after two weeks, Progress, the report and the CSV show what happened', async ({
  page,
  api,
  newDevice,
}) => {
  test.slow();
  const account = await accountWith(api, MEALS, '2026-03-02', {
    // The trend of these is 82.0 on the 2nd, 81.3 on the 8th and 79.7 on the 15th.
    weighIn: dailyLog(14, '2026-03-15', ago => (794 + 2 * ago) / 10),
    drinkLog: [
      drinkOn('2026-03-02', 2000),
      drinkOn('2026-03-03', 1000, 'tea'),
      drinkOn('2026-03-09', 1500),
      drinkOn('2026-03-10', 2000),
      drinkOn('2026-03-12', 1900),
    ],
  });
  await signInAt(page, account, '2026-03-02T07:00Z');
  // The server's clock does not move with the page's, so a sync would find the page's wrong.
  await page.route(/\/sync/, route => route.abort());
  for (const day of Object.keys(DIARY).sort()) await liveThrough(page, day);

  await test.step('each week, and the month', async () => {
    await tap(page, 'Progress');
    await expectTexts(page, ['62%', '13 of 21 meals', '−1.6 kg', '1800 ml']);
    await expectTexts(page, ['13 on time', '2 late', '1 skipped', '5 missed']);
    await expectTexts(page, ['Breakfast', '3 times']);
    await audit(page, 'progress-week');

    await tap(page, 'Previous week');
    await expectTexts(page, ['38%', '8 of 21 meals', '−0.7 kg', '1500 ml']);
    await expectTexts(page, ['8 on time', '3 late', '2 skipped', '8 missed']);
    await expectTexts(page, ['Dinner', '4 times']);

    await tap(page, 'Month', 'radio');
    await expectTexts(page, ['50%', '21 of 42 meals', '−2.3 kg', '1680 ml']);
    await expectTexts(page, ['Breakfast, Dinner', '5 times each']);
    await audit(page, 'progress-month');
  });

  await test.step('the report', async () => {
    await tap(page, 'Make a report');
    await typeInto(page, 'First day', '2026-03-02');
    await audit(page, 'report-sheet');
    const paper = await newDevice();
    await paper.setContent(await printedBy(page, 'Print or save as PDF'));
    await expect(paper.locator('dd')).toHaveText([
      '50% 21 of 42 meals',
      'Breakfast, Dinner 5 times each',
      '−2.3 kg 2 Mar – 15 Mar',
      '1680 ml Average of 5 logged days',
    ]);
    expect(await rowsOf(paper.locator('table').first())).toEqual([
      'Meal | On time | Late | Skipped | Missed',
      'Breakfast | 7 | 1 | 1 | 5',
      'Lunch | 8 | 2 | 1 | 3',
      'Dinner | 6 | 2 | 1 | 5',
      'All meals | 21 | 5 | 3 | 13',
    ]);
    const days = await rowsOf(paper.locator('table').last());
    expect(days.slice(2, 5).map(row => row.replace(',', ''))).toEqual([
      'Tue 3 Mar | Breakfast 08:14 Lunch 12:45 (late) Dinner 19:30 (late) | 1000 ml | 81.8 kg',
      'Wed 4 Mar | Breakfast missed Lunch missed Dinner missed | – | 81.6 kg',
      'Thu 5 Mar | Breakfast skipped Lunch 12:30 Dinner missed | – | 81.4 kg',
    ]);
    await expectText(paper, 'Water 7400 ml (88%) · Tea 1000 ml (12%)');
    await expect(paper.locator('svg circle')).toHaveCount(14);
    expect(await countPages(paper, 'report-two-weeks')).toBeLessThanOrEqual(2);
  });

  await test.step('the CSV', async () => {
    await tap(page, 'Meals as CSV', 'radio');
    const download = page.waitForEvent('download');
    await tap(page, 'Export meals');
    const rows = readFileSync(await (await download).path(), 'utf8')
      .trim()
      .split('\r\n');
    expect(rows).toHaveLength(1 + 42);
    expect(rows).toEqual(
      expect.arrayContaining([
        '2026-03-07,Dinner,2026-03-07 19:00,missed,,,',
        '2026-03-11,Dinner,2026-03-11 20:00,missed,,,',
        '2026-03-14,Dinner,2026-03-14 20:00,late,2026-03-14 20:20,20,',
      ]),
    );
    await tap(page, 'Close');
  });

  await test.step('a day of the calendar opens that day', async () => {
    await page
      .getByRole('button', { name: /Tue,? 3 Mar: 1 on time, 2 late$/ })
      .click();
    await expect(page).toHaveTitle(/^Today/);
    await expect(mealRow(page, 'Dinner, 19:00, eaten')).toContainText('19:30');
  });

  await test.step('another device works out the same', async () => {
    await page.unroute(/\/sync/);
    await page.reload();
    await tap(page, 'My clock is right');
    await expect(cloudBadge(page)).toBeVisible();
    const other = await newDevice();
    await signInAt(other, account, '2026-03-15T21:00Z');
    await tap(other, 'Progress');
    await tap(other, 'Month', 'radio');
    await expectTexts(other, [
      '21 on time',
      '5 late',
      '3 skipped',
      '13 missed',
    ]);
  });
});

test('a full month fits two pages, in the language and units in use, with names and notes as text', async ({
  page,
  api,
  newDevice,
}) => {
  test.slow();
  const [name, note] = [
    '<img src=x> & "Tee"',
    '</td><script>alert(1)</script>',
  ];
  const meals = { Frühstück: '08:00', [name]: '12:30', Abendessen: '19:00' };
  const dates = datesFrom('2026-03-01', '2026-03-31');
  const dayPlan = dates.map((date, day) => ({
    id: date,
    date,
    scheduleId: 'work',
    startedAt: null,
    meals: mealRecords('Work', meals)
      .templates.map(({ id, label, time, order }) => ({
        id: `${date}.${id}`,
        updatedAt: LONG_AGO,
        label,
        time: `${date}T${time}:00.000Z`,
        source: 'template',
        templateId: id,
        status: (day + order) % 9 ? 'eaten' : 'skipped',
        markedAt: `${date}T${day % 4 ? time : time.replace(/..$/, '55')}:00.000Z`,
        note: day === 5 && order === 1 ? note : undefined,
        reminders: [],
        edited: false,
      }))
      .slice(0, day % 6 ? 3 : 2),
  }));
  const account = await accountWith(api, meals, '2026-03-01', {
    settings: [
      { ...DEFAULT_PREFERENCES, id: 'me', weightUnit: 'lb', volumeUnit: 'oz' },
    ],
    dayPlan,
    weighIn: dailyLog(60, '2026-03-31'),
    drinkLog: dates.map(date => drinkOn(date, 1800)),
  });
  await signInAt(page, account, '2026-03-31T22:00Z');
  await openTab(page, 'Settings');
  await tap(page, 'Language, System');
  await tap(page, 'Deutsch', 'radio');
  await openTab(page, 'Heute');
  await tap(page, 'Fortschritt');
  await tap(page, 'Monat', 'radio');
  await expectText(page, '6 verpasst');
  await audit(page, 'progress-de');
  await tap(page, 'Bericht erstellen');
  await audit(page, 'report-sheet-de');

  const paper = await newDevice();
  await paper.setContent(
    await printedBy(page, 'Drucken oder als PDF speichern'),
  );
  await expect(paper.locator('html')).toHaveAttribute('lang', 'de');
  await expect(paper.locator('dd').nth(2)).toContainText(' lb');
  await expect(paper.locator('dd').nth(3)).toContainText('60.9 oz');
  await expect(paper.getByText(name, { exact: true })).toHaveCount(1 + 31);
  await expectText(paper, note);
  await expect(paper.locator('img, script')).toHaveCount(0);
  expect(await countPages(paper, 'report-month')).toBe(2);
});
