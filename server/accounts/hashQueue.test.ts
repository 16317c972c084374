import { SERVER_LIMITS } from '../limits';
import { inTurn, type Lane } from './hashQueue';

/** Queues them all at once. Gives the names in the order served, and those turned away. */
async function queue(lanes: [Lane['pool'], string][]) {
  const served = [];
  const refused = [];
  await Promise.all(
    lanes.map(([pool, name]) =>
      inTurn({ pool, name }, async () => served.push(name)).catch(() =>
        refused.push(name),
      ),
    ),
  );
  return { served, refused };
}

const flood = (pool, nameOf) =>
  Array.from(
    { length: 2 * SERVER_LIMITS.hashesWaiting },
    (_, index): [Lane['pool'], string] => [pool, nameOf(index)],
  );

test.each(['strangers', 'owners'] as const)(
  'three lanes of %s that fill the queue do not hold up a fourth',
  async pool => {
    const { served, refused } = await queue([
      ...flood(pool, index => `flood ${index % 3}`),
      [pool, 'sam'],
    ]);
    expect(served.indexOf('sam')).toBe(4);
    expect(served).toHaveLength(SERVER_LIMITS.hashesWaiting + 1);
    expect(refused).toHaveLength(SERVER_LIMITS.hashesWaiting);
  },
);

test('an owner goes next, however many addresses the strangers have', async () => {
  const { served } = await queue([
    ...flood('strangers', index => `flood ${index}`),
    ['owners', 'sam'],
  ]);
  expect(served.indexOf('sam')).toBe(1);
});

test('work that fails frees its turn', async () => {
  const lane = { pool: 'owners', name: 'sam' } as const;
  const failing = inTurn(lane, () => Promise.reject(new Error('No memory')));
  const next = inTurn(lane, async () => 'done');
  await expect(failing).rejects.toThrow('No memory');
  expect(await next).toBe('done');
});
