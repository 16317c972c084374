import { notificationSchema } from './reminders';

test.each([
  [
    { kind: 'meal', date: '2026-03-02', mealId: 'lunch' },
    ['eaten', 'skip', 'snooze'],
  ],
  [{ kind: 'start', date: '2026-03-02' }, ['start']],
  [{ kind: 'refill' }, []],
])(
  'a notification that 1.0.0 set about %j keeps its actions',
  (about, actions) => {
    const pending = {
      id: 'one',
      at: Date.parse('2026-03-02T11:50Z'),
      title: 'Lunch',
      body: 'Coming up in 10 min',
      sound: 'default',
      owner: 'account',
      about,
    };
    expect(notificationSchema.parse(pending)).toEqual({
      ...pending,
      channel: 'meals',
      actions,
    });
  },
);
