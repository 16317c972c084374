import { randomUUID } from 'node:crypto';
import createLocalClock from '../../clients/clock/localClock';
import { withPlainFailures } from '../../storage/keyValue';
import createLocalKeyValue from '../../storage/localKeyValue';
import { vaultIn } from '../../storage/token';
import { createDevice } from '../support/localDevice';

const NEVER_ENDS = new Promise(() => {
  // The app was killed while it waited.
});

/** The real store, sagas and storage on a disk that fills up and in a process that gets killed. */
export default function createPhone(startMs) {
  const disk = new Map();
  const phone = {
    disk,
    clock: createLocalClock(startMs),
    /** Requests that have left, and replies that have not arrived, oldest first. */
    inTransit: [],
    /** What happens at each of the next writes: 'ok', 'full' or 'kill'. */
    comingWrites: [],
    /** Counts its uploads and the replies that let it upload. */
    contacts: 0,
    /** Ids for the next records, so that phones can make the same one. */
    comingIds: [],
    /** The form that is open, and the edit that can be undone. */
    screen: {},
    dead: false,
    app: undefined,

    /** What it has stored of an account. */
    entriesOf: user =>
      [...disk]
        .filter(([key]) => key.includes(`${user.id}/shard/`))
        .flatMap(([, text]) => JSON.parse(text)),

    launch() {
      phone.app?.close();
      phone.dead = false;
      phone.screen = {};
      let alive = true;
      const keyValue = createLocalKeyValue(disk, async (_, value) => {
        const luck = alive ? phone.comingWrites.shift() : 'kill';
        if (luck === 'full' && value !== undefined)
          throw new Error('disk full');
        if (luck !== 'kill') return;
        phone.dead ||= alive;
        alive = false;
        await NEVER_ENDS;
      });
      const fetch = (url, init) =>
        new Promise((resolve, reject) => {
          if (!alive) return;
          init.signal.addEventListener('abort', reject);
          if (init.body) phone.contacts += 1;
          const answer = reply => {
            if (reply.status === 200) phone.contacts += 1;
            resolve(reply);
          };
          phone.inTransit.push({ url, init, resolve: answer, reject });
        });
      phone.app = createDevice(
        { clock: phone.clock },
        {
          fetch,
          newId: () => phone.comingIds.shift() ?? randomUUID(),
          keyValue: withPlainFailures(keyValue),
          vault: vaultIn(keyValue),
        },
      );
    },
  };
  phone.launch();
  return phone;
}
