import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createLocalFiles } from '../../clients/files/localFiles';
import createLocalPrinter from '../../clients/printer/localPrinter';
import createLocalBilling from '../../clients/billing/localBilling';
import createLocalClock from '../../clients/clock/localClock';
import createLocalReminders from '../../clients/reminders/localReminders';
import { createSignal } from '../../clients/signals/signal';
import { withPlainFailures } from '../../storage/keyValue';
import createLocalKeyValue from '../../storage/localKeyValue';
import { vaultIn } from '../../storage/token';
import createStore from '../../store/createStore';
import { callServer } from '../../store/account/connection';
import { enterAccount } from '../../store/account/session';
import CATALOGUES from './catalogues';
import { createFakeServer } from './fakeServer';

export const EMAIL = 'name@example.com';
export const PASSWORD = 'plum kettle harbour';
export const SERVER = 'https://server.test';

export const LOCALE = {
  language: 'en',
  region: 'GB',
  separators: { decimal: '.', group: ',' },
  uses24Hours: true,
  firstWeekday: 1,
  weightUnit: 'kg',
  volumeUnit: 'ml',
};

/** Lets pending work on the local services run out. None of it waits for real time. */
export async function settle(turns = 6) {
  for (let turn = 0; turn < turns; turn += 1) {
    await setImmediate();
  }
}

/** A clock at Monday 2 March 2026, 07:00 UTC, and a fake server that has one account. */
export function createWorld({
  at = '2026-03-02T07:00:00Z',
  zone = 'UTC',
} = {}) {
  const clock = createLocalClock(Date.parse(at), zone);
  const server = createFakeServer({ now: clock.now, after: clock.after });
  server.addUser(EMAIL, PASSWORD);
  return { clock, server };
}

/** A phone made of the local version of every service, running the real store and sagas. */
export function createDevice(
  world,
  { locale = {}, values = new Map(), ...overrides } = {},
) {
  const [foreground, reconnect] = [createSignal(), createSignal()];
  const switches = { offline: false, storageFull: false };
  const keyValue = createLocalKeyValue(values, (key, value) => {
    if (switches.storageFull && value !== undefined)
      throw new Error('disk full');
  });
  const services = {
    clock: world.clock,
    fetch: (url, init) =>
      switches.offline
        ? Promise.reject(new TypeError('offline'))
        : world.server.fetch(url, init),
    keyValue: withPlainFailures(keyValue),
    vault: vaultIn(createLocalKeyValue()),
    billing: createLocalBilling(world.clock),
    onForeground: foreground.subscribe,
    onReconnect: reconnect.subscribe,
    newId: randomUUID,
    readLocale: () => ({ ...LOCALE, ...locale }),
    loadCatalogue: async language => CATALOGUES[language],
    defaultServer: SERVER,
    readDeviceName: () => 'Test phone',
    appVersion: '1.0.0',
    files: createLocalFiles(),
    printer: createLocalPrinter(),
    clearFileCopies: async () => {
      services.files.shared.length = 0;
    },
    reminders: createLocalReminders(overrides.clock ?? world.clock),
    ...overrides,
  };

  const device = {
    services,
    switches,
    /** What is stored, by key. */
    values,
    ...createStore(services),
    select: selector => selector(device.store.getState()),
    /** Dispatches a command, and lets what follows from it finish. */
    async run(command) {
      const result = await device.store.dispatch(command);
      await settle();
      return result;
    },
    async signIn(email = EMAIL, password = PASSWORD) {
      await settle();
      await device.run(
        enterAccount(
          await device.run(callServer('signIn', { body: { email, password } })),
        ),
      );
      return device;
    },
    async foreground() {
      foreground.emit();
      await settle();
    },
    goOffline() {
      switches.offline = true;
    },
    async goOnline() {
      switches.offline = false;
      reconnect.emit();
      await settle();
    },
    advance: ms =>
      services.clock.advance(ms, () => settle(2)).then(() => settle()),
    close: () => device.sagas.cancel(),
    /** Closes the app and opens it again on the same storage. */
    async relaunch() {
      device.close();
      Object.assign(device, createStore(services));
      await settle();
    },
  };
  return device;
}
