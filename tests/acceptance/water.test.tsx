import { goBack, tap, typeInto } from '../support/openApp';
import { expectText, logSize, openWater, tapDrink } from '../support/openWater';

test('check 9: a 330 ml tea size logged twice totals 660 / 2000 ml', async () => {
  const { stored } = await openWater();
  expectText('0 / 2000 ml');

  await tapDrink('Tea', 'longPress');
  await tap('Add size');
  await typeInto('Name', 'Desk mug');
  await typeInto('Volume (ml)', '330');
  await tap('Save');
  await goBack();
  await logSize('Tea', 'Desk mug, 330 ml');
  await logSize('Tea', 'Desk mug, 330 ml');

  expectText('660 / 2000 ml');
  expect(stored('drinkLog')).toMatchObject(
    Array(2).fill({ date: '2026-03-02', iconId: 'tea', volumeMl: 330 }),
  );
});
