import { readDeviceName, writeDeviceName } from './deviceName';

test.each([
  ['Browser on Windows', { kind: 'browser', system: 'Windows' }],
  ['Browser on a computer', { kind: 'browser', system: null }],
  ['Pixel 8', { kind: 'phone', model: 'Pixel 8' }],
  ['Phone', { kind: 'phone', model: null }],
])('%s is read as it was written', (name, device) => {
  expect(writeDeviceName(device)).toBe(name);
  expect(readDeviceName(name)).toEqual(device);
});
