import { changedFields, unlessEmpty } from '../../core/data/sync/patch';
import { shardOf } from '../../core/data/sync/shards';
import { localTime } from '../../core/data/time/calendar';
import { movedId } from '../../core/data/water/drinkIds';
import { stampWithin, type Serving } from '../../core/data/water/drinkLog';
import type { DrinkLog } from '../../core/models/drinks';
import { faultError } from '../../core/models/faults';
import { readTime } from '../device/saga';
import { undoEdits, type UndoableCommand } from '../records/commands';
import { liveIn } from '../records/liveIn';
import { openStorage } from '../records/storage';
import type { Command } from '../types';
import { changeDrink, deleteDrink, type DrinkAddress } from './commands';

function readDrink(
  address: DrinkAddress,
): Command<Promise<DrinkLog | undefined>> {
  return async dispatch => {
    const name = shardOf({ type: 'drinkLog', ...address });
    const shards = await dispatch(openStorage()).read([name]);
    return liveIn(shards[name] ?? [], 'drinkLog').find(
      ({ id }) => id === address.id,
    );
  };
}

/** A record keeps its date, so a move is a new record and a deletion: in that order, to lose nothing. */
export default function moveDrink(
  from: DrinkAddress,
  date: string,
  { time, ...changes }: Partial<Serving> & { time?: string } = {},
): UndoableCommand {
  return async (dispatch, _, { clock }) => {
    const here = readTime(clock);
    if (date > here.today) throw faultError('dayNotCome', { field: 'date' });
    const to = { id: movedId(from.id, date), date };
    const log = await dispatch(readDrink(from));
    if (!log) {
      if (await dispatch(readDrink(to))) return [];
      throw faultError('drinkGone');
    }
    const clockTime = time ?? localTime(Date.parse(log.at), here.zone);
    const fields = {
      iconId: log.iconId,
      volumeMl: log.volumeMl,
      ...changes,
      date,
      at: stampWithin(date, clockTime, here),
    };
    const added = await dispatch(
      changeDrink(to, current => unlessEmpty(changedFields(current, fields))),
    );
    try {
      return [...added, ...(await dispatch(deleteDrink(from)))];
    } catch (error) {
      // A save that reports a failure may have been written all the same.
      if (await dispatch(readDrink(from))) await dispatch(undoEdits(added));
      throw error;
    }
  };
}
