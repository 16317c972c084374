import { z } from 'zod';
import { recordTypeSchema } from '../../core/models/records';
import type { Tables } from '../db/tables';

/** A backup is gzipped JSON lines: this header, then `[table, row]` for each row. */
export const HEADER = { format: 'meal-reminder backup', version: 2 } as const;

const headerSchema = z.object({
  format: z.literal(HEADER.format),
  version: z.int().min(1),
});

/** Tokens, codes and rate counters are left out, as is what names the database itself. */
export type BackupTable = Exclude<
  keyof Tables,
  'meta' | 'tokens' | 'resetCodes' | 'emailCodes' | 'counters'
>;

const text = z.string();
const whole = z.int();
const sinceVersion2 = whole.default(0);

/**
 * Owners come before what they own. A new table or column fails to compile here, and calls for a
 * new version that still reads the old one.
 */
export const BACKED_UP: {
  [Table in BackupTable]: {
    key: (keyof Tables[Table] & string)[];
    row: z.ZodType<Tables[Table]>;
  };
} = {
  deletedAccounts: { key: ['id'], row: z.strictObject({ id: text }) },
  deletedTokens: { key: ['hash'], row: z.strictObject({ hash: text }) },
  users: {
    key: ['id'],
    row: z.strictObject({
      id: text,
      email: text,
      passwordHash: text,
      createdAt: whole,
      timezone: text,
      premiumUntil: whole,
      lastStamp: whole,
      recordCount: whole,
      recordBytes: whole,
      emailConfirmedAt: sinceVersion2,
      lastUsedAt: sinceVersion2,
    }),
  },
  familiarDevices: {
    key: ['userId', 'hash'],
    row: z.strictObject({ userId: text, hash: text, lastUsedAt: whole }),
  },
  endedTokens: {
    key: ['hash'],
    row: z.strictObject({ hash: text, userId: text, endedAt: whole }),
  },
  records: {
    key: ['userId', 'type', 'id'],
    row: z.strictObject({
      userId: text,
      type: recordTypeSchema,
      id: text,
      stamp: whole,
      body: text,
    }),
  },
  feedback: {
    key: ['userId', 'id'],
    row: z.strictObject({
      userId: text,
      id: text,
      createdAt: whole,
      body: text,
    }),
  },
};

export const BACKUP_TABLES = Object.keys(BACKED_UP) as BackupTable[];

export type Row = Tables[BackupTable];

/** Few enough that the largest records still fit in memory together. */
export const ROWS_AT_ONCE = 200;

export type Tally = Record<BackupTable, number>;

export function emptyTally(): Tally {
  return Object.fromEntries(BACKUP_TABLES.map(table => [table, 0])) as Tally;
}

export type Batch = { table: BackupTable; rows: Row[] };

const lineSchema = z.tuple([z.enum(BACKUP_TABLES), z.unknown()]);

export function parseRow(line: unknown): [BackupTable, Row] {
  const [table, row] = lineSchema.parse(line);
  return [table, BACKED_UP[table].row.parse(row)];
}

export function checkHeader(line: unknown): void {
  const { data } = headerSchema.safeParse(line);
  if (!data) throw new Error('It is not a Meal Reminder backup.');
  if (data.version > HEADER.version) {
    throw new Error(
      `It is version ${data.version}, from a newer release. This one reads up to version ${HEADER.version}.`,
    );
  }
}
