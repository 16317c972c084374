import { openDB, type IDBPDatabase } from 'idb';
import { BROWSER_DATABASE, BROWSER_TABLE as TABLE } from './keys';
import type { KeyValue } from './keyValue';

type Database = IDBPDatabase<{ [TABLE]: { key: string; value: string } }>;

let opening: Promise<Database> | undefined;
const otherTabs = new BroadcastChannel(BROWSER_DATABASE);

// IndexedDB, because localStorage holds only about four years of entries.
function database(): Promise<Database> {
  opening ??= openDB(BROWSER_DATABASE, 1, {
    upgrade: (db: Database) => db.createObjectStore(TABLE),
    terminated: () => {
      opening = undefined;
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
      throw new Error(
        'Open this page over HTTPS. Over plain HTTP a browser cannot keep your entries safe.',
      );
    }
    return navigator.locks.request(BROWSER_DATABASE, work);
  },
  onForeignChange(listener) {
    const notify = ({ data }: MessageEvent<string[]>): void => listener(data);
    otherTabs.addEventListener('message', notify);
    return () => otherTabs.removeEventListener('message', notify);
  },
};

export default deviceKeyValue;
