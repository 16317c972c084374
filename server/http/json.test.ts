import fc from 'fast-check';
import { parseJson } from './json';

const refusedAs = fault => expect.objectContaining({ fault });

test('any JSON within the limits reads as JSON.parse reads it', () => {
  fc.assert(
    fc.property(fc.json({ maxDepth: 6, stringUnit: 'binary' }), text => {
      expect(parseJson(Buffer.from(text))).toEqual(JSON.parse(text));
    }),
    { seed: 1 },
  );
});

test('brackets, commas and escaped quotes inside text are not structure', () => {
  const value = ['\\', `"${'[,'.repeat(6000)}`];
  expect(parseJson(Buffer.from(JSON.stringify(value)))).toEqual(value);
});

test('sixteen levels pass, and seventeen do not', () => {
  const nested = depth => Buffer.from('['.repeat(depth) + ']'.repeat(depth));
  expect(parseJson(nested(16))).toHaveLength(1);
  expect(() => parseJson(nested(17))).toThrow(
    refusedAs({ key: 'tooDeep', field: 'body', values: { max: 16 } }),
  );
});

test('bytes that are not UTF-8 are refused, not replaced', () => {
  expect(() => parseJson(Buffer.from('"caf\xe9"', 'latin1'))).toThrow(
    refusedAs({ key: 'notJson', field: 'body' }),
  );
});
