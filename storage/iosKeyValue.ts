import { Mutex } from 'async-mutex';
import type { KeyValue } from './keyValue';

/** AsyncStorage keeps a value of this length or more in a file, and a shorter one in its manifest. */
const FILE_LENGTH = 1025;

/** Writing this short value makes AsyncStorage save its manifest. It is never read. */
const MANIFEST_KEY = 'manifest';

/** How it reports a file that is corrupt or is not text, which no later launch would read either. */
const DAMAGE = /^Incorrect encoding|NSCocoaErrorDomain Code=(259|261|264)\b/;

/** Takes such a file's place. It is no JSON, so its reader sets it aside like any damaged value. */
const DAMAGED_VALUE = 'This value could not be read.';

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

  function put(key: string, value: string | null): Promise<void> {
    if (value === null) return store.remove([key]);
    return store.write([[key, value.padEnd(FILE_LENGTH)]]);
  }

  /** AsyncStorage forgets a file that it failed to read until the next launch, or for good at a write. */
  async function readStored(key: string): Promise<string | null> {
    try {
      const [value = null] = await store.read([key]);
      return value;
    } catch (error) {
      const failure = error as Error & { key?: string };
      if (failure.key !== key) throw error;
      unreadFile = failure;
      if (!DAMAGE.test(failure.message)) throw error;
      await put(key, DAMAGED_VALUE);
      unreadFile = undefined;
      return DAMAGED_VALUE;
    }
  }

  /** One by one, since of several files that fail it names only the first. */
  async function read(keys: string[]): Promise<(string | null)[]> {
    const values = [];
    for (const key of keys) {
      const value = onDisk?.has(key) ? onDisk.get(key) : await readStored(key);
      values.push(value?.trimEnd() ?? null);
    }
    return values;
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
