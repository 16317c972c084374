import clearFileCopies from './deviceCache';

const mockCache = new Set([
  'meal-reminder-2026-03-02.json',
  'weigh-ins-2026-03-02.csv',
  'report-2026-03-02-2026-03-08.pdf',
  'Print',
  'DocumentPicker',
  'ExponentAsset-1f3a.ttf',
]);

jest.mock('expo-file-system', () => ({
  Paths: {
    cache: {
      list: () =>
        [...mockCache].map(name => ({
          name,
          delete: () => mockCache.delete(name),
        })),
    },
  },
}));

test("exports and picked files go, and the app's own files stay", async () => {
  await clearFileCopies();
  expect([...mockCache]).toEqual(['ExponentAsset-1f3a.ttf']);
});
