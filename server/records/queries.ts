import { sql, type RawBuilder } from 'kysely';
import { compileOnce } from '../db/compiled';
import type { Database } from '../db/database';
import type { Db, UserRow } from '../db/tables';
import { SERVER_LIMITS } from '../limits';

export type Usage = Pick<
  UserRow,
  'id' | 'lastStamp' | 'recordCount' | 'recordBytes'
>;
export type RecordKey = [userId: string, type: string, id: string];
export type RecordRow = [...RecordKey, stamp: number, body: string];
/** `body` is null for a large record. */
export type FoundRecord = {
  userId: string;
  type: string;
  id: string;
  bytes: number;
  body: string | null;
};

export type Changes = {
  /** Keys that are known to be new, which PostgreSQL stores a quarter faster. */
  added: RecordRow[];
  replaced: RecordRow[];
  users: Usage[];
};

/** The two steps of a transaction that writes records. */
export type WriteQueries = {
  lockAndFind(
    trx: Db,
    userIds: string[],
    keys: RecordKey[],
  ): Promise<{ users: Usage[]; found: FoundRecord[] }>;
  /** Nothing may follow it in the transaction. */
  save(trx: Db, changes: Changes): Promise<unknown>;
};

/** Each takes its rows as one JSON array, so a group of any size is the same prepared statement. */
export function writeQueries({ db, engine }: Database): WriteQueries {
  const text = (index: number) => sql`given.value ->> ${sql.lit(index)}`;
  const number = (index: number) => sql`cast(${text(index)} as bigint)`;

  /** Gives the query for some rows, and no query for none. */
  function overRows(build: (given: unknown) => RawBuilder<unknown>) {
    const query = compileOnce(db, ['json'], ({ json }) =>
      build(sql`${engine.elementsOf(json)} as given`),
    );
    return (rows: unknown[][]) =>
      rows.length > 0 ? [query({ json: JSON.stringify(rows) })] : [];
  }

  // Locking in one order keeps two processes from waiting on each other.
  const lockUsers = overRows(
    given => sql`
      select id, "lastStamp", "recordCount", "recordBytes" from users
      where id in (select ${text(0)} from ${given})
      order by id ${engine.rowLock}`,
  );
  const findRecords = overRows(
    given => sql`
      select r."userId", r.type, r.id, octet_length(r.body) as bytes,
        case when octet_length(r.body) <= ${sql.lit(SERVER_LIMITS.largeRecordBytes)} then r.body end as body
      from ${given}
      join records as r on r."userId" = ${text(0)} and r.type = ${text(1)} and r.id = ${text(2)}`,
  );
  const saveUsage = overRows(
    given => sql`
      update users
      set "lastStamp" = ${number(1)}, "recordCount" = ${number(2)}, "recordBytes" = ${number(3)}
      from ${given} where users.id = ${text(0)}`,
  );

  const insert = (given: unknown) => sql`
    insert into records ("userId", type, id, stamp, body)
    select ${text(0)}, ${text(1)}, ${text(2)}, ${number(3)}, ${text(4)} from ${given}`;
  const addRecords = overRows(insert);
  // Without a `where`, SQLite would read `on conflict` as part of a join.
  const replaceRecords = overRows(
    given => sql`${insert(given)} where true
      on conflict ("userId", type, id) do update set stamp = excluded.stamp, body = excluded.body`,
  );

  return {
    async lockAndFind(trx, userIds, keys) {
      const [users, found = []] = await engine.runAll(trx, [
        ...lockUsers(userIds.map(id => [id])),
        ...findRecords(keys),
      ]);
      return { users: users as Usage[], found: found as FoundRecord[] };
    },
    save(trx, { added, replaced, users }) {
      const usage = users.map(user => [
        user.id,
        user.lastStamp,
        user.recordCount,
        user.recordBytes,
      ]);
      const queries = [
        ...addRecords(added),
        ...replaceRecords(replaced),
        ...saveUsage(usage),
      ];
      return engine.runAll(trx, queries, true);
    },
  };
}
