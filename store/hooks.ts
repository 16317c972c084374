import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { shardsBetween } from '../core/data/sync/shards';
import type { DatedType } from '../core/models/records';
import { syncRequested } from './events';
import { loadShards, loadWeighIns } from './records/loading';
import type { AppDispatch, Command, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore<RootState>;

/** A screen cannot show data that it cannot read, so a failed load goes to the error boundary. */
export function useLoad(load: (key: string) => Command, key: string): void {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    dispatch(load(key)).catch(setFailure);
  }, [dispatch, load, key]);
  if (failure) throw failure;
}

const loadListed = (names: string): Command => loadShards(names.split(' '));

/** Loads one type's records for these days, and keeps them current. Returns whether they are in. */
export function useDays(type: DatedType, from: string, to: string): boolean {
  const names = shardsBetween(type, from, to);
  useLoad(loadListed, names.join(' '));
  return useAppSelector(({ records }) =>
    names.every(name => name in records.shards),
  );
}

/** Loads the whole weigh-in log, and keeps it current. Returns whether it is in. */
export function useWeighInsLoaded(): boolean {
  useLoad(loadWeighIns, '');
  return useAppSelector(({ records }) => records.weighIns === 'loaded');
}

/** The two props of a pull-to-refresh control. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [askedAt, setAskedAt] = useState<number>();
  const refreshing = useAppSelector(
    ({ sync }) => sync.running && sync.rounds === askedAt,
  );
  return {
    refreshing,
    onRefresh: () => {
      setAskedAt(dispatch((_, getState) => getState().sync.rounds));
      dispatch(syncRequested());
    },
  };
}
