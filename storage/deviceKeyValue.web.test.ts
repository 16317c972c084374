import { openDB } from 'idb';

jest.mock('idb', () => ({ openDB: jest.fn() }));

test('a database that failed to open is tried again at the next call', async () => {
  // Node's own channel would keep the process alive.
  global.BroadcastChannel = jest.fn();
  const { default: store } = jest.requireActual('./deviceKeyValue.web');
  openDB.mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue({
    transaction: () => ({ store: { getAllKeys: async () => ['format'] } }),
  });
  await expect(store.keys()).rejects.toThrow('Connection lost');
  expect(await store.keys()).toEqual(['format']);
});
