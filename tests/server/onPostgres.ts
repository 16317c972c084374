// Runs the server suite against a PostgreSQL that lasts as long as the run.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runScript } from '../../scripts/tools';
import { startPostgresCluster } from '../support/postgresCluster';

const JEST = require.resolve('jest/bin/jest');

runScript(async () => {
  const cluster = await startPostgresCluster();
  const jest = spawn(
    process.execPath,
    [JEST, ...process.argv.slice(2), '--selectProjects', 'server'],
    {
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: cluster.url },
    },
  );
  process.on('SIGINT', () => jest.kill()).on('SIGTERM', () => jest.kill());
  const [code] = await once(jest, 'exit');
  await cluster.dispose();
  process.exitCode = code ?? 1;
});
