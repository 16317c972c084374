import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../tests/support/localDevice';
import { answer, meanwhile, openApp, tap } from '../../tests/support/openApp';
import { weigh } from '../../tests/sync/phones';

const NEWCOMER = 'new@example.com';

async function signUpAgainAfterRestore() {
  const { device, server } = await openApp({ signedIn: false });
  const restore = server.backup();
  await meanwhile(async () => {
    server.addUser(NEWCOMER, PASSWORD);
    await device.signIn(NEWCOMER);
    await device.run(weigh(82.4));
    restore();
    await device.foreground();
    server.addUser(NEWCOMER, PASSWORD);
    await device.signIn(NEWCOMER);
  });
  return { device, server };
}

test('the earlier entries can be uploaded', async () => {
  const { server } = await signUpAgainAfterRestore();
  await tap('Upload them to this account');
  expect(server.records(NEWCOMER, 'weighIn')).toMatchObject([
    { weightKg: 82.4 },
  ]);
  expect(screen.queryByText('Earlier entries found')).toBeNull();
});

test('the earlier entries can be deleted', async () => {
  const { device } = await signUpAgainAfterRestore();
  await tap('Delete them');
  await answer('Delete');
  expect([...device.values.values()].join()).not.toContain('weightKg');
});
