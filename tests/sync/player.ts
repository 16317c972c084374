import assert from 'node:assert/strict';
import { syncRequested } from '../../store/events';
import { selectPhase, selectUser } from '../../store/account/selectors';
import { signOut } from '../../store/account/commands';
import { enterAccount } from '../../store/account/session';
import { settle } from '../support/localDevice';
import { ACCOUNTS } from './history';
import createJournal from './journal';
import createNetwork from './network';
import createOldClient from './oldClient';
import createPerson from './person';
import createPhone from './phone';
import { SEEDS } from './seeds';

const MINUTE = 60_000;
const ignore = () => undefined;

/** Plays one history against the real server, heals every fault, and hands each account to `judge`. Returns the edits. */
export default async function play(server, time, { minutesOff, steps }, judge) {
  const accounts = await Promise.all(
    Array.from({ length: ACCOUNTS }, async () => {
      const { token } = await server.addAccount();
      await server.call('POST', '/records', {
        token,
        body: { records: SEEDS },
      });
      return {
        token,
        user: (await server.call('GET', '/account', { token })).body.user,
      };
    }),
  );
  const phones = minutesOff.map(minutes =>
    createPhone(time.now + minutes * MINUTE),
  );
  const network = createNetwork(server);
  const journal = createJournal(time);
  const oldClient = createOldClient(server, accounts[0], time, journal);
  const tokens = [];
  const entered = new Set();
  /** For each phone, the accounts whose edits rest on a clock that has changed since it was measured. */
  const misled = phones.map(() => new Set());

  const accountOn = device =>
    accounts.findIndex(
      ({ user }) => user.id === phones[device].app.select(selectUser)?.id,
    );
  const dispatch = (device, command) =>
    phones[device].app.store.dispatch(command);

  async function rest() {
    await settle(1);
    const dead = phones.filter(phone => phone.dead);
    dead.forEach(phone => phone.launch());
    if (dead.length > 0) await rest();
  }

  async function pass(ms) {
    time.advance(ms);
    for (const phone of phones) await phone.clock.advance(ms, rest);
  }

  async function drain(device) {
    await rest();
    for (let trips = 0; phones[device].inTransit.length > 0; trips += 1) {
      assert.ok(trips < 500, `Runaway: phone ${device} never stops calling`);
      await network.route(phones[device], 'answered');
      await rest();
    }
  }

  async function signIn({ device, account }) {
    const { user } = accounts[account];
    entered.add(account);
    phones[device].screen = {};
    tokens[device] = await server.addToken(user.id);
    dispatch(device, enterAccount({ token: tokens[device], user })).catch(
      ignore,
    );
  }

  /** The person who holds a phone, signed in first if need be. Undefined while the app is not ready. */
  async function personAt(device) {
    const phone = phones[device];
    await rest();
    if (phone.app.select(selectPhase) === 'signedOut') {
      await signIn({ device, account: 0 });
      await rest();
    }
    if (phone.app.select(selectPhase) === 'firstSync') await drain(device);
    if (phone.app.select(selectPhase) !== 'ready') return undefined;
    const account = accountOn(device);
    const note = fields =>
      journal.note({
        account,
        device,
        clockKnown: !misled[device].has(account),
        ...fields,
      });
    return createPerson(phone, { journal, note, rest });
  }

  const ACTIONS = {
    async edit(step) {
      const person = await personAt(step.device);
      await person?.edit(step);
      if (step.undoneAtOnce) await ACTIONS.undo(step);
    },
    undo: async ({ device }) => (await personAt(device))?.undo(),
    openForm: async step => (await personAt(step.device))?.openForm(step),
    saveForm: async step => (await personAt(step.device))?.saveForm(step),
    oldClientPulls: () => oldClient.pull(),
    oldClientEdits: step => oldClient.edit(step),
    route: ({ device, fate }) => network.route(phones[device], fate),
    replay: ({ which }) => network.replay(which),
    wait: ({ seconds }) => pass(seconds * 1000),
    async sync({ device }) {
      await drain(device);
      const before = phones[device].app.select(({ sync }) => sync);
      dispatch(device, syncRequested());
      await drain(device);
      const after = phones[device].app.select(({ sync }) => sync);
      if (after.rounds > before.rounds && !after.trouble)
        misled[device].delete(accountOn(device));
    },
    setClock({ device, minutesOff: minutes }) {
      phones[device].clock.set(time.now + minutes * MINUTE);
      accounts.forEach((_, account) => misled[device].add(account));
    },
    endToken: ({ device }) =>
      server.call('POST', '/auth/logout', { token: tokens[device] }),
    signOut({ device }) {
      phones[device].screen = {};
      const user = phones[device].app.select(selectUser);
      const held = user ? phones[device].entriesOf(user) : [];
      const offers = held.flatMap(({ lost }) => lost ?? []);
      journal.signedOut(device, accountOn(device), offers);
      dispatch(device, signOut()).catch(ignore);
    },
    signIn,
    fillStorage({ device, after, writes }) {
      phones[device].comingWrites = [
        ...Array(after).fill('ok'),
        ...Array(writes).fill('full'),
      ];
    },
    kill({ device, after }) {
      phones[device].comingWrites = [...Array(after).fill('ok'), 'kill'];
    },
  };

  async function syncAs(device, account) {
    await signIn({ device, account });
    await drain(device);
  }

  try {
    await rest();
    for (const device of phones.keys()) await syncAs(device, 0);
    await oldClient.pull();
    for (const step of steps) {
      await ACTIONS[step.does](step);
      await rest();
      await pass(1000);
    }

    phones.forEach(phone => phone.comingWrites.splice(0));
    for (const account of entered) {
      for (const device of phones.keys()) await syncAs(device, account);
      await network.replayAll();
      // Long enough for any Retry-After, and for every phone to poll after the last one has sent.
      for (let turn = 0; turn < 9; turn += 1) {
        await pass(10_000);
        for (const device of phones.keys()) await drain(device);
      }
      await judge(
        server,
        accounts[account],
        phones,
        journal.edits.filter(edit => edit.account === account),
      );
    }
    return journal.edits;
  } finally {
    phones.forEach(phone => phone.app.close());
  }
}
