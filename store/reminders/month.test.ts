import liveMonth from '../../tests/support/reminderMonth';

const SEED = Number(process.env.REMINDER_SEED ?? 1);

/** Room for everything, and the app is sometimes left closed for longer than the window. */
const ROOMY = {
  fixed: {
    Night: '02:30',
    Breakfast: '08:00',
    Lunch: '12:30',
    Dinner: '19:00',
  },
  distances: [-10, 0, 30],
  gapsInMinutes: [
    5, 5, 20, 20, 60, 60, 120, 120, 180, 180, 240, 300, 480, 600, 3300,
  ],
};

/** Far more than 60 in the window. The app is opened often enough for each to get its place. */
const CROWDED = {
  fixed: Object.fromEntries(
    Array.from({ length: 7 }, (_, meal) => [`M${meal}`, `${10 + 2 * meal}:00`]),
  ),
  distances: [-30, -15, -5, 0, 10, 30, 60],
  gapsInMinutes: [60, 180, 240],
};

const kindsIn = lines => new Set(lines.map(line => line.split(' ')[1]));

test('a month of marks, snoozes, edits, drinks, restarts, clock changes and travel fires what is wanted, once and on time', async () => {
  const month = await liveMonth({ ...ROOMY, seed: SEED });
  expect(month.fired).toEqual(month.wanted);
  expect(month.mostPending).toBeLessThanOrEqual(60);
  expect(kindsIn(month.fired)).toEqual(
    new Set(['meal', 'start', 'water', 'weighIn']),
  );
  expect(month.deeds.sort()).toEqual(month.allDeeds.sort());
}, 120_000);

test('with all 60 places taken, every reminder still fires and no more are asked for', async () => {
  const days = await liveMonth({ ...CROWDED, seed: SEED, days: 3 });
  expect(days.fired).toEqual(days.wanted);
  expect(days.mostPending).toBe(60);
});

describe('the simulation notices a system that', () => {
  const scheduling = change => system => ({
    schedule: notifications => system.schedule(notifications.flatMap(change)),
  });
  const doubling = scheduling(one => [one, { ...one, id: `${one.id}+` }]);

  // These are the first days of the month that passes above.
  test.each([
    ['cancels nothing', () => ({ cancel: async () => undefined })],
    ['is a minute late', scheduling(one => ({ ...one, at: one.at + 60_000 }))],
    ['fires twice', doubling],
    [
      'loses water reminders',
      scheduling(one => (one.channel === 'water' ? [] : one)),
    ],
  ])('%s', async (_, spoil) => {
    const { fired, wanted } = await liveMonth({
      ...ROOMY,
      seed: 1,
      days: 2,
      spoil,
    });
    expect(fired).not.toEqual(wanted);
  });

  test('is asked to hold more than 60', async () => {
    const { mostPending } = await liveMonth({
      ...CROWDED,
      seed: 1,
      days: 0.1,
      spoil: doubling,
    });
    expect(mostPending).toBeGreaterThan(60);
  });
});
