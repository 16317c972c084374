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

  function nextGroup() {
    let weight = 0;
    const end = waiting.findIndex(({ job }, index) => {
      weight += weigh(job);
      return index > 0 && weight > maxWeight;
    });
    return waiting.splice(0, end < 0 ? waiting.length : end);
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
