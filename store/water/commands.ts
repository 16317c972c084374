import { t } from 'i18next';
import {
  placeDrink,
  stampWithin,
  type Serving,
} from '../../core/data/water/drinkLog';
import {
  changedFields,
  unlessEmpty,
  type Patch,
} from '../../core/data/sync/patch';
import { instantOf } from '../../core/data/time/calendar';
import {
  addSizePatch,
  checkSizeIsNew,
  defaultSizesPatch,
  deleteSizePatch,
  editSizePatch,
  idForSize,
  type SizePatch,
  type SizeFields,
  type SizeSource,
} from '../../core/data/water/sizes';
import {
  firstGoalPatch,
  isFirstGoal,
  waterGoalPatch,
} from '../../core/data/water/waterGoal';
import type { DrinkKey, DrinkLog } from '../../core/models/drinks';
import { faultError } from '../../core/models/faults';
import { editUndoably, type UndoableCommand } from '../records/commands';
import { editSettings } from '../settings/commands';
import { readTime } from '../device/saga';
import { selectToday } from '../device/selectors';
import { checkClock } from '../device/wrongClock';
import { selectSettings } from '../settings/selectors';
import type { Command } from '../types';
import { hasLoggedBefore } from './loading';
import { dayPicked } from './slice';

export type DrinkAddress = Pick<DrinkLog, 'id' | 'date'>;

export function changeDrink(
  { id, date }: DrinkAddress,
  change: (current?: DrinkLog) => Patch<'drinkLog'> | null | undefined,
): UndoableCommand {
  return editUndoably([{ type: 'drinkLog', id, date, change }]);
}

/** Logs a drink now, or on an earlier day. */
export function logDrink(
  { iconId, volumeMl }: Serving,
  earlierDay?: string,
): UndoableCommand {
  return async (dispatch, _, { clock, newId }) => {
    const placed = placeDrink(readTime(clock), earlierDay);
    const address = { id: newId(), date: placed.date };
    return dispatch(
      changeDrink(address, () => ({ iconId, volumeMl, ...placed })),
    );
  };
}

/** `changes` has only what the person changed, so that another device's edit of the rest holds. */
export function editDrink(
  log: DrinkAddress,
  { time, ...changes }: Partial<Serving> & { time?: string },
): UndoableCommand {
  return async (dispatch, _, { clock }) => {
    const at = time && stampWithin(log.date, time, readTime(clock));
    const patch = unlessEmpty({ ...changes, ...(at && { at }) });
    return dispatch(
      changeDrink(log, current => {
        if (patch && !current) throw faultError('drinkGone');
        return patch;
      }),
    );
  };
}

export function deleteDrink(address: DrinkAddress): UndoableCommand {
  return changeDrink(address, () => null);
}

function changeSizes(
  drink: DrinkKey,
  change: (source: SizeSource) => SizePatch[],
): UndoableCommand {
  return (dispatch, getState) => {
    const unit = selectSettings(getState()).volumeUnit;
    return dispatch(
      editUndoably([
        {
          type: 'drinkIcon',
          id: drink,
          change: icon => {
            const sizes = change({ drink, stored: icon?.sizes ?? [], unit });
            return sizes.length > 0 ? { sizes, generated: {} } : undefined;
          },
        },
      ]),
    );
  };
}

/** Adds a size, or saves what was changed in the one that the form opened with. */
export function saveSize(
  drink: DrinkKey,
  typed: Omit<SizeFields, 'id'>,
  opened?: SizeFields,
): UndoableCommand {
  return (dispatch, _, { newId }) =>
    dispatch(
      changeSizes(drink, source => {
        const changes = changedFields(opened, typed);
        if (unlessEmpty(changes))
          checkSizeIsNew(source, { ...typed, id: opened?.id }, name =>
            t(`water.defaultSizes.${name}`),
          );
        return opened
          ? editSizePatch(source, opened.id, changes, newId)
          : addSizePatch(source, {
              ...typed,
              id: idForSize(source, typed, newId),
            });
      }),
    );
}

export function deleteSize(drink: DrinkKey, id: string): UndoableCommand {
  return changeSizes(drink, source => deleteSizePatch(source, id));
}

export function restoreDefaultSizes(drink: DrinkKey): UndoableCommand {
  return changeSizes(drink, defaultSizesPatch);
}

/** A new user's first goal also holds for earlier days, since they never drank towards the default. */
export function setWaterGoal(goalMl: number): UndoableCommand {
  return async (dispatch, getState, { clock }) => {
    dispatch(checkClock());
    const { today, zone } = readTime(clock);
    const isNewUser =
      isFirstGoal(selectSettings(getState()), today) &&
      !(await dispatch(hasLoggedBefore(instantOf(today, '00:00', zone))));
    return dispatch(
      editSettings(current =>
        isNewUser && isFirstGoal(current, today)
          ? firstGoalPatch(goalMl, today)
          : waterGoalPatch(current, goalMl, today),
      ),
    );
  };
}

/** Puts a day on the Water tab. Without a date the tab follows today. */
export function showWaterDay(date?: string): Command<void> {
  return (dispatch, getState) => {
    const on = selectToday(getState());
    dispatch(dayPicked(date && date < on ? { date, on } : undefined));
  };
}
