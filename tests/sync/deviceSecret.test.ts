import { deviceSecretKey } from '../../storage/keys';
import { signOut } from '../../store/account/commands';
import { callServer } from '../../store/account/connection';
import { chooseServer } from '../../store/account/session';
import { syncRequested } from '../../store/events';
import { createDevice, createWorld, SERVER } from '../support/localDevice';

const OTHER_SERVER = 'https://other.example.com';

function watchedPhone(world = createWorld()) {
  const sent = [];
  const phone = createDevice(world, {
    fetch(url, init) {
      if (!url.endsWith('/auth/logout'))
        sent.push([new URL(url).origin, init.headers['device-secret']]);
      return world.server.fetch(url, init);
    },
  });
  const secretsFor = server => [
    ...new Set(
      sent.filter(([origin]) => origin === server).map(([, secret]) => secret),
    ),
  ];
  return { phone, sent, secretsFor };
}

test('a device shows each server one secret of its own, through sign-outs and launches', async () => {
  const { phone, secretsFor } = watchedPhone();
  await phone.signIn();
  await phone.run(signOut());
  await phone.relaunch();
  await phone.signIn();
  await phone.run(signOut());
  await phone.run(chooseServer(OTHER_SERVER));
  await phone.signIn();
  expect(secretsFor(SERVER)).toEqual([expect.any(String)]);
  expect(secretsFor(OTHER_SERVER)).toEqual([expect.any(String)]);
  expect(secretsFor(SERVER)).not.toEqual(secretsFor(OTHER_SERVER));
});

test('a device that is signed in without a secret makes one, even for calls made at once', async () => {
  const { phone, sent, secretsFor } = watchedPhone();
  await phone.signIn();
  phone.values.delete(deviceSecretKey(SERVER));
  sent.length = 0;
  await Promise.all([1, 2].map(() => phone.run(callServer('account'))));
  await phone.run(syncRequested());
  expect(secretsFor(SERVER)).toEqual([
    phone.values.get(deviceSecretKey(SERVER)),
  ]);
});
