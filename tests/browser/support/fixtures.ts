import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PROGRAM } from '../../../scripts/build/server';
import { createApiDriver, type ApiDriver } from '../../support/apiDriver';
import {
  createServerProcess,
  type ServerProcess,
} from '../../support/serverProcess';

export const WEB_DIR = join(__dirname, '../../../dist/web');

type Fixtures = {
  /** More server settings: `test.use({ serverEnv: { TEST_PURCHASES: 'off' } })`. */
  serverEnv: Record<string, string>;
  /** This test's own server. */
  server: ServerProcess;
  api: ApiDriver;
  /** A blank page in another browser context, which shares no storage with `page`. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** What any page threw. The test fails unless it ends empty. */
  pageErrors: string[];
};

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown => {
    errors.push(thrown.error().stack || thrown.error().message);
  });
  context.on('console', message => {
    if (/Content Security Policy/.test(message.text()))
      errors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, provide, testInfo) {
    const server = createServerProcess(
      {
        TEST_PURCHASES: 'on',
        WEB_DIR,
        ...serverEnv,
      },
      { cwd: join(__dirname, '../../..'), program: [PROGRAM] },
    );
    await provide(await server.start());
    await server.dispose();
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server output', { body: server.output });
  },

  baseURL: ({ server }, provide) => provide(server.url),

  api: ({ server }, provide) => provide(createApiDriver(server.url)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'errors thrown in a page').toEqual([]);
    },
    { auto: true },
  ],

  async newDevice({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      // Whatever `options` leaves out comes from the test's own settings.
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
