import fc from 'fast-check';
import { startTestServer } from '../support/testServer';
import { histories } from './history';
import judge from './judge';
import play from './player';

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
      fc.asyncProperty(histories, async history => {
        const edits = await play(server, time, history, judge);
        counts.histories += 1;
        counts.confirmedEdits += edits.filter(
          edit => edit.confirmed && (edit.target || edit.feedback),
        ).length;
      }),
      // Shrinking a history of 150 steps takes many minutes. The seed replays it.
      { numRuns: runs, seed, endOnFailure: true, includeErrorInReport: true },
    );
  } finally {
    await server.close();
  }
  return counts;
}
