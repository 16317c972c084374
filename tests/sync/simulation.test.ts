import fc from 'fast-check';
import * as mealPlaces from '../../core/data/meals/mealPlaces';
import * as edits from '../../core/data/sync/edits';
import * as losses from '../../core/data/sync/losses';
import * as merge from '../../core/data/sync/merge';
import * as reconcile from '../../core/data/sync/reconcile';
import { addressOf } from '../../core/data/sync/shards';
import { isLive } from '../../core/models/fields';
import * as queries from '../../server/records/queries';
import * as commands from '../../store/records/commands';
import { historiesOn } from './history';
import simulate from './simulate';
import { THINGS } from './things';

const LONG_ENOUGH_MS = 600_000;

const about = (...topics) => historiesOn(fc.constant(topics));

afterEach(() => jest.restoreAllMocks());

test(
  '150 histories end with nothing lost or doubled, and every phone the same',
  async () => {
    const { histories, confirmedEdits, undos, savedAlone } = await simulate({
      runs: 120,
      seed: 1,
    });
    expect(histories).toBe(120);
    expect(confirmedEdits).toBeGreaterThan(1000);
    expect(undos).toBeGreaterThan(100);
    // A meal has an offset to edit only after its schedule's type was changed.
    const retyping = await simulate({
      runs: 30,
      seed: 1,
      from: about('schedule', 'template'),
    });
    expect(new Set([...savedAlone, ...retyping.savedAlone])).toEqual(
      new Set(
        THINGS.flatMap(({ type, fields }) =>
          fields.map(field => `${type}.${field}`),
        ),
      ),
    );
  },
  LONG_ENOUGH_MS,
);

const FAULTS = {
  "the server's own stamp, so that `since` goes by updatedAt": () => {
    const { writeQueries } = queries;
    jest.spyOn(queries, 'writeQueries').mockImplementation(database => {
      const real = writeQueries(database);
      const byUpdatedAt = ([user, type, id, , json]) => [
        user,
        type,
        id,
        Date.parse(JSON.parse(json).updatedAt),
        json,
      ];
      return {
        ...real,
        save: (trx, { added, replaced, users }) =>
          real.save(trx, {
            added: added.map(byUpdatedAt),
            replaced: replaced.map(byUpdatedAt),
            users,
          }),
      };
    });
  },
  'tombstones, so that a deletion stays on its device': () => {
    const { applyEdit } = edits;
    jest.spyOn(edits, 'applyEdit').mockImplementation((...input) => {
      const receipt = applyEdit(...input);
      return receipt?.after.record.deletedAt
        ? {
            ...receipt,
            after: { type: receipt.after.type, record: receipt.after.record },
          }
        : receipt;
    });
  },
  'the in-flight check, so that a reply clears a newer edit': () => {
    jest
      .spyOn(reconcile, 'acknowledge')
      .mockImplementation((_, { type }, record) => ({ type, record }));
  },
};

const withoutUndo = ({ steps, ...history }) => ({
  ...history,
  steps: steps
    .filter(({ does }) => does !== 'undo')
    .map(step => ({ ...step, undoneAtOnce: false })),
});

/** The rules of 1.0.0, each with histories to try it on and the failure that it must cause. */
const OLD_RULES = [
  [
    'whole records merge, so that the later takes every field',
    about('drink').map(withoutUndo),
    /Lost: /,
    () => {
      const { mergeRecords } = merge;
      const whole = record =>
        JSON.parse(JSON.stringify(record), (field, value) =>
          field === 'fieldStamps' ? undefined : value,
        );
      jest
        .spyOn(merge, 'mergeRecords')
        .mockImplementation((type, standing, incoming) => {
          if (!standing) return incoming;
          const sides = [whole(standing), whole(incoming)];
          const merged = mergeRecords(type, ...sides);
          return [standing, incoming][sides.indexOf(merged)] ?? merged;
        });
    },
  ],
  [
    'Undo is a new edit that writes the earlier record again',
    about('weighIn'),
    /Lost or not undone: /,
    () =>
      jest.spyOn(commands, 'undoEdits').mockImplementation(receipts =>
        commands.editRecords(
          receipts.map(({ before, after }) => ({
            ...addressOf(after),
            change: () => (isLive(before?.record) ? before.record : null),
          })),
        ),
      ),
  ],
  [
    'a notice goes by `basedOn` alone',
    about('weighIn').map(withoutUndo),
    /Unannounced: /,
    () => {
      const { lossFlags } = losses;
      jest.spyOn(losses, 'lossFlags').mockImplementation((entry, record) => {
        const unseen = isLive(record)
          ? (record.basedOn ?? '') < entry.record.updatedAt
          : entry.unsent;
        const flags = lossFlags(entry, record);
        return unseen ? flags : { ...flags, lost: flags.lost && entry.lost };
      });
    },
  ],
  [
    'a meal has only the time or offset that it was saved with',
    about('schedule', 'template'),
    /Invalid: /,
    () =>
      jest
        .spyOn(mealPlaces, 'placeMeals')
        .mockImplementation((_, meals) => meals),
  ],
];

test.each(Object.entries(FAULTS))(
  'the simulation fails without %s',
  async (_, takeOut) => {
    takeOut();
    await expect(simulate({ runs: 200, seed: 1 })).rejects.toThrow(
      /(Lost|Lost or not undone|Unannounced|Disagreement): /,
    );
  },
  LONG_ENOUGH_MS,
);

test.each(OLD_RULES)(
  'the simulation fails where %s',
  async (_, from, failure, putBack) => {
    putBack();
    await expect(simulate({ runs: 200, seed: 1, from })).rejects.toThrow(
      failure,
    );
  },
  LONG_ENOUGH_MS,
);
