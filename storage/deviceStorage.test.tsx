// The libraries' own JavaScript runs here. Their native modules are stand-ins, which answer in the
// shapes that their Java and Swift sources give.
import nativeStorage from '@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage';
import nativeKeychain from 'expo-secure-store/build/ExpoSecureStore';
import { StorageFailure } from '../core/models/errors';
import deviceKeyValue from './deviceKeyValue';
import deviceVault from './deviceVault';
import { withPlainFailures } from './keyValue';
import { readToken, saveToken } from './token';

jest.mock(
  '@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage',
  () => ({}),
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

describe('AsyncStorage', () => {
  const store = withPlainFailures(deviceKeyValue);

  beforeEach(() => {
    const rows = new Map();
    const changeEach = change => (items, done) => {
      items.forEach(change);
      done(items.length === 0 ? { message: 'Invalid key' } : undefined);
    };
    Object.assign(nativeStorage, {
      // Android gives the rows in its own order, and then the keys that have none.
      multiGet: (keys, done) =>
        done(null, [
          ...[...rows].filter(([key]) => keys.includes(key)),
          ...keys.filter(key => !rows.has(key)).map(key => [key, null]),
        ]),
      multiSet: changeEach(([key, value]) => rows.set(key, value)),
      multiRemove: changeEach(key => rows.delete(key)),
      getAllKeys: done => done(null, [...rows.keys()]),
    });
  });

  test('values come back in the order of their keys', async () => {
    await store.write(Object.entries({ a: '1', b: '2', c: '3' }));
    await store.remove(['b']);
    expect(await store.read(['b', 'c', 'a'])).toEqual([null, '3', '1']);
    expect(await store.keys()).toEqual(['a', 'c']);
  });

  test('an empty list is no fault', async () => {
    await store.write([]);
    await store.remove([]);
    expect(await store.read([])).toEqual([]);
  });

  test('a failed read or write rejects, and does not pass for an absent value', async () => {
    const fail = (_, done) => done({ message: 'database or disk is full' });
    Object.assign(nativeStorage, { multiGet: fail, multiSet: fail });
    await expect(store.read(['a'])).rejects.toThrow(StorageFailure);
    await expect(store.write([['a', '1']])).rejects.toThrow(StorageFailure);
  });

  test('exclusive work takes turns', async () => {
    const countUp = () =>
      store.exclusive(async () => {
        const [count] = await store.read(['count']);
        await store.write([['count', String(Number(count) + 1)]]);
      });
    await Promise.all([countUp(), countUp()]);
    expect(await store.read(['count'])).toEqual(['2']);
  });
});

describe('SecureStore', () => {
  const items = new Map();

  beforeEach(() => {
    Object.assign(nativeKeychain, {
      getValueWithKeyAsync: async key => items.get(key)?.value ?? null,
      setValueWithKeyAsync: async (value, key, options) =>
        items.set(key, { value, options }),
      deleteValueWithKeyAsync: async key => items.delete(key),
    });
  });

  test('keeps a token for its own account, readable on a locked phone and on no other', async () => {
    await saveToken(deviceVault, 'server/one', 'secret');
    expect([...items.values()]).toMatchObject([
      { options: { keychainAccessible: 1 } },
    ]);
    expect(await readToken(deviceVault, 'server/one')).toBe('secret');
    expect(await readToken(deviceVault, 'server/two')).toBeUndefined();
    await deviceVault.remove();
    expect(items.size).toBe(0);
  });

  test('a failed read does not pass for an absent token', async () => {
    nativeKeychain.getValueWithKeyAsync = () =>
      Promise.reject(new Error('User interaction is not allowed.'));
    await expect(readToken(deviceVault, 'server/one')).rejects.toThrow(
      'not allowed',
    );
  });
});
