import { Mutex } from 'async-mutex';
import type { KeyValue } from './keyValue';

/** AsyncStorage keeps a value of this length or more in a file, and a shorter one in its manifest. */
const FILE_LENGTH = 1025;

/** Writing this short value makes AsyncStorage save its manifest. It is never read. */
const MANIFEST_KEY = 'manifest';

/**
 * Makes AsyncStorage on iOS keep what it confirmed, and show nothing else. By itself it deletes a
 * shrinking value's file before it saves the manifest, so every value is padded to stay in its
 * file. It also keeps a failed change in memory, so that is taken back before any other is made.
 */
export default function guardIosStorage(store: KeyValue): KeyValue {
  const mutex = new Mutex();
  /** Set while AsyncStorage's memory may differ from the disk, with what the disk holds. */
  let onDisk: Map<string, string | null> | undefined;
  let unreadFile: Error | undefined;

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() =>
      unreadFile ? Promise.reject(unreadFile) : work(),
    );
  }

  async function read(keys: string[]): Promise<(string | null)[]> {
    const values = await store.read(keys).catch((error: unknown) => {
      // It forgets a file that it failed to read until the next launch, or for good at a write.
      const failure = error as Error & { key?: string };
      if (keys.some(key => key === failure.key)) unreadFile = failure;
      throw error;
    });
    return keys.map((key, index) => {
      const value = onDisk?.has(key) ? onDisk.get(key) : values[index];
      return value?.trimEnd() ?? null;
    });
  }

  function put(key: string, value: string | null): Promise<void> {
    if (value === null) return store.remove([key]);
    return store.write([[key, value.padEnd(FILE_LENGTH)]]);
  }

  async function takeBackFailedChange(): Promise<void> {
    if (!onDisk) return;
    for (const [key, value] of onDisk) await put(key, value);
    await store.write([[MANIFEST_KEY, '']]);
    onDisk = undefined;
  }

  return {
    ...store,
    read: keys => inTurn(() => read(keys)),
    write: pairs =>
      inTurn(async () => {
        await takeBackFailedChange();
        for (const [key, value] of pairs) {
          const [before = null] = await read([key]);
          onDisk = new Map([[key, before]]);
          try {
            await put(key, value);
          } catch (error) {
            await takeBackFailedChange().catch(() => undefined);
            throw error;
          }
          onDisk = undefined;
        }
      }),
    remove: keys =>
      inTurn(async () => {
        await takeBackFailedChange();
        onDisk = new Map();
        await store.remove(keys);
        onDisk = undefined;
      }),
    keys: () =>
      inTurn(async () =>
        (await store.keys()).filter(
          key => key !== MANIFEST_KEY && onDisk?.get(key) !== null,
        ),
      ),
  };
}
