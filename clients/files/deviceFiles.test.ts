import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import deviceFiles from './deviceFiles';

const mockDisk = new Map();
const mockClose = jest.fn();

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Like the library, it refuses to create a file that exists unless told to overwrite it.
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockDisk.get(uri)?.length ?? 0,
      open: () => ({
        offset: 0,
        close: mockClose,
        readBytes(length) {
          return Buffer.from(
            mockDisk.get(uri).slice(this.offset, this.offset + length),
          );
        },
      }),
      delete: () => mockDisk.delete(uri),
      write: text => mockDisk.set(uri, text),
      create({ overwrite = false } = {}) {
        if (mockDisk.has(uri) && !overwrite)
          throw new Error('It already exists');
        mockDisk.set(uri, '');
      },
    };
  },
}));

test('closing the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeUndefined();
});

test('a picked file has a size, is read in pieces, and its copy is removed', async () => {
  mockDisk.set('file:///cache/1.csv', 'Date,kg');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1.csv', name: 'weights.csv' }],
  });
  const file = await deviceFiles.pick();
  expect(file).toMatchObject({ name: 'weights.csv', size: 7 });
  expect(String(await file.read(5, 10))).toBe('kg');
  expect(mockClose).toHaveBeenCalledTimes(1);
  file.release();
  expect(mockDisk.has('file:///cache/1.csv')).toBe(false);
});

test('Expo Go on Android reads the original, and leaves it there', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  mockDisk.set('content://1', 'Date,kg');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://1' }] });
  (await deviceFiles.pick()).release();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
  expect(mockDisk.has('content://1')).toBe(true);
});

test('a second export of the same name shares the newer text', async () => {
  shareAsync.mockImplementation(uri => mockDisk.get(uri));
  await deviceFiles.share({ name: 'a.csv', type: 'text/csv', text: 'older' });
  await deviceFiles.share({ name: 'a.csv', type: 'text/csv', text: 'new' });
  expect(shareAsync).toHaveLastReturnedWith('new');
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/a.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
