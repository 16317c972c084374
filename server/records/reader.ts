import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { SyncQuery } from '../../core/models/calls';
import LIMITS from '../../core/models/limits';
import { RECORD_TYPES, rulesOf } from '../../core/models/records';
import type { ValidToken } from '../accounts/tokens';
import { compileOnce } from '../db/compiled';
import type { Database } from '../db/database';
import { SERVER_LIMITS } from '../limits';

/** `items` is the inside of a JSON array. `last` is the stamp up to which it is complete. */
export type Page = { items: string | Uint8Array; last: number; more: boolean };

type PageQuery = Omit<SyncQuery, 'since'> & { after: number };
type Extent = { count: number; bytes: number | null; last: number | null };
type Filter = (
  slots: Record<'userId' | 'from', unknown>,
) => RawBuilder<unknown>;

const DATE_KEY = '"date":"';

/** The date is cut from the text, since PostgreSQL refuses to parse JSON that holds a NUL. */
function recentOnly({ engine }: Database): Filter {
  const dated = RECORD_TYPES.filter(
    type => 'dateLetters' in rulesOf(type).shard,
  );
  const date = sql`substr(body, ${engine.findText}(body, ${sql.lit(DATE_KEY)}) + ${sql.lit(DATE_KEY.length)}, 10)`;
  return ({ userId, from }) => sql`and (
    type not in (${sql.join(dated.map(type => sql.lit(type)))})
    or ${date} >= ${from}
    or (type = 'weighIn' and id in (
      select id from records where "userId" = ${userId} and type = 'weighIn'
      order by id desc limit ${sql.lit(LIMITS.latestWeighIns)}
    ))
  )`;
}

function pageQueries({ db, engine }: Database, filter: Filter) {
  const items = sql`string_agg('{"type":"' || type || '","record":' || body || '}', ',')`;
  return {
    measure: compileOnce(
      db,
      ['userId', 'from', 'after', 'limit'],
      ({ userId, from, after, limit }) => sql<Extent>`
        select count(*) as count, sum(bytes) as bytes, max(stamp) as last from (
          select stamp, octet_length(body) as bytes from records
          where "userId" = ${userId} and stamp > ${after} ${filter({ userId, from })}
          order by stamp limit ${limit}
        ) as page`,
    ),
    // A record that changes after the measuring moves past `last`, and comes with a later page.
    read: compileOnce(
      db,
      ['userId', 'from', 'after', 'last'],
      ({ userId, from, after, last }) => sql<{
        items: Page['items'] | null;
        newest: number;
      }>`
        select ${engine.forSending(items)} as items,
          (select "lastStamp" from users where id = ${userId}) as newest
        from (
          select type, body from records
          where "userId" = ${userId} and stamp > ${after} and stamp <= ${last} ${filter({ userId, from })}
          order by stamp
        ) as page`,
    ),
  };
}

/** The database joins the stored JSON into the page, so no record is parsed on its way out. */
export function createReader(
  database: Database,
): (session: ValidToken, query: PageQuery) => Promise<Page> {
  const { db } = database;
  const ofAll = pageQueries(database, () => sql``);
  const ofRecent = pageQueries(database, recentOnly(database));
  const onlyRow = async <Row>(query: CompiledQuery<Row>) =>
    (await db.executeQuery(query)).rows[0];

  return async (
    { userId, lastStamp },
    { after, limit = LIMITS.recordsPerPage, from = '' },
  ) => {
    const { measure, read } = from ? ofRecent : ofAll;
    const range = { userId, from, after };

    async function lastThatFits(most: number): Promise<number> {
      const extent = await onlyRow(measure({ ...range, limit: most }));
      const count = extent?.count ?? 0;
      if (count > 1 && (extent?.bytes ?? 0) > SERVER_LIMITS.pageBytes)
        return lastThatFits(Math.ceil(count / 2));
      const last = extent?.last ?? after;
      // The last page moves the cursor past what was left out, so that it is not searched again.
      return from && count < most ? Math.max(last, lastStamp) : last;
    }

    const last = await lastThatFits(limit);
    if (last === after) return { items: '', last, more: false };
    const page = await onlyRow(read({ ...range, last }));
    return { items: page?.items ?? '', last, more: (page?.newest ?? 0) > last };
  };
}
