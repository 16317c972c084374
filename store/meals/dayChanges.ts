import { dayEdit } from '../../core/data/meals/dayEdits';
import type { Day } from '../../core/data/meals/days';
import type { Patch } from '../../core/data/sync/patch';
import { readTime } from '../device/saga';
import { editUndoably, type UndoableCommand } from '../records/commands';
import { selectHistory, selectRoutine } from './selectors';

type DayChange = [
  date: string,
  decide: (day: Day) => Patch<'dayPlan'> | undefined,
];

/** Changes days as they stand at this moment, which the store's minute may not have reached. */
export function changeDays(...changes: DayChange[]): UndoableCommand {
  return async (dispatch, getState, { clock }) => {
    const { zone, today } = readTime(clock);
    const routine = {
      ...selectRoutine(getState()),
      zone,
      history: { ...selectHistory(getState()), today },
    };
    return dispatch(
      editUndoably(
        changes.map(([date, decide]) => dayEdit(date, routine, decide)),
      ),
    );
  };
}

export const changeDay = (...change: DayChange): UndoableCommand =>
  changeDays(change);
