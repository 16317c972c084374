import { DAY_MS } from '../../core/data/time/calendar';
import { ENDED_TOKENS_PER_ACCOUNT } from '../../server/accounts/endedTokens';
import { dropExpired } from '../../server/db/upkeep';
import { SERVER_LIMITS } from '../../server/limits';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, mailbox, serve } from './harness';

const email = 'ann@example.com';

const signOut = (server, token) =>
  server.call('POST', '/auth/logout', { token });

/** What a signed-out device hears when it asks. */
async function heardBy(server, token) {
  const { status, body } = await signOut(server, token);
  return [status, body.error.code];
}

async function deleteAnn(server, password = PASSWORD) {
  const { token } = (await server.signIn(email, password)).body;
  const reply = await server.call('DELETE', '/account', {
    token,
    body: { password },
  });
  expect(reply.status).toBe(204);
}

/** Each ends the first of Ann's tokens, and gives her password if it changed that. */
const ENDINGS = {
  'a new password': async ({ server, ann }) => {
    await server.call('POST', '/account/password', {
      token: await server.addToken(ann.id),
      body: { password: PASSWORD, newPassword: NEW_PASSWORD },
    });
    return NEW_PASSWORD;
  },
  'a reset': async ({ server, mail }) => {
    await server.call('POST', '/auth/reset', { body: { email } });
    const { code } = await mail.next();
    await server.call('POST', '/auth/reset/confirm', {
      body: { email, code, password: NEW_PASSWORD },
    });
    return NEW_PASSWORD;
  },
  'the device list': async ({ server, ann }) => {
    const [{ id }] = (await server.call('GET', '/account/devices', ann)).body
      .devices;
    await server.call('DELETE', `/account/devices/${id}`, {
      token: await server.addToken(ann.id),
    });
  },
  'signing out': async ({ server, ann }) => {
    await signOut(server, ann.token);
  },
  async expiry({ server: { clock, db } }) {
    Object.assign(clock, { ms: clock.ms + 90 * DAY_MS });
    await dropExpired(db, clock.ms);
  },
  'the limit on devices': async ({ server: { clock, addToken }, ann }) => {
    Object.assign(clock, { ms: clock.ms + 1 });
    for (let count = 0; count < SERVER_LIMITS.devicesPerAccount; count += 1)
      await addToken(ann.id);
  },
};

test.each(Object.keys(ENDINGS))(
  'a token ended by %s hears of a later deletion, and of none before it',
  async ending => {
    const mail = await mailbox();
    const server = await serve(mail.env);
    const ann = await server.addAccount(email);
    const ben = await server.addAccount();
    await signOut(server, ben.token);
    const password = await ENDINGS[ending]({ server, ann, mail });
    expect(await heardBy(server, ann.token)).toEqual([401, 'unauthorized']);

    await deleteAnn(server, password);
    expect(await heardBy(server, ann.token)).toEqual([401, 'account_deleted']);
    for (const token of [ben.token, 'x'.repeat(43)])
      expect(await heardBy(server, token)).toEqual([401, 'unauthorized']);
    const { endedTokens, ...rest } = await server.dump();
    expect(endedTokens).toEqual([expect.stringContaining(ben.id)]);
    expect(JSON.stringify(rest)).not.toContain(ann.token);
  },
);

test('an account keeps only its latest ended tokens', async () => {
  const server = await serve();
  const ann = await server.addAccount(email);
  const tokens = [];
  for (let count = 0; count <= ENDED_TOKENS_PER_ACCOUNT; count += 1) {
    server.clock.ms += 1;
    tokens.push(await server.addToken(ann.id));
    await signOut(server, tokens.at(-1));
  }
  expect((await server.dump()).endedTokens).toHaveLength(
    ENDED_TOKENS_PER_ACCOUNT,
  );
  await deleteAnn(server);
  expect(await heardBy(server, tokens[0])).toEqual([401, 'unauthorized']);
  expect(await heardBy(server, tokens[1])).toEqual([401, 'account_deleted']);
}, 60_000);
