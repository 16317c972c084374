import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { deleteAccount } from '../../store/account/commands';
import { listKeptAccounts } from '../../store/account/keptAccounts';
import {
  alerts,
  enter,
  signOut,
  signUpAs,
  storedOn,
} from '../../tests/support/accountSteps';
import { createWorld, EMAIL, PASSWORD } from '../../tests/support/localDevice';
import {
  goBack,
  lastQuestion,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import { PATIENCE_MS } from './useFeedbackOutcome';

const DRAFT = 'Half a thought';
const WAITING = [expect.stringMatching(/is waiting on this device/)];

async function openFeedback() {
  await tap('Settings');
  await tap('Send feedback');
}

async function openAndType(options = {}, message = DRAFT) {
  const app = await openApp(options);
  await openFeedback();
  await typeInto('Message', message);
  return app;
}

const expectMessage = message =>
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(message);

test.each([
  [429, WAITING],
  [503, WAITING],
  [400, [expect.stringMatching(/refused your feedback/)]],
])('feedback that meets a %d is not called sent', async (status, said) => {
  const world = createWorld();
  const fetch = async (url, init) =>
    url.endsWith('/feedback')
      ? new Response('{"error":{"code":"no","message":"No."}}', {
          status,
          headers: { 'retry-after': '3600' },
        })
      : world.server.fetch(url, init);
  await openAndType({ world, fetch });
  await tap('Send');
  expect(alerts()).toEqual(said);
});

test('feedback to a slow server is said to wait', async () => {
  const { server } = await openAndType();
  server.switches.slowMs = 10_000;
  await tap('Send');
  expect(alerts()).toEqual([]);
  await meanwhile(() => jest.advanceTimersByTime(PATIENCE_MS));
  expect(alerts()).toEqual(WAITING);
});

test('the counter stays beside the error, past the limit', async () => {
  await openAndType({}, 'x'.repeat(1001));
  await tap('Send');
  expect(alerts()).toEqual(['Use at most 1000 characters.']);
  expect(screen.getByText('1001 of 1000 characters')).toBeVisible();
});

test('a draft outlasts the end of a session, until it is sent', async () => {
  const { server, device } = await openAndType();
  await tap('Bug', 'radio');
  server.expireTokens(EMAIL);
  await meanwhile(device.foreground);
  await enter();
  await openFeedback();
  await tap('Send');
  expect(server.feedback(EMAIL)).toMatchObject([
    { category: 'bug', message: DRAFT },
  ]);
  await tap('Send feedback');
  expectMessage('');
});

test('a draft belongs to its account, and goes when that is deleted', async () => {
  const { device, server } = await openAndType();
  await goBack();
  await signOut();
  expect(await device.run(listKeptAccounts())).toMatchObject([{ unsent: 1 }]);
  await signUpAs('sam@example.com');
  await openFeedback();
  expectMessage('');
  await goBack();
  await signOut();
  await enter();
  await openFeedback();
  expectMessage(DRAFT);
  await meanwhile(() =>
    device.run(deleteAccount(server.user(EMAIL).id, PASSWORD)),
  );
  expect(storedOn(device)).not.toContain(DRAFT);
});

test('leaving asks first where the device could not keep the draft', async () => {
  const { device } = await openAndType();
  device.switches.storageFull = true;
  await typeInto('Message', 'More than was kept');
  // The system reports a guarded screen's Back as cancelled.
  const top = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  await meanwhile(() =>
    top.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
  expect(lastQuestion().title).toBe('Discard your changes?');
});
