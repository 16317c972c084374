import { fireEvent, screen } from '@testing-library/react-native';
import { chooseForDevice } from '../../store/device/commands';
import { answer, meanwhile, tap, typeInto } from '../../tests/support/openApp';
import { openWater, tapDrink } from '../../tests/support/openWater';

const sizes = () =>
  screen
    .getAllByRole('button', { name: /^(Edit|Editar) .+, |, .+ bearbeiten$/ })
    .map(row =>
      row.props.accessibilityLabel.replace(/^Edit(ar)? | bearbeiten$/, ''),
    );

async function openTeaInGerman() {
  const app = await openWater();
  const speak = language =>
    meanwhile(() => app.device.store.dispatch(chooseForDevice({ language })));
  await tapDrink('Tea');
  await tap('Edit sizes');
  await speak('de');
  return speak;
}

async function change(size, field, text) {
  await tap(`${size} bearbeiten`);
  await typeInto(field, text);
  await meanwhile(() =>
    fireEvent(screen.getByLabelText(/^Menge/), 'submitEditing'),
  );
}

test('a default name follows the language after its volume is edited, and after a restore', async () => {
  const speak = await openTeaInGerman();
  await change('Tasse, 250 ml', /^Menge/, '200');
  await change('Becher, 350 ml', 'Name', 'Pott');
  await speak('es');
  expect(sizes()).toEqual(['Taza, 200 ml', 'Pott, 350 ml']);

  await tap('Restaurar los originales');
  await answer('Restaurar');
  await speak('en');
  expect(sizes()).toEqual(['Cup, 250 ml', 'Mug, 350 ml']);
});

test('a typed name stays, even the one that the default is stored under', async () => {
  const speak = await openTeaInGerman();
  await change('Tasse, 250 ml', 'Name', 'Cup');
  expect(sizes()).toEqual(['Cup, 250 ml', 'Becher, 350 ml']);
  await speak('es');
  expect(sizes()).toEqual(['Cup, 250 ml', 'Taza grande, 350 ml']);
});
