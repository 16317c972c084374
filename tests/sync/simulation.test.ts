import * as edits from '../../core/data/sync/edits';
import * as reconcile from '../../core/data/sync/reconcile';
import * as queries from '../../server/records/queries';
import simulate from './simulate';

const LONG_ENOUGH_MS = 600_000;

afterEach(() => jest.restoreAllMocks());

test(
  '200 histories end with nothing lost or doubled, and every phone the same',
  async () => {
    const { histories, confirmedEdits } = await simulate({
      runs: 200,
      seed: 1,
    });
    expect(histories).toBe(200);
    expect(confirmedEdits).toBeGreaterThan(2000);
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
        addRecords: (trx, rows) => real.addRecords(trx, rows.map(byUpdatedAt)),
        replaceRecords: (trx, rows) =>
          real.replaceRecords(trx, rows.map(byUpdatedAt)),
      };
    });
  },
  'tombstones, so that a deletion just removes the entry': () => {
    const { applyEdit } = edits;
    jest.spyOn(edits, 'applyEdit').mockImplementation((...input) => {
      const entry = applyEdit(...input);
      return entry?.record.deletedAt ? undefined : entry;
    });
  },
  'the in-flight check, so that a reply clears a newer edit': () => {
    jest
      .spyOn(reconcile, 'acknowledge')
      .mockImplementation((_, { type }, record) => ({ type, record }));
  },
};

test.each(Object.entries(FAULTS))(
  'the simulation fails without %s',
  async (_, takeOut) => {
    takeOut();
    await expect(simulate({ runs: 200, seed: 1 })).rejects.toThrow(
      /(Lost|Disagreement): /,
    );
  },
  LONG_ENOUGH_MS,
);
