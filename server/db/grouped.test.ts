import { grouped } from './grouped';

test('jobs that arrive together share a run, up to its weight, and each gets its own result', async () => {
  const groups = [];
  const submit = grouped<number, number>(
    async jobs => {
      groups.push(jobs);
      return jobs.map(job => (job === 2 ? new Error('two') : job * 10));
    },
    { maxWeight: 5, weigh: job => job },
  );
  const results = await Promise.allSettled([1, 2, 3, 9, 1].map(submit));
  expect(groups).toEqual([[1, 2], [3], [9], [1]]);
  expect(results).toMatchObject([
    { value: 10 },
    { reason: { message: 'two' } },
    { value: 30 },
    { value: 90 },
    { value: 10 },
  ]);
});

test('a run that throws fails its own group, and the next one runs', async () => {
  const run = jest
    .fn()
    .mockRejectedValueOnce(new Error('away'))
    .mockResolvedValue(['fine']);
  const submit = grouped(run);
  await expect(submit('first')).rejects.toThrow('away');
  await expect(submit('second')).resolves.toBe('fine');
});

test.each([
  [16, [16]],
  [64, [32, 32]],
])(
  '%d jobs that arrive together run in groups of %j',
  async (length, expected) => {
    const sizes = [];
    const submit = grouped<void, void>(async jobs => {
      sizes.push(jobs.length);
      return jobs;
    });
    await Promise.all(Array.from({ length }, () => submit()));
    expect(sizes).toEqual(expected);
  },
);
