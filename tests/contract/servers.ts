import { CALLS, type CallName } from '../../core/models/calls';
import { createApiDriver, type ApiDriver } from '../support/apiDriver';
import { createFakeServer } from '../support/fakeServer';
import { createServerProcess } from '../support/serverProcess';
import { makeTestDatabase } from '../support/testDatabase';

export type Subject = {
  api: ApiDriver;
  /** A request that the driver cannot make. */
  raw: (path: string, init?: RequestInit) => Promise<Response>;
  /** A valid reset code, by mail or from the operator. */
  resetCode: (email: string) => Promise<string>;
  close: () => Promise<void>;
};

type Offer = { testPurchases: boolean };

async function fake(offer: Offer): Promise<Subject> {
  const origin = 'http://localhost';
  const server = createFakeServer();
  Object.assign(server.switches, offer);
  const api = createApiDriver(origin, server.fetch);
  return {
    api,
    raw: (path, init) => server.fetch(origin + path, init),
    async resetCode(email) {
      await api.ok('requestReset', { body: { email } });
      return server.resetCode(email);
    },
    close: async () => {},
  };
}

async function real({ testPurchases }: Offer): Promise<Subject> {
  const database = await makeTestDatabase();
  const server = createServerProcess({
    ...database.env,
    RATE_LIMITS: 'off',
    TEST_PURCHASES: testPurchases ? 'on' : 'off',
  });
  await server.start();
  return {
    api: createApiDriver(server.url),
    raw: (path, init) => fetch(server.url + path, init),
    async resetCode(email) {
      const { stdout } = await server.command('reset-code', email);
      return stdout.trim();
    },
    close: () => server.dispose().then(database.remove),
  };
}

/** Runs the same tests against the fake and the real server. `subject` is filled before they run. */
export function onBothServers(
  tests: (subject: Subject) => void,
  offer: Offer = { testPurchases: true },
) {
  describe.each(Object.entries({ fake, real }))('%s server', (_, open) => {
    const subject = {} as Subject;
    beforeAll(async () => Object.assign(subject, await open(offer)), 120_000);
    afterAll(() => subject.close());
    tests(subject);
  });
}

/** An error answer. With `field`, its message starts with that field's name. */
export function refusal(status: number, code: string, field?: string) {
  const message = expect.stringMatching(field ? `^${field}: .` : '.');
  return {
    status,
    body: {
      error: expect.objectContaining({
        code,
        message,
        key: expect.any(String),
        ...(field && { field: expect.stringMatching(`^${field}$`) }),
      }),
    },
  };
}

export const CALLS_WITH_TOKEN = (Object.keys(CALLS) as CallName[]).filter(
  name => !('open' in CALLS[name]),
);
