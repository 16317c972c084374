import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openApiText } from './openapi';

test('docs/openapi.json is current (if not: npm run openapi)', () => {
  const committed = readFileSync(
    path.join(__dirname, '../docs/openapi.json'),
    'utf8',
  );
  expect(JSON.parse(committed)).toEqual(JSON.parse(openApiText()));
});
