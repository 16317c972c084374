import { openSheets, openTab, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { openMeals, passMinutes, reminder } from './support/meals';
import { expectText } from './support/water';
import { METRIC } from './support/weighIns';

test.use({ locale: METRIC });

test('a water reminder logs the serving that it names', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { time: '10:00' });
  await openTab(page, 'Settings');
  await tap(page, 'Water reminders, Off');
  await tap(page, 'Remind me to drink', 'switch');
  await audit(page, 'water-reminders');
  await tap(page, 'Save');
  await expect(openSheets(page)).toHaveCount(0);
  await openTab(page, 'Water');
  await expectText(page, 'Even pace: 290 ml by now');

  await passMinutes(page, 20);
  await expect(reminder(page)).toContainText('Your usual: Water, 250 ml');
  await audit(page, 'water-reminder-due');
  await tap(page, 'Log a drink');
  await expectText(page, '250 / 2000 ml');
  await expectText(page, 'On pace for today');
  await expect(reminder(page)).toBeHidden();
});

test('the weigh-in reminder opens the form', async ({ page, api }) => {
  await openMeals(page, api, {});
  await openTab(page, 'Settings');
  await tap(page, 'Weigh-in reminder, Off');
  await tap(page, 'Remind me to weigh in', 'switch');
  await tap(page, 'Weekdays', 'radio');
  await typeInto(page, 'Time', '07:15');
  await audit(page, 'weigh-in-reminder');
  await tap(page, 'Save');
  await expectText(page, 'Mon, Tue, Wed, Thu, Fri · 7:15 AM');

  await passMinutes(page, 15);
  await expect(reminder(page)).toContainText('Time to weigh in');
  await audit(page, 'weigh-in-reminder-due');
  await reminder(page).getByText('Time to weigh in').click();
  await typeInto(page, 'Weight (kg)', '80');
  await tap(page, 'Save');
  await openTab(page, 'Today');
  await expectText(page, 'Weighed today');
  await expect(reminder(page)).toBeHidden();
});
