import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { readableRecord } from '../../core/data/sync/readable';
import { isFlagged, type Entry } from '../../core/models/entries';
import type { AnyRecord } from '../../core/models/records';
import type { WeighIn } from '../../core/models/weighIn';
import type { RootState } from '../types';
import { selectShards } from '../records/selectors';

const flaggedIn = weakMapMemoize((entries: Entry[]) =>
  entries.filter(isFlagged),
);

const selectFlagged = createSelector([selectShards], shards =>
  Object.values(shards).flatMap(entries => flaggedIn(entries)),
);

/** Refused by the server, and waiting for Retry or Discard. */
export const selectFailed = createSelector([selectFlagged], flagged =>
  flagged.filter(entry => entry.unsent?.failure),
);

export const selectWaiting = createSelector([selectFlagged], flagged =>
  flagged.filter(entry => entry.unsent && !entry.unsent.failure),
);

/** Weigh-ins where this device's value lost: `lost` is that value, and `record` what stands. */
export const selectLostWeighIns = createSelector([selectFlagged], flagged =>
  flagged.flatMap(entry => {
    if (entry.type !== 'weighIn' || !entry.lost) return [];
    const record = readableRecord(entry) as AnyRecord<'weighIn'> | undefined;
    return record ? [{ lost: entry.lost as WeighIn, record }] : [];
  }),
);

/** Whether this device is still fetching the account's earlier days. */
export const selectAwaitsHistory = ({ sync }: RootState): boolean =>
  sync.progress?.recentFrom !== undefined;

export const selectAwaitsDay = ({ sync }: RootState, date: string): boolean =>
  date < (sync.progress?.recentFrom ?? '');

export type CloudState =
  | 'saved'
  | 'fetching'
  | 'saving'
  | 'waiting'
  | 'failed'
  | 'offline'
  | 'unavailable';

export function selectCloudState(state: RootState): CloudState {
  const { trouble } = state.sync;
  if (selectFailed(state).length > 0 || trouble?.kind === 'storage')
    return 'failed';
  if (selectWaiting(state).length > 0) return trouble ? 'waiting' : 'saving';
  if (trouble) return trouble.kind === 'server' ? 'unavailable' : 'offline';
  return selectAwaitsHistory(state) ? 'fetching' : 'saved';
}
