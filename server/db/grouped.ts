type Waiter<Job, Result> = {
  job: Job;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
};

type Grouping<Job> = {
  /** How many groups may be under way at once. */
  lanes?: number;
  /** A group closes once its jobs weigh this much. */
  maxWeight?: number;
  weigh?: (job: Job) => number;
};

/** A group of this many is worth a query or a commit of its own. */
const LEAST_SPLIT = 16;

/**
 * Gathers the jobs that arrive together, so that they share one query or one commit. A job never
 * joins a group that has started. `run` gives a result, or an Error, for each job in order.
 */
export function grouped<Job, Result>(
  run: (jobs: Job[]) => Promise<(Result | Error)[]>,
  { lanes = 1, maxWeight = 1000, weigh = () => 1 }: Grouping<Job> = {},
): (job: Job) => Promise<Result> {
  const waiting: Waiter<Job, Result>[] = [];
  let running = 0;
  let scheduled = false;
  let lastSize = 0;

  // Left alone, busy callers bunch into one group, and this thread and the database work by turns.
  // With half of them in a group, the others' requests are read and answered meanwhile.
  function nextGroup() {
    const half = Math.max(LEAST_SPLIT, (waiting.length + lastSize) / 2);
    let weight = 0;
    const end = waiting.findIndex(({ job }, index) => {
      weight += weigh(job);
      return index >= half || (index > 0 && weight > maxWeight);
    });
    lastSize = end < 0 ? waiting.length : end;
    return waiting.splice(0, lastSize);
  }

  async function serve(group: Waiter<Job, Result>[]) {
    const results = await run(group.map(({ job }) => job));
    group.forEach(({ resolve, reject }, index) => {
      const result = results[index];
      if (result instanceof Error) reject(result);
      else resolve(result as Result);
    });
  }

  function schedule() {
    if (scheduled || running >= lanes || waiting.length === 0) return;
    scheduled = true;
    // By then every socket that was ready in this turn of the event loop has been read.
    setImmediate(() => {
      scheduled = false;
      running += 1;
      const group = nextGroup();
      serve(group)
        .catch(error => group.forEach(({ reject }) => reject(error)))
        .finally(() => {
          running -= 1;
          schedule();
        });
      schedule();
    });
  }

  return job =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      schedule();
    });
}
