import { screen } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from '../support/localDevice';
import { meanwhile, openApp, tap, typeInto } from '../support/openApp';
import { addWeighIn, inCloud, openLog, rows } from '../support/weighInSteps';

test('check 8: a weigh-in syncs across devices', async () => {
  const { world } = await openLog();
  await addWeighIn('82.4');
  screen.unmount();

  await openApp({ world, signedIn: false });
  await typeInto('Email', EMAIL);
  await typeInto('Password', PASSWORD);
  await tap('Sign in');
  await tap('Weigh-ins');
  expect(rows()).toEqual(['2 Mar, 82.4 kg, First entry']);
});

test('check 11: an offline weigh-in is saved at once and syncs later', async () => {
  const { device, server } = await openLog();
  device.goOffline();
  await addWeighIn('82.4');
  expect(rows()).toEqual(['2 Mar, 82.4 kg, First entry, Waiting to sync']);
  expect([...device.values.values()].join()).toContain('"weightKg":82.4');
  expect(inCloud(server)).toEqual({});

  await meanwhile(device.goOnline);
  expect(inCloud(server)).toEqual({ '2026-03-02': 82.4 });
  expect(rows()).toEqual(['2 Mar, 82.4 kg, First entry']);
});
