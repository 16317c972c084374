import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { startPostgresCluster } from '../support/postgresCluster';
import {
  createServerProcess,
  type ServerProcess,
} from '../support/serverProcess';
import { startLoad, type Load } from './load';

type Settings = Record<string, string>;

const WRITES_BETWEEN_FAULTS = 300;

/** Causes a fault again and again under load, and throws unless everything acknowledged stands. */
async function drill(
  settings: Settings,
  rounds: number,
  fault: (server: ServerProcess, round: number) => Promise<void>,
) {
  const server = createServerProcess({ ...settings, RATE_LIMITS: 'off' });
  let load: Load | undefined;
  try {
    await server.start();
    load = await startLoad(server.url);
    for (let round = 0; round < rounds; round += 1) {
      await load.progress(WRITES_BETWEEN_FAULTS);
      // So that faults do not all come just after a reply.
      await pause((round * 7) % 50);
      await fault(server, round);
    }
    await load.progress(WRITES_BETWEEN_FAULTS);
    const { surprises, ...figures } = await load.finish();
    const { lost, doubled, missedByFollowers } = figures;
    assert.deepEqual(
      { lost, doubled, missedByFollowers, surprises },
      { lost: 0, doubled: 0, missedByFollowers: 0, surprises: [] },
    );
    return { rounds, ...figures };
  } finally {
    load?.abandon();
    await server.dispose();
  }
}

export const killDrill = (settings: Settings, rounds: number) =>
  drill(settings, rounds, async server => {
    await server.stop('SIGKILL');
    await server.start();
  });

export const termDrill = (settings: Settings, rounds: number) =>
  drill(settings, rounds, async server => {
    assert.equal(await server.stop('SIGTERM'), 0, server.output);
    await server.start();
  });

/** PostgreSQL crashes and shuts down by turns. The server is left to recover by itself. */
export async function postgresDrill(rounds: number) {
  // With this default, a crash loses the last commits of a client that does not ask for better.
  const cluster = await startPostgresCluster(['synchronous_commit = off']);
  try {
    return await drill(
      { DATABASE_URL: cluster.url },
      rounds,
      async (server, round) => {
        await cluster.stop(round % 2 ? 'fast' : 'immediate');
        assert.equal((await fetch(`${server.url}/health`)).status, 503);
        await cluster.start();
      },
    );
  } finally {
    await cluster.dispose();
  }
}
