import { screen } from '@testing-library/react-native';
import { callServer } from '../../store/account/connection';
import {
  alerts,
  isInside,
  openAccount,
  signOut,
} from '../../tests/support/accountSteps';
import { createWorld, EMAIL, PASSWORD } from '../../tests/support/localDevice';
import {
  answer,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';

const NEW_EMAIL = 'sam@example.com';
const NEW_PASSWORD = 'a different long phrase';

/** After `lose(name)` that call's next reply is lost, and with `staysDown` the link goes too. */
async function openOnBadLink() {
  const world = createWorld();
  const { server } = world;
  const { fetch } = server;
  let plan;
  server.fetch = async (url, init) => {
    const pending = fetch(url, init);
    if (!plan || server.calls.at(-1) !== plan.name) return pending;
    server.switches.offline = plan.staysDown;
    plan = undefined;
    throw new TypeError('Network request failed');
  };
  const lose = (name, staysDown) => {
    plan = { name, staysDown };
  };
  return { ...(await openApp({ world })), lose };
}

async function fill(fields) {
  for (const [label, value] of Object.entries<string>(fields))
    await typeInto(label, value);
}

const hasNoForm = () => screen.queryByRole('button', { name: 'Save' }) === null;

const CHANGES = {
  signUp: {
    async prepare() {
      await signOut();
      await tap('Create an account');
      await fill({ Email: NEW_EMAIL, Password: NEW_PASSWORD });
    },
    send: () => tap('Sign up'),
    isDone: isInside,
  },
  confirmReset: {
    async prepare({ server }) {
      await signOut();
      await typeInto('Email', EMAIL);
      await tap('Forgot your password?');
      await tap('Send a code');
      await fill({
        Code: server.resetCode(EMAIL),
        'New password': NEW_PASSWORD,
      });
    },
    send: () => tap('Save and sign in'),
    isDone: isInside,
  },
  changePassword: {
    async prepare() {
      await openAccount();
      await tap(/^Change password/);
      await fill({
        'Current password': PASSWORD,
        'New password': NEW_PASSWORD,
      });
    },
    send: () => tap('Save'),
    isDone: hasNoForm,
    toasts: ['Your password is changed.'],
  },
  changeEmail: {
    async prepare() {
      await openAccount();
      await tap(/^Change email/);
      await fill({ 'New email': NEW_EMAIL, Password: PASSWORD });
    },
    send: () => tap('Save'),
    isDone: hasNoForm,
    toasts: ['Your email is changed.'],
  },
  deleteAccount: {
    async prepare() {
      await tap('Settings');
      await tap('Delete account');
      await typeInto('Password', PASSWORD);
    },
    async send() {
      await tap('Delete my account');
      await answer('Delete');
    },
    isDone: () => screen.queryByText(/The account was deleted/) !== null,
  },
};

describe.each(Object.keys(CHANGES))('when the reply to %s is lost', name => {
  const { prepare, send, isDone, toasts = [] } = CHANGES[name];

  test('the app finds out', async () => {
    const app = await openOnBadLink();
    await prepare(app);
    app.lose(name, false);
    await send();
    expect([isDone(), alerts()]).toEqual([true, toasts]);
  });

  test('with the link, it says that it may have worked, and a second try finds out', async () => {
    const app = await openOnBadLink();
    await prepare(app);
    app.lose(name, true);
    await send();
    expect([isDone(), alerts()]).toEqual([
      false,
      [expect.stringContaining('may have been')],
    ]);
    app.server.switches.offline = false;
    await send();
    expect([isDone(), alerts()]).toEqual([true, toasts]);
  });
});

test('finding out about a new password leaves the device listed once', async () => {
  const app = await openOnBadLink();
  await CHANGES.changePassword.prepare();
  app.lose('changePassword', false);
  await tap('Save');
  let listed;
  await meanwhile(async () => {
    listed = (await app.device.run(callServer('devices'))).devices;
  });
  expect(listed).toMatchObject([{ current: true }]);
});

test('a wrong password is still called wrong after a try that never arrived', async () => {
  const { server } = await openOnBadLink();
  await CHANGES.changePassword.prepare();
  await typeInto('Current password', 'not the password');
  server.switches.offline = true;
  await tap('Save');
  server.switches.offline = false;
  await tap('Save');
  expect(alerts()).toEqual(['That is not your password.']);
});
