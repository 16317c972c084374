import { Mutex } from 'async-mutex';
import type { KeyValue } from './keyValue';

/** Storage in memory. `beforeChange` runs before each single value changes, and may throw. */
export default function createLocalKeyValue(
  values: Map<string, string> = new Map(),
  beforeChange: (key: string, value?: string) => void | Promise<void> = () =>
    undefined,
): KeyValue {
  const mutex = new Mutex();
  return {
    read: async keys => keys.map(key => values.get(key) ?? null),
    async write(pairs) {
      for (const [key, value] of pairs) {
        await beforeChange(key, value);
        values.set(key, value);
      }
    },
    async remove(keys) {
      for (const key of keys) {
        await beforeChange(key);
        values.delete(key);
      }
    },
    keys: async () => [...values.keys()],
    exclusive: work => mutex.runExclusive(work),
    onForeignChange: () => () => undefined,
  };
}
