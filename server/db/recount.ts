import { sql } from 'kysely';
import type { Db } from './tables';

/**
 * Counts each account's live records anew, since version 1 counted tombstones too. A live record can
 * hold deleted parts, but only in a list, and a tombstone has no list of objects. The text is
 * searched because PostgreSQL refuses to parse JSON that holds a NUL.
 */
export async function recountRecords(trx: Db): Promise<void> {
  await sql`
    update users set "recordCount" = (
      select count(*) from records
      where "userId" = users.id and (body not like '%"deletedAt":%' or body like '%":[{%')
    )`.execute(trx);
}
