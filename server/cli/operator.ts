import { createInterface } from 'node:readline';
import counted from '../../core/data/counted';
import { DAY_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { toStamp } from '../../core/data/sync/stamps';
import { emailSchema } from '../../core/models/account';
import { eraseRecords } from '../accounts/deletion';
import { issueResetCodes } from '../accounts/resetCodes';
import {
  eraseUser,
  findUser,
  standingOf,
  updateUser,
  withUserLocked,
} from '../accounts/users';
import type { Database } from '../db/database';
import { PREMIUM_FOREVER, type Db, type UserRow } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { describeFeedback } from '../routes/feedback';

/** JSON escapes the first block of control characters, but not these, which terminals also obey. */
const TERMINAL_CONTROLS = /[\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

function printLine(value: object): void {
  console.log(
    JSON.stringify(value).replace(
      TERMINAL_CONTROLS,
      char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  );
}

/** The answer is '' when the input ends without one. */
async function ask(question: string): Promise<string> {
  process.stderr.write(question);
  const lines = createInterface({ input: process.stdin });
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return first.done ? '' : first.value;
}

async function accountOf(db: Db, typed: string): Promise<UserRow> {
  const email = emailSchema.safeParse(typed).data;
  const user = email && (await findUser(db, email));
  if (!user) throw new Error(`No account has the email ${typed}.`);
  return user;
}

export async function printFeedback(db: Db): Promise<void> {
  const rows = await db
    .selectFrom('feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .select(['feedback.id', 'feedback.createdAt', 'body', 'email'])
    .orderBy('feedback.createdAt')
    .execute();
  if (rows.length === 0) console.error('No feedback yet.');
  rows.forEach(row =>
    printLine({ email: row.email, ...describeFeedback(row) }),
  );
}

export async function printUsers(db: Db): Promise<void> {
  const users = await db
    .selectFrom('users')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  if (users.length === 0) console.error('No accounts yet.');
  users.forEach(user => {
    const { email, ...premium } = standingOf(user, Date.now());
    printLine({
      email,
      createdAt: toStamp(user.createdAt),
      lastUsedAt: user.lastUsedAt ? toStamp(user.lastUsedAt) : null,
      records: user.recordCount,
      bytes: user.recordBytes,
      ...premium,
    });
  });
}

export async function deleteUser(
  database: Database,
  typed: string,
): Promise<void> {
  const { id, email, recordCount } = await accountOf(database.db, typed);
  const answer = await ask(
    `This deletes ${email} and its ${counted(recordCount, 'record')} for good, from its devices too.\nType yes to delete it: `,
  );
  if (answer.trim().toLowerCase() !== 'yes')
    throw new Error('Nothing was deleted.');
  await withUserLocked(database, id, eraseUser);
  await eraseRecords(database, id);
  console.log(`Deleted ${email}.`);
}

export async function setPremium(
  db: Db,
  email: string,
  { days, end }: { days?: number; end?: boolean },
): Promise<void> {
  const user = await accountOf(db, email);
  const until = days ? Date.now() + days * DAY_MS : PREMIUM_FOREVER;
  await updateUser(db, user.id, { premiumUntil: end ? 0 : until });
  const term = days ? `until ${toStamp(until)}` : 'with no end';
  console.log(`${user.email} has ${end ? 'no premium' : `premium ${term}`}.`);
}

/** The short code, which every release of the app takes, alone goes to standard output. */
export async function printResetCode(db: Db, typed: string): Promise<void> {
  const { email } = await accountOf(db, typed);
  const asker = { email, address: '' };
  const { short, long } = await issueResetCodes(db, asker, Date.now());
  console.log(short);
  console.error(
    `${email} can use this code once, within ${SERVER_LIMITS.resetCodeMs / MINUTE_MS} minutes. If wrong tries have ended it, this one still works: ${long}`,
  );
}
