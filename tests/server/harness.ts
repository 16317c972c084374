import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { CALLS } from '../../core/models/calls';
import { SERVER_LIMITS } from '../../server/limits';
import * as samples from '../contract/samples';
import { PASSWORD, startTestServer } from '../support/testServer';

export const START = Date.parse('2026-03-10T12:00:00.000Z');
export const NEW_PASSWORD = 'a different long phrase';

const closers = [];

afterEach(async () => {
  for (const close of closers.splice(0).reverse()) await close();
});

export const afterTest = close => closers.push(close);

export async function until(isSo) {
  const deadline = Date.now() + 40_000;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Never so: ${isSo}`);
    await pause(25);
  }
}

/** Holds until the test ends. */
export function replaceLimit(name, value) {
  const replaced = jest.replaceProperty(SERVER_LIMITS, name, value as never);
  afterTest(() => replaced.restore());
}

/** A server that closes with the test, on a clock that the test moves. */
export async function serve(env = {}, options = {}) {
  const clock = { ms: START };
  // Tests read what a call has noted, however slow the disk is.
  replaceLimit('tokenTouchWaitMs', 10_000);
  const server = await startTestServer({
    env,
    now: () => clock.ms,
    ...options,
  });
  afterTest(server.close);
  return {
    ...server,
    clock,
    signIn: (email, password = PASSWORD, from = undefined) =>
      server.call('POST', '/auth/login', { body: { email, password }, from }),
    upload: (token, records) =>
      server.call('POST', '/records', { token, body: { records } }),
    put: (token, { type, record }) =>
      server.call('PUT', `/records/${type}/${record.id}`, {
        token,
        body: record,
      }),

    /** Every row of every table. */
    async dump() {
      const tables = await server.db.introspection.getTables();
      const rows = await Promise.all(
        tables.map(async ({ name }) => [
          name,
          (
            await server.db
              .selectFrom(name as never)
              .selectAll()
              .execute()
          )
            .map(row => JSON.stringify(row))
            .sort(),
        ]),
      );
      return Object.fromEntries(rows);
    },
  };
}

/** A real SMTP server on loopback. `next()` waits for the next mail. */
export async function mailbox() {
  const unread = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then(body => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        unread.push({ to, body, code: /code is (\d+)/.exec(body)?.[1] });
        smtp.emit('letter');
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => once(smtp.server.close(), 'close'));
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'app@example.com',
    },
    unread,
    async next() {
      if (unread.length === 0) await once(smtp, 'letter');
      return unread.shift();
    },
  };
}

const STAMP = '2026-03-02T07:00:00.000Z';

export const weighIn = (fields = {}, date = undefined) => ({
  type: 'weighIn',
  record: samples.weighIn({ date, ...fields }),
});

export const drink = (fields = {}) => ({
  type: 'drinkLog',
  record: samples.drink(fields),
});

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const dayPlan = (date, meals) => ({
  type: 'dayPlan',
  record: {
    id: date,
    date,
    scheduleId: null,
    startedAt: null,
    updatedAt: STAMP,
    meals: times(meals, index => ({
      id: `meal-${index}`,
      label: 'Lunch',
      time: STAMP,
      source: 'extra',
      templateId: null,
      status: 'eaten',
      reminders: ['before', 'after'].flatMap(direction =>
        [5, 10, 15].map(minutes => ({ direction, minutes })),
      ),
      edited: false,
      updatedAt: STAMP,
    })),
  },
});

/** For every call, a request that would succeed for this account. */
export function goodRequests({ email, deviceId = 'some-device' }) {
  const password = PASSWORD;
  const bodies = {
    signUp: { email: 'newcomer@example.com', password },
    signIn: { email, password },
    requestReset: { email },
    confirmReset: { email, password, code: '12345678' },
    changePassword: { password, newPassword: NEW_PASSWORD },
    changeEmail: { password, email: 'moved@example.com' },
    confirmEmail: { code: '12345678' },
    deleteAccount: { password },
    putRecord: weighIn({ weightKg: 99, updatedAt: '2026-03-09T00:00:00.000Z' })
      .record,
    putRecords: { records: [drink()] },
    sendFeedback: {
      id: 'first',
      category: 'idea',
      message: 'More tea',
      appVersion: '1',
    },
  };
  return Object.entries(CALLS).map(([name, call]) => ({
    name,
    open: 'open' in call,
    method: call.method,
    url: call.path
      .replace(':type/:id', 'weighIn/2026-03-02')
      .replace(':id', deviceId),
    body: bodies[name],
  }));
}
