import { screen } from '@testing-library/react-native';
import { mealRecords } from '../../tests/support/mealRecords';
import { mealRows, openMeals } from '../../tests/support/mealScreens';
import {
  lastQuestion,
  meanwhile,
  tap,
  typeInto,
} from '../../tests/support/openApp';

const WAYS = {
  'the schedule editor': ['Schedules', /^Work, Weekly/],
  'a sheet on a screen above the tabs': [
    'Water',
    'Tea',
    'Edit sizes',
    'Add size',
  ],
};

async function openAndRemind(way) {
  const { phone, pass } = await openMeals(
    [mealRecords('Work', { Lunch: '12:00' })],
    { time: '11:49' },
  );
  for (const name of way) await tap(name);
  await pass(1);
  const [notification] = phone.reminders.delivered;
  const answer = action =>
    meanwhile(() => phone.reminders.answer({ notification, action }));
  return { phone, answer };
}

describe.each(Object.entries(WAYS))('with %s open', (_, way) => {
  test('an answer is saved, and what was typed stays and can be saved', async () => {
    const { phone, answer } = await openAndRemind(way);
    await typeInto('Name', 'Office');
    await answer(undefined);
    await answer('eaten');
    expect(phone.rows()).toEqual(['Lunch 12:00 eaten']);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
    expect(lastQuestion().count).toBe(0);

    if (screen.queryByLabelText('Volume (ml)'))
      await typeInto('Volume (ml)', '400');
    await tap('Save');
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getAllByRole('button', { name: /Office/ })).not.toEqual([]);
    expect(phone.rows()).toEqual(['Lunch 12:00 eaten']);

    await answer(undefined);
    expect(mealRows()).toHaveLength(1);
  });

  test('and nothing typed, an answer leads to Today', async () => {
    const { answer } = await openAndRemind(way);
    await answer('eaten');
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(mealRows()).toEqual([expect.stringMatching(/^Lunch, .*eaten/)]);
  });
});
