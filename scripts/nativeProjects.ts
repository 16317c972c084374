// Writes ios/ and android/. Prebuild also adds React Native to `dependencies`, which are the server's.
import { readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './tools';

const manifest = readFileSync('package.json');
try {
  runExpo(['prebuild', '--clean', '--no-install']);
} finally {
  writeFileSync('package.json', manifest);
}
