import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { byText, joined } from '../../core/data/lists';
import { readableRecord } from '../../core/data/sync/readable';
import { isShardOf } from '../../core/data/sync/shards';
import type { Reading } from '../../core/data/weighIns/trend';
import { seriesOf } from '../../core/data/weighIns/weightChart';
import type { Entry, RecordEntry } from '../../core/models/entries';
import type { AnyRecord } from '../../core/models/records';
import type { WeighIn } from '../../core/models/weighIn';
import { selectShards } from '../records/selectors';
import { liveIn } from '../records/liveIn';
import { selectFlagged } from '../sync/selectors';

export type WeighInLine = {
  key: string;
  weighIn: WeighIn;
  /** The weight of the entry before. The first entry has none. */
  previousKg?: number;
  unsent: RecordEntry['unsent'];
  endsMonth: boolean;
};

export type MonthLine = { key: string; date: string; averageKg: number };

export type LogLine = WeighInLine | MonthLine;

// A shard is a month, and each is worked out once, so a save costs the same after ten years.
const oldestFirst = weakMapMemoize((entries: Entry[]) =>
  [...liveIn(entries, 'weighIn')].sort(byText(({ date }) => date)),
);

const linesOf = weakMapMemoize(
  (entries: Entry[], kgBefore: number | undefined): LogLine[] => {
    const month = oldestFirst(entries);
    const flags = new Map(entries.map(at => [at.record.id, at.unsent]));
    const rows = month.map((weighIn, at) => ({
      key: weighIn.date,
      weighIn,
      previousKg: month[at - 1]?.weightKg ?? kgBefore,
      unsent: flags.get(weighIn.id),
      endsMonth: at === 0,
    }));
    const date = month[0]?.date ?? '';
    const totalKg = month.reduce((sum, { weightKg }) => sum + weightKg, 0);
    return [
      { key: date.slice(0, 7), date, averageKg: totalKg / month.length },
      ...rows.reverse(),
    ];
  },
);

const selectMonths = createSelector(
  [selectShards],
  shards =>
    Object.keys(shards)
      .filter(name => isShardOf('weighIn', name))
      .sort()
      .map(name => shards[name] ?? [])
      .filter(entries => oldestFirst(entries).length > 0),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The list: newest first, each month under its heading. */
export const selectLogLines = createSelector([selectMonths], months => {
  const lastKgs = months.map(month => oldestFirst(month).at(-1)?.weightKg);
  return joined(
    months.map((month, at) => linesOf(month, lastKgs[at - 1])).reverse(),
  );
});

function sameReadings(a: Reading[], b: Reading[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ date, weightKg }, at) =>
        date === b[at]?.date && weightKg === b[at].weightKg,
    )
  );
}

/** Dates and weights, oldest first. It stays the same array when only a note or a sync flag changes. */
export const selectReadings = createSelector(
  [selectMonths],
  (months): Reading[] => joined(months.map(month => oldestFirst(month))),
  { memoizeOptions: { resultEqualityCheck: sameReadings } },
);

/** Not a selector, so that a screen can put it off until the list has updated. */
export const seriesFor = weakMapMemoize(seriesOf);

/** Where this device's value lost: `lost` is that value, and `record` what stands, if this release can read it. */
export const selectLostWeighIns = createSelector([selectFlagged], flagged =>
  flagged.flatMap(entry => {
    if (entry.type !== 'weighIn' || !entry.lost) return [];
    const record = readableRecord(entry) as AnyRecord<'weighIn'> | undefined;
    return [{ lost: entry.lost as WeighIn, record }];
  }),
);
