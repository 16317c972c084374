import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import guardIosStorage from './iosKeyValue';
import type { KeyValue } from './keyValue';

// The background task runs in the app's own JavaScript runtime, so one mutex covers both.
const mutex = new Mutex();

const asyncStorage: KeyValue = {
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map(key => values.get(key) ?? null);
  },
  // AsyncStorage refuses an empty list.
  write: async pairs =>
    pairs.length > 0 ? AsyncStorage.multiSet(pairs) : undefined,
  remove: async keys =>
    keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined,
  keys: () => AsyncStorage.getAllKeys(),
  exclusive: work => mutex.runExclusive(work),
  onForeignChange: () => () => undefined,
};

// On Android each call is one SQLite transaction, which needs no guard.
export default Platform.OS === 'ios'
  ? guardIosStorage(asyncStorage)
  : asyncStorage;
