import { sql } from 'kysely';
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

export type WriteQueries = {
  lockUsers(trx: Db, ids: string[]): Promise<Usage[]>;
  findRecords(trx: Db, keys: RecordKey[]): Promise<FoundRecord[]>;
  /** For keys that are known to be new, which PostgreSQL stores a quarter faster. */
  addRecords(trx: Db, rows: RecordRow[]): Promise<unknown>;
  replaceRecords(trx: Db, rows: RecordRow[]): Promise<unknown>;
  saveUsage(trx: Db, users: Usage[]): Promise<unknown>;
};

/** Each takes its rows as one JSON array, so a group of any size is the same prepared statement. */
export function writeQueries({ db, engine }: Database): WriteQueries {
  const text = (index: number) => sql`given.value ->> ${sql.lit(index)}`;
  const number = (index: number) => sql`cast(${text(index)} as bigint)`;

  function overRows<Row>(
    build: (given: unknown) => ReturnType<typeof sql<Row>>,
  ) {
    const run = compileOnce(db, ['json'], ({ json }) =>
      build(sql`${engine.elementsOf(json)} as given`),
    );
    return async (trx: Db, rows: unknown[][]) =>
      rows.length > 0 ? run(trx, { json: JSON.stringify(rows) }) : [];
  }

  // Locking in one order keeps two processes from waiting on each other.
  const lockUsers = overRows(
    given => sql<Usage>`
      select id, "lastStamp", "recordCount", "recordBytes" from users
      where id in (select ${text(0)} from ${given})
      order by id ${engine.rowLock}`,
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

  return {
    lockUsers: (trx, ids) =>
      lockUsers(
        trx,
        ids.map(id => [id]),
      ),
    findRecords: overRows(
      given => sql<FoundRecord>`
        select r."userId", r.type, r.id, octet_length(r.body) as bytes,
          case when octet_length(r.body) <= ${sql.lit(SERVER_LIMITS.largeRecordBytes)} then r.body end as body
        from ${given}
        join records as r on r."userId" = ${text(0)} and r.type = ${text(1)} and r.id = ${text(2)}`,
    ),
    addRecords: overRows(given => insert(given)),
    // Without a `where`, SQLite would read `on conflict` as part of a join.
    replaceRecords: overRows(
      given => sql`${insert(given)} where true
        on conflict ("userId", type, id) do update set stamp = excluded.stamp, body = excluded.body`,
    ),
    saveUsage: (trx, users) =>
      saveUsage(
        trx,
        users.map(user => [
          user.id,
          user.lastStamp,
          user.recordCount,
          user.recordBytes,
        ]),
      ),
  };
}
