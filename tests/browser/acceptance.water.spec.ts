import { openTab, tap } from './support/app';
import { expect, test } from './support/fixtures';
import {
  expectText,
  holdDrink,
  logSize,
  openWater,
  saveSize,
} from './support/water';

test.use({ locale: 'en-GB' });

test('check 9: a 330 ml tea size logged twice totals 660 / 2000 ml', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await openWater(page, account);
  await expectText(page, '0 / 2000 ml');

  await holdDrink(page, 'Tea');
  await tap(page, 'Add size');
  await saveSize(page, 'Desk mug', '330');
  await tap(page, 'Back');
  await logSize(page, 'Tea', 'Desk mug, 330 ml');
  await logSize(page, 'Tea', 'Desk mug, 330 ml');

  await expectText(page, '660 / 2000 ml');
  await openTab(page, 'Today');
  await expectText(page, '660 / 2000 ml');
  await expect
    .poll(() => api.records(account, 'drinkLog'))
    .toMatchObject(Array(2).fill({ iconId: 'tea', volumeMl: 330 }));
});
