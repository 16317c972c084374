import assert from 'node:assert/strict';
import fc from 'fast-check';
import { editRecords, queueFeedback } from '../../store/records/commands';
import { syncRequested } from '../../store/events';
import { selectPhase, selectUser } from '../../store/account/selectors';
import { signOut } from '../../store/account/connection';
import { enterAccount } from '../../store/account/session';
import { settle } from '../support/localDevice';
import { startTestServer } from '../support/testServer';
import { ACCOUNTS, histories } from './history';
import createNetwork from './network';
import createPhone from './phone';
import { checkFeedback, checkOutcome } from './promise';
import SUBJECTS from './subjects';

const MINUTE = 60_000;
const nameOf = ({ type, record }) => `${type}/${record.id}`;
const sorted = entries =>
  entries.toSorted((a, b) => nameOf(a).localeCompare(nameOf(b)));
const ignore = () => undefined;

/** Plays one history against the real server, heals every fault, and checks the promise. */
async function play(server, time, { minutesOff, steps }, counts) {
  const accounts = await Promise.all(
    Array.from({ length: ACCOUNTS }, async () => {
      const { token } = await server.addAccount();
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
  const edits = [];
  const tokens = [];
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

  const ACTIONS = {
    async edit({ device, subject, slot, deletes }) {
      if (phones[device].app.select(selectPhase) === 'signedOut')
        await ACTIONS.signIn({ device, account: 0 });
      await rest();
      if (phones[device].app.select(selectPhase) === 'firstSync')
        await drain(device);
      if (phones[device].app.select(selectPhase) !== 'ready') return;
      const [serial, account] = [edits.length, accountOn(device)];
      const edit = {
        serial,
        account,
        device,
        at: time.now,
        value: deletes ? null : serial,
        saw: null,
        clockKnown: !misled[device].has(account),
      };
      edits.push(edit);
      const target = SUBJECTS[subject]?.(slot);
      const change = (current, stamp) => {
        Object.assign(edit, { target, saw: target.read(current) });
        // Deleting what is not there is no edit.
        if (deletes && edit.saw === null) edit.target = undefined;
        return edit.target && target.write(current, edit.value, stamp);
      };
      edit.feedback = !target;
      dispatch(
        device,
        target
          ? editRecords([{ ...target, change }])
          : queueFeedback({ category: 'idea', message: String(serial) }),
      ).then(() => Object.assign(edit, { confirmed: true }), ignore);
    },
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
      dispatch(device, signOut()).catch(ignore);
    },
    async signIn({ device, account }) {
      const { user } = accounts[account];
      tokens[device] = await server.addToken(user.id);
      dispatch(device, enterAccount({ token: tokens[device], user })).catch(
        ignore,
      );
    },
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
    await ACTIONS.signIn({ device, account });
    await drain(device);
  }

  try {
    await rest();
    for (const device of phones.keys()) await syncAs(device, 0);
    for (const step of steps) {
      await ACTIONS[step.does](step);
      await rest();
      await pass(1000);
    }

    phones.forEach(phone => phone.comingWrites.splice(0));
    for (const [account, { token, user }] of accounts.entries()) {
      for (const device of phones.keys()) await syncAs(device, account);
      await network.replayAll();
      // Long enough for any Retry-After, and for every phone to poll after the last one has sent.
      for (let turn = 0; turn < 9; turn += 1) {
        await pass(10_000);
        for (const device of phones.keys()) await drain(device);
      }

      const { records } = (await server.call('GET', '/sync', { token })).body;
      phones.forEach(({ disk }, device) => {
        const entries = [...disk]
          .filter(([key]) => key.includes(`${user.id}/shard/`))
          .flatMap(([, text]) => JSON.parse(text));
        assert.deepEqual(
          entries.filter(({ unsent }) => unsent),
          [],
          `Stuck: phone ${device} has unsent changes`,
        );
        assert.deepEqual(
          sorted(entries).map(({ type, record }) => ({ type, record })),
          sorted(records),
          `Disagreement: phone ${device} and the server`,
        );
      });

      const made = edits.filter(
        edit => edit.account === account && edit.target,
      );
      records.forEach(stored =>
        assert.ok(
          made.some(
            ({ target }) => nameOf(stored) === `${target.type}/${target.id}`,
          ),
          `Leaked: ${nameOf(stored)}`,
        ),
      );
      for (const target of new Map(
        made.map(edit => [
          `${edit.target.type}/${edit.target.id}/${edit.target.partId}`,
          edit.target,
        ]),
      ).values()) {
        const { type, id, partId } = target;
        const ofRecord = made.filter(
          edit => edit.target.type === type && edit.target.id === id,
        );
        checkOutcome(
          `${type}/${id} ${partId ?? ''}`,
          ofRecord.filter(edit => edit.target.partId === partId),
          target.read(
            records.find(stored => nameOf(stored) === `${type}/${id}`)?.record,
          ),
          ofRecord.every(edit => edit.clockKnown),
        );
      }
      const { feedback } = (await server.call('GET', '/feedback', { token }))
        .body;
      checkFeedback(
        edits.filter(edit => edit.account === account && edit.feedback),
        feedback.map(({ message }) => Number(message)),
      );
    }
    Object.assign(counts, {
      histories: counts.histories + 1,
      confirmedEdits:
        counts.confirmedEdits +
        edits.filter(edit => edit.confirmed && (edit.target || edit.feedback))
          .length,
    });
  } finally {
    phones.forEach(phone => phone.app.close());
  }
}

/** Runs seeded histories, and throws at the first that breaks the promise. */
export default async function simulate({ runs, seed }) {
  const time = {
    now: Date.parse('2026-03-02T07:00:00Z'),
    advance(ms) {
      time.now += ms;
    },
  };
  const server = await startTestServer({ now: () => time.now, kind: 'sqlite' });
  const counts = { histories: 0, confirmedEdits: 0 };
  try {
    await fc.assert(
      fc.asyncProperty(histories, history =>
        play(server, time, history, counts),
      ),
      // Shrinking a history of 150 steps takes many minutes. The seed replays it.
      { numRuns: runs, seed, endOnFailure: true, includeErrorInReport: true },
    );
  } finally {
    await server.close();
  }
  return counts;
}
