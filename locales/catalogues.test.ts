import { readdirSync, readFileSync } from 'node:fs';
import { t } from 'i18next';
import CATALOGUES from '../tests/support/catalogues';
import { speak } from './language';

const SOURCE_FOLDERS = [
  'boot',
  'clients',
  'components',
  'context',
  'core',
  'screens',
  'storage',
  'store',
  'utils',
];

const messagesOf = (group, path = []) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[[...path, name].join('.'), value]]
      : messagesOf(value, [...path, name]),
  );
// A singular may spell its number out, and a `fault` is a validator's English.
const OPTIONAL_VALUES = ['{{count', '{{fault'];
const valuesIn = message =>
  [...new Set(message.match(/{{\w+/g))]
    .filter(name => !OPTIONAL_VALUES.includes(name))
    .sort();

const english = messagesOf(CATALOGUES.en);

test.each(['de', 'es'])(
  '%s has every message, with the same values in it',
  language => {
    const describe = messages =>
      Object.fromEntries(
        messages.map(([key, message]) => [key, valuesIn(message)]),
      );
    expect(describe(messagesOf(CATALOGUES[language]))).toEqual(
      describe(english),
    );
  },
);

test('every plural has both its forms', () => {
  const keysEnding = ending =>
    english.flatMap(([key]) =>
      key.endsWith(ending) ? key.slice(0, -ending.length) : [],
    );
  expect(keysEnding('_one')).toEqual(keysEnding('_other'));
});

test('every message is used', () => {
  const source = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .map(file => readFileSync(`${folder}/${file}`, 'utf8')),
  )
    .concat(readFileSync('locales/wordFault.ts', 'utf8'))
    .join('\n');
  // A key is written whole, or with one step chosen by a value that the source names too.
  const templates = [
    ...source.matchAll(/`([\w.]+\.)\$\{[^`]+?\}((?:\.\w+)*)`/g),
  ].map(([, head, tail]) => new RegExp(`^${head}(\\w+)${tail}$`));
  const words = new Set(source.match(/\w+/g));
  const unused = english
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !templates.some(template => words.has(template.exec(key)?.[1])),
    );
  expect(unused).toEqual([]);
});

test("people's text in a message stays as it was typed", async () => {
  await speak('en', { ...CATALOGUES.en, sample: '{{name}} at {{time}}' });
  const name = '<b>$t(common.save) $& {{time}}';
  expect(t('sample', { name, time: '12:00' })).toBe(`${name} at 12:00`);
});
