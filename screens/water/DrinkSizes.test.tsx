import { screen } from '@testing-library/react-native';
import { answer, goBack, tap, typeInto } from '../../tests/support/openApp';
import {
  expectText,
  logSize,
  openWater,
  tapDrink,
} from '../../tests/support/openWater';

const button = name => screen.getByRole('button', { name });
const sizes = () =>
  screen
    .getAllByRole('button', { name: /^Edit .+, / })
    .map(row => row.props.accessibilityLabel.slice('Edit '.length));

async function editTea() {
  await tapDrink('Tea');
  await tap('Edit sizes');
}

async function openEditor(volumeUnit = 'ml') {
  const app = await openWater({ locale: { volumeUnit } });
  await editTea();
  return app;
}

async function save(label, volume) {
  await typeInto('Name', label);
  await typeInto(/^Volume/, volume);
  await tap('Save');
}

async function add(label, volume) {
  await tap('Add size');
  await save(label, volume);
}

test('ounces take decimals with a point or a comma, and four of 16.9 are 67.6', async () => {
  await openEditor('oz');
  await add('Flask', '16.9');
  await add('Bowl', '8,5');
  expect(sizes()).toEqual([
    'Cup, 8 oz',
    'Bowl, 8.5 oz',
    'Mug, 12 oz',
    'Flask, 16.9 oz',
  ]);
  await goBack();
  await logSize('Tea', 'Flask, 16.9 oz');
  for (let more = 0; more < 3; more += 1) await tap('Log Tea, 16.9 oz');
  expectText('67.6 / 67.6 oz');
  expectText('Goal met');
});

test.each([
  ['ml', 'Pot', '9', 'That is too low. Enter 10 to 2000 ml.'],
  ['oz', 'Pot', '67.7', 'That is too high. Enter 0.4 to 67.6 oz.'],
  ['ml', 'Pot', '1e2', 'Enter a number from 10 to 2000 ml.'],
  ['ml', '  ', '330', 'Enter a name.'],
  ['ml', 'x'.repeat(21), '330', 'Use at most 20 characters.'],
])(
  'in %s, "%s" of %s is refused and stays typed',
  async (unit, label, volume, why) => {
    const { stored } = await openEditor(unit);
    await add(label, volume);
    expect(screen.getByRole('alert')).toHaveTextContent(why);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(label);
    expect(screen.getByLabelText(/^Volume/)).toHaveDisplayValue(volume);
    expect(stored('drinkIcon')).toEqual([]);
  },
);

test('Add is off at six sizes', async () => {
  await openEditor();
  for (const volume of ['10', '20', '30', '2000']) await add('Mine', volume);
  expect(sizes()).toHaveLength(6);
  expect(button('Add size')).toBeDisabled();
});

test('the last size cannot go, and a deleted one comes back with Undo', async () => {
  await openEditor();
  await tap('Delete Cup, 250 ml');
  expect(button('Delete Mug, 350 ml')).toBeDisabled();
  await tap('Undo');
  expect(sizes()).toEqual(['Cup, 250 ml', 'Mug, 350 ml']);
});

test('changing, deleting and restoring sizes leaves past logs alone', async () => {
  const { stored } = await openWater();
  await logSize('Tea', 'Cup, 250 ml');
  await logSize('Tea', 'Mug, 350 ml');
  const logged = stored('drinkLog');
  await editTea();
  await tap('Edit Cup, 250 ml');
  await save('Pot', '900');
  await tap('Delete Mug, 350 ml');
  expect(sizes()).toEqual(['Pot, 900 ml']);
  await tap('Restore the defaults');
  await answer('Restore');
  expect(sizes()).toEqual(['Cup, 250 ml', 'Mug, 350 ml']);
  expect(stored('drinkLog')).toEqual(logged);
});
