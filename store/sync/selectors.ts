import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { joined } from '../../core/data/lists';
import { isFlagged, type Entry } from '../../core/models/entries';
import type { RootState } from '../types';
import { selectShards } from '../records/selectors';

const flaggedIn = weakMapMemoize((entries: Entry[]) =>
  entries.filter(isFlagged),
);

export const selectFlagged = createSelector([selectShards], shards =>
  joined(Object.values(shards).map(entries => flaggedIn(entries))),
);

/** Refused by the server, and waiting for Retry or Discard. */
export const selectFailed = createSelector([selectFlagged], flagged =>
  flagged.filter(entry => entry.unsent?.failure),
);

export const selectWaiting = createSelector([selectFlagged], flagged =>
  flagged.filter(entry => entry.unsent && !entry.unsent.failure),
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
