import { addressOf } from './address';

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['192.0.2.1', '192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:DB8:0:ff:1:2:3:4', true],
  ['2001:db8:0:1::1', '2001:db8:0:100::1', false],
])('%s and %s count as one address: %s', (a, b, same) => {
  expect(addressOf({ ip: a } as never) === addressOf({ ip: b } as never)).toBe(
    same,
  );
});
