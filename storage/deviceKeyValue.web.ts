import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { BROWSER_DATABASE, BROWSER_TABLE as TABLE } from './keys';
import type { KeyValue } from './keyValue';
import { faultError } from '../core/models/faults';

type Tables = { [TABLE]: { key: string; value: string } };
type Database = IDBPDatabase<Tables>;
type Table<Mode extends IDBTransactionMode> = IDBPObjectStore<
  Tables,
  [typeof TABLE],
  typeof TABLE,
  Mode
>;

const MANY_KEYS = 40;

let opening: Promise<Database> | undefined;
/** The connection that the lock's holder began with. If it is lost, the rest of that work fails. */
let inUse: Promise<Database> | undefined;
const listeners = new Set<(keys: string[]) => void>();
const tell = (keys: string[]): void =>
  listeners.forEach(listener => listener(keys));
const otherTabs = new BroadcastChannel(BROWSER_DATABASE);
otherTabs.onmessage = ({ data }: MessageEvent<string[]>) => tell(data);

/** Clearing a site's storage ends its connections. No key is known, but listeners look again. */
function connectionLost(): void {
  opening = undefined;
  tell([]);
}

// IndexedDB, because localStorage holds only about four years of entries.
function database(): Promise<Database> {
  if (inUse) return inUse;
  opening ??= openDB(BROWSER_DATABASE, 1, {
    upgrade(db: Database, _from, _to, { done }) {
      // If this fails, so does the opening.
      done.catch(() => undefined);
      db.createObjectStore(TABLE);
    },
    terminated: connectionLost,
    blocking(_current, _wanted, { target }) {
      (target as IDBDatabase).close();
      connectionLost();
    },
  }).catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/**
 * Every request goes through here. idb gives each transaction a promise, which fails with its
 * requests, and which its own shortcuts for reading leave unheard.
 */
async function transact<Mode extends 'readonly' | 'readwrite', Result>(
  mode: Mode,
  requests: (table: Table<Mode>) => Promise<Result>,
): Promise<Result> {
  const { store, done } = (await database()).transaction(TABLE, mode, {
    durability: 'strict',
  });
  const [result] = await Promise.all([requests(store), done]);
  return result;
}

async function change(pairs: [key: string, value?: string][]): Promise<void> {
  await transact('readwrite', table =>
    Promise.all(
      pairs.map(async ([key, value]) =>
        value === undefined ? table.delete(key) : table.put(value, key),
      ),
    ),
  );
  otherTabs.postMessage(pairs.map(([key]) => key));
}

/** A request costs far more than a short value, so many keys that lie together are read as one range. */
async function readFrom(
  table: Table<'readonly'>,
  keys: string[],
): Promise<(string | null)[]> {
  if (keys.length >= MANY_KEYS) {
    const sorted = [...keys].sort();
    const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
    const found = await table.getAllKeys(range);
    if (found.length <= 2 * keys.length) {
      const values = await table.getAll(range);
      const byKey = new Map(found.map((key, index) => [key, values[index]]));
      return keys.map(key => byKey.get(key) ?? null);
    }
  }
  return Promise.all(keys.map(async key => (await table.get(key)) ?? null));
}

const deviceKeyValue: KeyValue = {
  read: keys => transact('readonly', table => readFrom(table, keys)),
  write: change,
  remove: keys => change(keys.map(key => [key])),
  keys: () => transact('readonly', async table => table.getAllKeys()),
  async exclusive(work) {
    if (!window.isSecureContext) {
      throw faultError('needsHttps');
    }
    return navigator.locks.request(BROWSER_DATABASE, async () => {
      inUse = database();
      try {
        return await work();
      } finally {
        inUse = undefined;
      }
    });
  },
  askToPersist() {
    if ('storage' in navigator)
      navigator.storage.persist().catch(() => undefined);
  },
  onForeignChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export default deviceKeyValue;
