// npm runs this when it packs the project or installs it from a git address, and both need dist/.
import { execSync } from 'node:child_process';
import { install } from './install.mjs';

const { env } = process;

/** npm also runs it after an install inside the checkout, which needs no build yet. */
const insideCheckout =
  ['install', 'ci'].includes(env.npm_command) &&
  env.npm_config_local_prefix === process.cwd() &&
  env.npm_config_global !== 'true';

if (!insideCheckout && !env.MEAL_REMINDER_INSTALLING) {
  install({ compiled: false });
  // `npm pack` prints the tarball's name on standard output.
  execSync('tsx scripts/build/main.ts', {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
