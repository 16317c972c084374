// npm run simulate -- [HISTORIES] [SEED] [PROCESSES]: the sync simulation at length.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import simulate from './simulate';

const [runs = 10_000, seed = 1, processes = availableParallelism()] =
  process.argv.slice(2).map(Number);

async function share(workerRuns, workerSeed) {
  const worker = fork(__filename, [workerRuns, workerSeed].map(String));
  const reported = once(worker, 'message');
  const [code] = await once(worker, 'exit');
  if (code !== 0)
    throw new Error(`The histories of seed ${workerSeed} broke the promise.`);
  return (await reported)[0];
}

async function main() {
  if (process.send) {
    process.send(await simulate({ runs, seed }), () => process.disconnect());
    return;
  }
  const workers = Math.min(processes, runs);
  const shares = await Promise.all(
    Array.from({ length: workers }, (_, index) =>
      share(Math.floor((runs + index) / workers), seed * 1000 + index),
    ),
  );
  const total = field => shares.reduce((sum, counts) => sum + counts[field], 0);
  process.stdout.write(
    `${total('histories')} histories, ${total('confirmedEdits')} confirmed edits and ${total('undos')} Undos: no loss, wrong Undo, missing notice, double, leak or disagreement.\n`,
  );
}

main().catch(error => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
