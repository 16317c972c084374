import './tuning';
import { Command, InvalidArgumentError, Option } from 'commander';
import manifest from '../../package.json';
import { backupCommand, requireDatabase, restoreCommand } from './backups';
import { openDatabase, type Database } from '../db/database';
import { readSettings } from '../settings';
import {
  deleteUser,
  printFeedback,
  printResetCode,
  printUsers,
  setPremium,
} from './operator';
import { serve } from './serve';

const SETTINGS_HELP = `
Settings, from the environment:
  HOST, PORT           where to listen (127.0.0.1, 3000)
  DATA_DIR             the folder of the SQLite file (your user's data folder)
  DATABASE_URL         a postgres:// address, in place of SQLite
  SMTP_URL, MAIL_FROM  how reset codes are mailed (no mail)
  TRUST_PROXY          on, or the addresses of your reverse proxies (off)
  TEST_PURCHASES       on gives premium without payment (off)
  RATE_LIMITS          off is for benchmarks (on)
  WEB_DIR              the folder of the web app`;

async function withDatabase(
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(readSettings(process.env));
  try {
    await work(database);
  } finally {
    await database.db.destroy();
  }
}

function parseDays(text: string): number {
  if (/^[1-9]\d{0,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Use a whole number from 1 to 99999.');
}

const program = new Command('meal-reminder')
  .description("Meal Reminder's server.")
  .version(manifest.version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .addHelpText('after', SETTINGS_HELP)
  .action(() => serve(readSettings(process.env)));

program
  .command('backup')
  .description('save the database to a file, also while serving')
  .argument('<file>')
  .option('--replace', 'overwrite the file if it exists')
  .action(async (file, options) => {
    requireDatabase(readSettings(process.env));
    await withDatabase(database => backupCommand(database, file, options));
  });

program
  .command('restore')
  .description('load a backup into the database, and sign everyone out')
  .argument('<file>')
  .option('--replace', 'discard the accounts that the database holds')
  .action((file, options) =>
    withDatabase(database => restoreCommand(database, file, options)),
  );

program
  .command('users')
  .description('list accounts, oldest first, a JSON line each')
  .action(() => withDatabase(({ db }) => printUsers(db)));

program
  .command('delete-user')
  .description('delete an account and all that it holds, after asking')
  .argument('<email>')
  .action(email => withDatabase(database => deleteUser(database, email)));

program
  .command('feedback')
  .description('list feedback, oldest first, a JSON line each')
  .action(() => withDatabase(({ db }) => printFeedback(db)));

program
  .command('premium')
  .description('grant premium, or end it')
  .argument('<email>')
  .option('--days <count>', 'how long it lasts (default: no end)', parseDays)
  .addOption(new Option('--end', 'end it now').conflicts('days'))
  .action((email, options) =>
    withDatabase(({ db }) => setPremium(db, email, options)),
  );

program
  .command('reset-code')
  .description('print a code with which a person can set a new password')
  .argument('<email>')
  .action(email => withDatabase(({ db }) => printResetCode(db, email)));

program.parseAsync().catch((error: Error) => {
  const cause =
    error.cause instanceof Error &&
    !error.message.includes(error.cause.message);
  console.error(cause ? `${error.message} (${error.cause})` : error.message);
  process.exitCode = 1;
});
