import { Argument, Command } from 'commander';
import { runScript } from '../../scripts/tools';
import { startPostgresCluster } from '../support/postgresCluster';
import { deletionDrill } from './deletionDrill';
import { killDrill, postgresDrill, termDrill } from './drills';
import { floodDrill } from './floodDrill';

const DRILLS = {
  kill: settings => killDrill(settings, 50),
  term: settings => termDrill(settings, 20),
  deletion: deletionDrill,
  restart: () => postgresDrill(10),
  flood: floodDrill,
};

const program = new Command('npm run drill --')
  .description(
    'Causes faults under load, and checks that no write is lost and memory stays bounded.',
  )
  .addArgument(new Argument('<drill>').choices(Object.keys(DRILLS)))
  .option('--postgres', 'run kill, term or flood on PostgreSQL')
  .parse();

runScript(async () => {
  const cluster = program.opts().postgres && (await startPostgresCluster());
  try {
    const settings = cluster ? { DATABASE_URL: cluster.url } : {};
    console.table(await DRILLS[program.args[0]](settings));
  } finally {
    await cluster?.dispose();
  }
});
