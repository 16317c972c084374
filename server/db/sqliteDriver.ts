import { Mutex } from 'async-mutex';
import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
} from 'kysely';
import { outage, type Engine } from './engine';
import type { SqliteThread, Statement } from './sqliteThread';

/** A query that stands for several of a transaction. Its rows are their results. */
type Several = CompiledQuery & { queries: CompiledQuery[]; isLast?: boolean };

/** `begin` waits to go with the first statement. */
type Transaction = { of: DatabaseConnection; begin?: Statement };

const ONLY_READS = /^\s*select\b/;
const COMMIT = { sql: 'commit' };

/** Kysely passes a compiled query to the driver as it is. */
export const runInOneStep: Engine['runAll'] = async (trx, queries, isLast) => {
  const several = { ...queries[0], queries, isLast } as Several;
  const { rows } = await trx.executeQuery<QueryResult<unknown>>(several);
  return rows.map(result => result.rows);
};

/**
 * Transactions and writes take turns on the writer. A select outside a transaction goes to the
 * reader, so it waits for no commit and no lock.
 */
export function driverFor(writer: SqliteThread, reader: SqliteThread): Driver {
  const turns = new Mutex();
  let open: Transaction | undefined;

  async function runInTransaction(statements: Statement[]) {
    if (open?.begin) {
      const { begin } = open;
      open.begin = undefined;
      return (await writer.run([begin, ...statements])).slice(1);
    }
    // A full disk or the thread's death has rolled it back, and the rest must not run without it.
    if (!writer.inTransaction())
      throw outage(new Error('The transaction was lost.'));
    return writer.run(statements);
  }

  function endTurn() {
    open = undefined;
    turns.release();
  }

  async function commitWith(statements: Statement[]) {
    const results = await runInTransaction([...statements, COMMIT]);
    endTurn();
    return results.slice(0, -1);
  }

  async function runSeveral({ queries, isLast }: Several) {
    return { rows: await (isLast ? commitWith : runInTransaction)(queries) };
  }

  function runOne(from: DatabaseConnection, query: CompiledQuery) {
    if (from === open?.of) return runInTransaction([query]);
    if (ONLY_READS.test(query.sql)) return reader.run([query]);
    return turns.runExclusive(() => writer.run([query]));
  }

  return {
    init: async () => undefined,

    async acquireConnection() {
      const connection: DatabaseConnection = {
        async executeQuery<Row>(query: CompiledQuery | Several) {
          const result =
            'queries' in query
              ? await runSeveral(query)
              : (await runOne(connection, query))[0];
          return result as QueryResult<Row>;
        },
        streamQuery() {
          throw new Error('Read rows in pages, not as a stream.');
        },
      };
      return connection;
    },

    async releaseConnection(connection) {
      if (connection === open?.of) endTurn();
    },

    // A plain `begin` takes the write lock late, and then fails at once if another process wrote.
    async beginTransaction(connection, { accessMode }) {
      const sql = accessMode === 'read only' ? 'begin' : 'begin immediate';
      await turns.acquire();
      open = { of: connection, begin: { sql } };
    },

    async commitTransaction(connection) {
      if (connection === open?.of) await commitWith([]);
    },

    async rollbackTransaction(connection) {
      if (connection === open?.of && writer.inTransaction())
        await writer.run([{ sql: 'rollback' }]);
    },

    // The last connection to close moves the log into the file.
    async destroy() {
      await reader.close();
      await writer.close();
    },
  };
}
