/** Resolves to undefined once the time is up. The work goes on, and a later failure is dropped. */
export default function waitAtMost<Result>(
  ms: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
