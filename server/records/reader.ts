import { sql } from 'kysely';
import LIMITS from '../../core/models/limits';
import { compileOnce } from '../db/compiled';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';

/** `items` is the inside of a JSON array. `last` is the stamp up to which it is complete. */
export type Page = { items: string; last: number; more: boolean };

type Extent = { count: number; bytes: number | null; last: number | null };

/** The database joins the stored JSON into the page, so no record is parsed on its way out. */
export function createReader(
  db: Db,
): (userId: string, since: number) => Promise<Page> {
  const measure = compileOnce(
    db,
    ['userId', 'since', 'limit'],
    ({ userId, since, limit }) => sql<Extent>`
      select count(*) as count, sum(bytes) as bytes, max(stamp) as last from (
        select stamp, octet_length(body) as bytes from records
        where "userId" = ${userId} and stamp > ${since} order by stamp limit ${limit}
      ) as page`,
  );
  // A record that changes after the measuring moves past `last`, and comes with a later page.
  const read = compileOnce(
    db,
    ['userId', 'since', 'last'],
    ({ userId, since, last }) => sql<{ items: string | null; newest: number }>`
      select string_agg('{"type":"' || type || '","record":' || body || '}', ',') as items,
        (select "lastStamp" from users where id = ${userId}) as newest
      from (
        select type, body from records
        where "userId" = ${userId} and stamp > ${since} and stamp <= ${last} order by stamp
      ) as page`,
  );

  async function lastThatFits(
    userId: string,
    since: number,
    limit: number,
  ): Promise<number> {
    const [extent] = await measure(db, { userId, since, limit });
    if (!extent?.last) return since;
    const fits =
      extent.count === 1 || (extent.bytes ?? 0) <= SERVER_LIMITS.pageBytes;
    return fits
      ? extent.last
      : lastThatFits(userId, since, Math.ceil(extent.count / 2));
  }

  return async (userId, since) => {
    const last = await lastThatFits(userId, since, LIMITS.recordsPerPage);
    if (last === since) return { items: '', last, more: false };
    const [page] = await read(db, { userId, since, last });
    return { items: page?.items ?? '', last, more: (page?.newest ?? 0) > last };
  };
}
