import fc from 'fast-check';
import { sql } from 'kysely';
import { startTestServer } from '../support/testServer';
import { histories } from './history';
import judge from './judge';
import play from './player';
import { START_MS } from './seeds';

/** Runs seeded histories, and throws at the first that breaks the promise. */
export default async function simulate({ runs, seed, from = histories }) {
  const time = {
    now: START_MS,
    advance(ms) {
      time.now += ms;
    },
  };
  const server = await startTestServer({ now: () => time.now, kind: 'sqlite' });
  // The server is never killed here, so it need not wait for the disk.
  await sql`pragma synchronous = off`.execute(server.db);
  const counts = { histories: 0, confirmedEdits: 0, undos: 0 };
  /** The fields that a phone was seen to save alone, so that a command that always fails shows. */
  const savedAlone = new Set();
  try {
    await fc.assert(
      fc.asyncProperty(from, async history => {
        time.now = START_MS;
        const edits = await play(server, time, history, judge);
        counts.histories += 1;
        const confirmed = edits.filter(edit => edit.confirmed && !edit.perhaps);
        counts.confirmedEdits += confirmed.length;
        counts.undos += confirmed.filter(({ undo }) => undo?.done).length;
        confirmed
          .filter(({ device }) => Number.isInteger(device))
          .forEach(({ thing, sets }) => {
            const [field, ...others] = Object.keys(sets ?? {});
            // A schedule's type is saved with its days.
            if (field && (others.length === 0 || field === 'type'))
              savedAlone.add(`${thing.type}.${field}`);
          });
      }),
      // Shrinking a history of 120 steps takes many minutes. The seed replays it.
      { numRuns: runs, seed, endOnFailure: true, includeErrorInReport: true },
    );
  } finally {
    await server.close();
  }
  return { ...counts, savedAlone: [...savedAlone] };
}
