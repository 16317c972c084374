import {
  placeDrink,
  stampWithin,
  type Serving,
} from '../../core/data/water/drinkLog';
import type { Draft } from '../../core/data/sync/edits';
import {
  withDefaultSizes,
  withoutSize,
  withSize,
  type SizeFields,
  type SizeSource,
} from '../../core/data/water/sizes';
import { withWaterGoal } from '../../core/data/water/waterGoal';
import type { DrinkKey, DrinkLog } from '../../core/models/drinks';
import { editRecords } from '../records/commands';
import { editSettings } from '../settings/commands';
import { readTime } from '../device/saga';
import { selectToday } from '../device/selectors';
import { selectSettings } from '../settings/selectors';
import type { Command } from '../types';
import { dayPicked } from './slice';

type DrinkAddress = Pick<DrinkLog, 'id' | 'date'>;

function changeDrink(
  { id, date }: DrinkAddress,
  change: (current?: DrinkLog) => Draft<'drinkLog'> | null | undefined,
): Command {
  return editRecords([{ type: 'drinkLog', id, date, change }]);
}

/** Logs a drink now, or on an earlier day. */
export function logDrink(
  serving: Serving,
  earlierDay?: string,
): Command<Promise<DrinkAddress>> {
  return async (dispatch, _, { clock, newId }) => {
    const placed = placeDrink(readTime(clock), earlierDay);
    const address = { id: newId(), date: placed.date };
    await dispatch(changeDrink(address, () => ({ ...serving, ...placed })));
    return address;
  };
}

/** Sets only the given fields, so that another device's edit of the others holds. */
export function editDrink(
  log: DrinkLog,
  { time, ...fields }: Partial<Serving> & { time?: string },
): Command {
  return async (dispatch, _, { clock }) => {
    const at = time && stampWithin(log.date, time, readTime(clock));
    await dispatch(
      changeDrink(log, (current = log) => ({
        ...current,
        ...fields,
        ...(at && { at }),
      })),
    );
  };
}

export function deleteDrink(address: DrinkAddress): Command {
  return changeDrink(address, () => null);
}

export function restoreDrink(log: DrinkLog): Command {
  return changeDrink(log, current => (current ? undefined : log));
}

function changeSizes(
  drink: DrinkKey,
  change: (
    source: SizeSource,
    stamp: string,
  ) => SizeSource['stored'] | undefined,
): Command {
  return (dispatch, getState) => {
    const unit = selectSettings(getState()).volumeUnit;
    return dispatch(
      editRecords([
        {
          type: 'drinkIcon',
          id: drink,
          change: (icon, stamp) => {
            const stored = icon?.sizes ?? [];
            const sizes = change({ drink, stored, unit }, stamp);
            return sizes && { sizes };
          },
        },
      ]),
    );
  };
}

/** Adds a size, or changes the one with that id. */
export function saveSize(
  drink: DrinkKey,
  size: Omit<SizeFields, 'id'> & { id?: string },
): Command {
  return (dispatch, _, { newId }) =>
    dispatch(
      changeSizes(drink, (source, stamp) =>
        withSize(source, { ...size, id: size.id ?? newId() }, stamp),
      ),
    );
}

export function deleteSize(drink: DrinkKey, id: string): Command {
  return changeSizes(drink, (source, stamp) => withoutSize(source, id, stamp));
}

export function restoreDefaultSizes(drink: DrinkKey): Command {
  return changeSizes(drink, withDefaultSizes);
}

export function setWaterGoal(goalMl: number): Command {
  return (dispatch, _, { clock }) =>
    dispatch(
      editSettings(current =>
        withWaterGoal(current, goalMl, readTime(clock).today),
      ),
    );
}

/** Puts a day on the Water tab. Without a date the tab follows today. */
export function showWaterDay(date?: string): Command<void> {
  return (dispatch, getState) => {
    const on = selectToday(getState());
    dispatch(dayPicked(date && date < on ? { date, on } : undefined));
  };
}
