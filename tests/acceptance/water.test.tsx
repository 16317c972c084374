import { fireEvent, screen } from '@testing-library/react-native';
import { EMAIL } from '../support/localDevice';
import { meanwhile, openApp, tap, typeInto } from '../support/openApp';

test('check 9: a 330 ml tea size logged twice totals 660 / 2000 ml', async () => {
  const { server } = await openApp();
  await tap('Water');
  expect(screen.getByText('0 / 2000 ml')).toBeVisible();

  await meanwhile(() =>
    fireEvent(screen.getByRole('button', { name: 'Tea' }), 'longPress'),
  );
  await tap('Add size');
  await typeInto('Name', 'Desk mug');
  await typeInto('Volume (ml)', '330');
  await tap('Save');
  await goBack();
  for (const total of [330, 660]) {
    await tap('Tea');
    await tap('Desk mug, 330 ml');
    expect(screen.getByText(`${total} / 2000 ml`)).toBeVisible();
  }

  expect(server.records(EMAIL, 'drinkLog')).toMatchObject(
    Array(2).fill({ date: '2026-03-02', iconId: 'tea', volumeMl: 330 }),
  );
});
