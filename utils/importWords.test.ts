import { t } from 'i18next';
import { speak } from '../locales/language';
import CATALOGUES from '../tests/support/catalogues';
import { readText } from '../tests/support/weightFiles';
import { cautionText, refusalText, skipText } from './importWords';

const VOICE = { t, decimal: ',' };

test('a refusal words the row inside it, with the device’s decimal mark', async () => {
  await speak('de', CATALOGUES.de);
  expect(refusalText(readText('Date,lb\n2025-01-01,44').error, VOICE)).toBe(
    'Keine Zeile ist eine brauchbare Messung. Zeile 2: Das Gewicht „44“ liegt nicht zwischen 44,1 und 881,8 lb.',
  );
});

test('a caution names its first line and counts the others', async () => {
  await speak('es', CATALOGUES.es);
  const note = 'x'.repeat(201);
  const { cautions } = readText(
    `Date,kg,Note\n2025-01-01,80,${note}\n2025-01-02,80,${note}`,
  );
  expect(cautions.map(caution => cautionText(caution, VOICE))).toEqual([
    'Línea 2 y 1 más: la nota se recorta a 200 caracteres.',
  ]);
});

test.each(['$t(common.save)', '$& {{cell}}', '<b>'])(
  'the cell %s is cited as it was written',
  async cell => {
    await speak('en', CATALOGUES.en);
    expect(skipText({ code: 'notNumber', cell }, VOICE)).toBe(
      `The weight “${cell}” is not a number.`,
    );
  },
);

test('someone who weighs in stones is told the accepted pounds in stones', () => {
  const reason = {
    code: 'outOfRange',
    cell: '2 st',
    min: 44.1,
    max: 881.8,
    unit: 'lb',
  };
  expect(skipText(reason, { ...VOICE, inStones: true })).toBe(
    'The weight “2 st” is outside 3 st 2,1 to 62 st 13,8 lb.',
  );
});
