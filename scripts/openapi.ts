import { writeFileSync } from 'node:fs';
import { openApiText } from '../server/openapi';

writeFileSync('docs/openapi.json', openApiText());
