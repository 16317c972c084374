import { act, renderHook } from '@testing-library/react-native';
import { usePreloading } from './loading';

const mockEvaluated: PropertyKey[] = [];

jest.mock('./parts', () => {
  const parts = jest.requireActual('./parts');
  return new Proxy(parts, {
    get: (_, name) =>
      Object.keys(parts).includes(String(name))
        ? mockEvaluated.push(name)
        : parts[name],
  });
});

test('every part is preloaded once, and the tabs before the importer and the account', async () => {
  renderHook(usePreloading);
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect([...mockEvaluated].sort()).toEqual(
    Object.keys(jest.requireActual('./parts')).sort(),
  );
  expect(mockEvaluated.slice(0, 6)).toEqual(
    expect.arrayContaining(['Water', 'WeighIns', 'Schedules', 'Settings']),
  );
});
