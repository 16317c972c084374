import { inSlices } from '../../core/data/lists';
import { openLedger } from '../records/storage';
import { listShards, SHARDS_PER_SLICE } from '../records/loading';
import { selectAccountKey } from '../account/selectors';
import { selectRecentServings } from './selectors';
import type { Command } from '../types';
import {
  digestOf,
  digestSchema,
  digestsRecalled,
  drinksScanned,
  RECENT_SERVINGS,
  RECENT_SHARDS,
  scanReached,
  type Digest,
} from './slice';

/** Stored digests read between two frames. */
const DIGESTS_PER_SLICE = 60;

/** Reads the newest few shards of drinks, unless today's has enough recent servings. */
export function loadRecentDrinks(): Command {
  return async (dispatch, getState) => {
    if (selectRecentServings(getState()).length === RECENT_SERVINGS) return;
    const ledger = dispatch(openLedger());
    const unread = (await dispatch(listShards('drinkLog')))
      .slice(0, RECENT_SHARDS)
      .filter(name => !(name in getState().water.digests));
    if (unread.length > 0) await ledger.read(unread);
  };
}

function digestAll(): Command {
  return async (dispatch, getState, { clock }) => {
    const [ledger, account] = [
      dispatch(openLedger()),
      selectAccountKey(getState()),
    ];
    for (const names of inSlices(
      await dispatch(listShards('drinkLog')),
      DIGESTS_PER_SLICE,
    )) {
      const stored = await ledger.summaries(names);
      if (selectAccountKey(getState()) !== account) return;
      const digests: Record<string, Digest> = {};
      names.forEach((name, index) => {
        const { data } = digestSchema.safeParse(stored[index]);
        if (data) digests[name] = data;
      });
      dispatch(digestsRecalled(digests));
      for (const slice of inSlices(
        names.filter(name => !(name in digests)),
        SHARDS_PER_SLICE,
      )) {
        await ledger.summarise(slice, digestOf);
        dispatch(scanReached(slice.at(-1)));
        await clock.breathe();
      }
      dispatch(scanReached(names.at(-1)));
      await clock.breathe();
    }
  };
}

/** Gets every day's total, for the streaks. A shard of drinks is read only if it has changed since the last time. */
export function loadDayTotals(): Command {
  return async (dispatch, getState) => {
    if (getState().water.scan !== 'due') return;
    dispatch(drinksScanned('running'));
    try {
      await dispatch(digestAll());
    } catch (error) {
      dispatch(drinksScanned('due'));
      throw error;
    }
    if (getState().water.scan === 'running') dispatch(drinksScanned('done'));
  };
}
