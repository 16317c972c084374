import { shareAsync } from 'expo-sharing';
import devicePrinter from './devicePrinter';

const mockDisk = new Map();

// The library's own JavaScript runs. Its native half writes under a random name, as on both systems.
jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: {
    async printToFileAsync(options) {
      const uri = `file:///cache/Print/${mockDisk.size}.pdf`;
      mockDisk.set(uri, options);
      return { uri, numberOfPages: 1 };
    },
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(uri => mockDisk.get(uri)),
}));
// Like the library, a move ends later, and refuses a taken name unless told to overwrite it.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      async move(to, { overwrite = false } = {}) {
        await Promise.resolve();
        if (mockDisk.has(to.uri) && !overwrite) throw new Error('It exists');
        mockDisk.set(to.uri, mockDisk.get(uri));
        mockDisk.delete(uri);
      },
    };
  },
}));

test('a second report of the same name shares the newer pages, and leaves one file', async () => {
  await devicePrinter.print({ name: 'a.pdf', html: 'older' });
  await devicePrinter.print({ name: 'a.pdf', html: 'newer' });
  expect(shareAsync).toHaveLastReturnedWith(
    expect.objectContaining({ html: 'newer' }),
  );
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect([...mockDisk.keys()]).toEqual(['file:///cache/a.pdf']);
});

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
])('the paper in %s is %d by %d points', async (region, width, height) => {
  await devicePrinter.print({ name: 'a.pdf', html: 'page', region });
  expect(mockDisk.get('file:///cache/a.pdf')).toMatchObject({ width, height });
});
