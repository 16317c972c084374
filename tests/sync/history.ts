import fc from 'fast-check';

export const DEVICES = 3;
export const ACCOUNTS = 2;

/** What can be edited. Sizes, meals and a day's start count each by itself inside their record. */
export const SUBJECTS = [
  'weighIn',
  'drinkLog',
  'settings',
  'schedule',
  'mealTemplate',
  'size',
  'meal',
  'start',
  'feedback',
];

const device = fc.nat(DEVICES - 1);
const step = (weight, does, fields = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), ...fields }),
});

const fate = fc.oneof(
  { weight: 6, arbitrary: fc.constant('answered') },
  { weight: 3, arbitrary: fc.constant('answeredLate') },
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      'requestLost',
      'replyLost',
      'delayed',
      'repeated',
      408,
      429,
      500,
      503,
    ),
  },
);

const stepsOn = subjects =>
  fc.array(
    fc.oneof(
      step(14, 'edit', {
        device,
        subject: fc.constantFrom(...subjects),
        slot: fc.nat(1),
        deletes: fc.nat(3).map(n => n === 0),
      }),
      step(18, 'route', { device, fate }),
      step(2, 'replay', { which: fc.nat(20) }),
      step(5, 'sync', { device }),
      step(4, 'wait', { seconds: fc.constantFrom(5, 25, 90) }),
      step(1, 'setClock', {
        device,
        minutesOff: fc.integer({ min: -1440, max: 1440 }),
      }),
      step(1, 'endToken', { device }),
      step(1, 'signOut', { device }),
      step(2, 'signIn', { device, account: fc.constantFrom(0, 0, 1) }),
      step(1, 'fillStorage', {
        device,
        writes: fc.integer({ min: 1, max: 4 }),
        after: fc.nat(2),
      }),
      step(2, 'kill', { device, after: fc.nat(4) }),
    ),
    { maxLength: 150, size: 'max' },
  );

/** A history keeps to a few subjects, so that its edits collide. */
export const histories = fc.record({
  minutesOff: fc.array(
    fc.oneof(fc.constant(0), fc.integer({ min: -1440, max: 1440 })),
    { minLength: DEVICES, maxLength: DEVICES },
  ),
  steps: fc.subarray(SUBJECTS, { minLength: 1, maxLength: 4 }).chain(stepsOn),
});
