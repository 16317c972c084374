import { screen } from '@testing-library/react-native';
import { alerts } from '../support/accountSteps';
import { EMAIL } from '../support/localDevice';
import {
  lastQuestion,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../support/openApp';

async function openFeedback() {
  const app = await openApp();
  await tap('Settings');
  await tap('Send feedback');
  return app;
}

async function send(message) {
  await typeInto('Message', message);
  await tap('Send');
}

test('check 12: feedback goes through', async () => {
  const { server } = await openFeedback();
  await tap('Bug', 'radio');
  await send('The chime is too quiet.');
  expect(alerts()).toEqual(['Thank you. Your feedback was sent.']);
  expect(screen.getByRole('button', { name: 'Send feedback' })).toBeVisible();
  expect(lastQuestion().count).toBe(0);
  expect(server.feedback(EMAIL)).toMatchObject([
    {
      category: 'bug',
      message: 'The chime is too quiet.',
      appVersion: '1.0.0',
    },
  ]);
});

test('feedback written offline waits, and is sent once', async () => {
  const { server, device } = await openFeedback();
  device.goOffline();
  await send('A widget, please.');
  expect(alerts()).toEqual([
    expect.stringMatching(/is waiting on this device/),
  ]);
  expect(server.feedback(EMAIL)).toEqual([]);
  await meanwhile(device.goOnline);
  await meanwhile(device.foreground);
  expect(server.feedback(EMAIL)).toMatchObject([
    { message: 'A widget, please.' },
  ]);
});

test('a message has 1 to 1,000 characters, and a refused one stays in the field', async () => {
  const { server, device } = await openFeedback();
  await send('  ');
  expect(alerts()).toEqual(['Write a message.']);
  await send('x'.repeat(1001));
  expect(alerts()).toEqual(['Use at most 1000 characters.']);
  device.switches.storageFull = true;
  await send('x'.repeat(1000));
  expect(alerts()).toEqual([expect.stringMatching(/nothing was saved/)]);
  device.switches.storageFull = false;
  await tap('Send');
  expect(server.feedback(EMAIL)).toMatchObject([{ message: 'x'.repeat(1000) }]);
});
