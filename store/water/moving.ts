import { changedFields, unlessEmpty } from '../../core/data/sync/patch';
import { shardOf } from '../../core/data/sync/shards';
import { localTime } from '../../core/data/time/calendar';
import { firstDateOf, movedId, moveOf } from '../../core/data/water/drinkIds';
import { stampWithin, type Serving } from '../../core/data/water/drinkLog';
import joinMoved from '../../core/data/water/moves';
import type { DrinkLog } from '../../core/models/drinks';
import { faultError } from '../../core/models/faults';
import { readTime } from '../device/saga';
import {
  editRecords,
  undoEdits,
  type UndoableCommand,
} from '../records/commands';
import { liveIn } from '../records/liveIn';
import { openStorage } from '../records/storage';
import type { Command } from '../types';
import { changeDrink, deleteDrink, type DrinkAddress } from './commands';
import { selectMovedDrinks } from './selectors';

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
    const to = { id: movedId(from, date), date };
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

/** Makes one drink again of each moved one that stands twice, where one of these shards has a part in it. */
export function joinMovedDrinks(seen: Set<string>): Command {
  return async (dispatch, getState, { clock }) => {
    const moved = selectMovedDrinks(getState());
    for (const move of new Set(moved.map(moveOf))) {
      const dates = [
        firstDateOf(move),
        ...moved
          .filter(({ id }) => id.startsWith(move))
          .map(({ date }) => date),
      ];
      const names = dates.map(date => shardOf({ type: 'drinkLog', id: date }));
      if (names.some(name => seen.has(name))) {
        const shards = await dispatch(openStorage()).read([...new Set(names)]);
        const edits = joinMoved(
          liveIn(Object.values(shards).flat(), 'drinkLog').filter(
            log => dates.includes(log.date) && moveOf(log) === move,
          ),
          readTime(clock),
        );
        if (edits.length > 0) await dispatch(editRecords(edits));
      }
    }
  };
}
