import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { isShardOf, type Shards } from '../../core/data/sync/shards';
import { isFlagged } from '../../core/models/entries';
import { accountClosed } from '../events';
import keepUnchanged from './unchanged';

/** A mirror of the shards that screens have asked for, and of those with unsent flags. */
type RecordsState = {
  shards: Shards;
  /** The shards asked for, loaded or not yet. */
  wanted: Record<string, true>;
  /** The weigh-in log is used whole: for the trend, the chart and the change since the first entry. */
  weighIns: 'unwanted' | 'loading' | 'loaded';
};

/** Shards as storage now has them, after any read or write. */
export const shardsSeen = createAction<Shards>('records/shardsSeen');
export const shardsWanted = createAction<string[]>('records/shardsWanted');
export const weighInsProgressed = createAction<RecordsState['weighIns']>(
  'records/weighInsProgressed',
);

const initialState: RecordsState = {
  shards: {},
  wanted: {},
  weighIns: 'unwanted',
};

// A plain reducer: Immer would walk and freeze every entry of every shard.
export default function records(
  state: RecordsState | undefined,
  action: UnknownAction,
): RecordsState {
  if (!state || accountClosed.match(action)) return initialState;
  if (weighInsProgressed.match(action))
    return { ...state, weighIns: action.payload };
  if (shardsWanted.match(action)) {
    return {
      ...state,
      wanted: {
        ...state.wanted,
        ...Object.fromEntries(
          action.payload.map(name => [name, true as const]),
        ),
      },
    };
  }
  if (!shardsSeen.match(action)) return state;
  const kept = Object.entries(action.payload).filter(
    ([name, entries]) =>
      name in state.wanted ||
      name in state.shards ||
      (state.weighIns !== 'unwanted' && isShardOf('weighIn', name)) ||
      entries.some(isFlagged),
  );
  const changed = kept.flatMap(([name, read]) => {
    const entries = keepUnchanged(state.shards[name], read);
    return entries === state.shards[name] ? [] : [[name, entries] as const];
  });
  return changed.length > 0
    ? { ...state, shards: { ...state.shards, ...Object.fromEntries(changed) } }
    : state;
}
