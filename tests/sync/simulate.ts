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
  const counts = { histories: 0, confirmedEdits: 0 };
  try {
    await fc.assert(
      fc.asyncProperty(from, async history => {
        time.now = START_MS;
        const edits = await play(server, time, history, judge);
        counts.histories += 1;
        counts.confirmedEdits += edits.filter(edit => edit.confirmed).length;
      }),
      // Shrinking a history of 120 steps takes many minutes. The seed replays it.
      { numRuns: runs, seed, endOnFailure: true, includeErrorInReport: true },
    );
  } finally {
    await server.close();
  }
  return counts;
}
