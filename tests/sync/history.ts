import fc from 'fast-check';
import SUBJECTS from './subjects';

export const DEVICES = 3;
export const ACCOUNTS = 2;

const TOPICS = [...Object.keys(SUBJECTS), 'feedback'];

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

/** `choice` picks among what can be done to the thing as it stands: a field, a deletion, a move. */
const choice = fc.nat(59);
const thing = topics => ({
  topic: fc.constantFrom(...topics),
  slot: fc.constantFrom(0, 0, 1),
});

const stepsOn = topics =>
  fc.array(
    fc.oneof(
      step(14, 'edit', {
        device,
        ...thing(topics),
        choice,
        undoneAtOnce: fc.nat(7).map(n => n === 7),
      }),
      step(3, 'undo', { device }),
      step(3, 'openForm', { device, ...thing(topics) }),
      step(5, 'saveForm', { device, choice }),
      step(1, 'oldClientPulls'),
      step(1, 'oldClientEdits', { ...thing(topics), choice }),
      step(18, 'route', { device, fate }),
      step(2, 'replay', { which: fc.nat(20) }),
      step(7, 'sync', { device }),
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
    { maxLength: 120, size: 'max' },
  );

export const historiesOn = topics =>
  fc.record({
    minutesOff: fc.array(
      fc.oneof(fc.constant(0), fc.integer({ min: -1440, max: 1440 })),
      { minLength: DEVICES, maxLength: DEVICES },
    ),
    steps: topics.chain(stepsOn),
  });

/** A history keeps to a few topics, so that its edits collide. */
export const histories = historiesOn(
  fc.uniqueArray(fc.constantFrom('weighIn', 'weighIn', ...TOPICS), {
    minLength: 1,
    maxLength: 3,
  }),
);
