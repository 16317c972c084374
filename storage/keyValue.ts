import { StorageFailure } from '../core/models/errors';

export type KeyValue = {
  /** Values in the order of their keys, null where there is none. */
  read: (keys: string[]) => Promise<(string | null)[]>;
  /** Each value is written whole or not at all, but the list as a whole is not atomic on iOS. */
  write: (pairs: [key: string, value: string][]) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keys: () => Promise<readonly string[]>;
  /** Runs `work` while no other caller, in this tab or another, does. */
  exclusive: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Asks a browser not to clear the storage when it runs short of space. It awaits no answer. */
  askToPersist?: () => void;
  /** Tells of keys that another tab, or the browser itself, changed. */
  onForeignChange: (listener: (keys: string[]) => void) => () => void;
};

function fail(cause: unknown): never {
  throw new StorageFailure(cause);
}

/** Gives every storage fault the one message that a person can act on. */
export function withPlainFailures(store: KeyValue): KeyValue {
  return {
    ...store,
    read: keys => store.read(keys).catch(fail),
    write: pairs => store.write(pairs).catch(fail),
    remove: keys => store.remove(keys).catch(fail),
    keys: () => store.keys().catch(fail),
  };
}
