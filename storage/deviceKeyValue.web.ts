import { openDB, type IDBPDatabase } from 'idb';
import { BROWSER_DATABASE, BROWSER_TABLE as TABLE } from './keys';
import type { KeyValue } from './keyValue';
import { faultError } from '../core/models/faults';

type Database = IDBPDatabase<{ [TABLE]: { key: string; value: string } }>;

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
    upgrade: (db: Database) => db.createObjectStore(TABLE),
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

async function change(pairs: [key: string, value?: string][]): Promise<void> {
  const { store, done } = (await database()).transaction(TABLE, 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([
    done,
    ...pairs.map(([key, value]) =>
      value === undefined ? store.delete(key) : store.put(value, key),
    ),
  ]);
  otherTabs.postMessage(pairs.map(([key]) => key));
}

const deviceKeyValue: KeyValue = {
  async read(keys) {
    const { store } = (await database()).transaction(TABLE);
    return Promise.all(keys.map(async key => (await store.get(key)) ?? null));
  },
  write: change,
  remove: keys => change(keys.map(key => [key])),
  keys: async () => (await database()).getAllKeys(TABLE),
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
