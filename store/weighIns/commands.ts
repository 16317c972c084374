import { inSlices } from '../../core/data/lists';
import { changedFields, unlessEmpty } from '../../core/data/sync/patch';
import { goalStartOf } from '../../core/data/weighIns/goalStart';
import type { NotedReading } from '../../core/data/weighIns/weighInForm';
import { changedGoal } from '../../core/data/weighIns/weightGoal';
import type { WeighIn } from '../../core/models/weighIn';
import { faultError } from '../../core/models/faults';
import { selectToday } from '../device/selectors';
import {
  dismissLosses,
  editRecords,
  editUndoably,
  type UndoableCommand,
} from '../records/commands';
import { selectRecord } from '../records/selectors';
import { editSettings } from '../settings/commands';
import type { Command } from '../types';
import { selectWeightGoal } from './goal';
import { selectReadings, seriesFor } from './selectors';

const ENTRIES_PER_SAVE = 300;

export function deleteWeighIn(date: string, seen?: WeighIn): UndoableCommand {
  return editUndoably([
    { type: 'weighIn', id: date, seen, change: () => null },
  ]);
}

/** Saves a new entry over whatever its date holds, or what was changed in `editing`. */
export function saveWeighIn(
  { date, ...typed }: NotedReading,
  editing?: WeighIn,
): UndoableCommand {
  return async (dispatch, getState) => {
    const changes = changedFields(editing, typed);
    const inPlace = editing?.date === date;
    if (inPlace && !unlessEmpty(changes)) return [];
    // A field left alone keeps what another device saved while the form was open.
    const source =
      editing &&
      selectRecord(getState(), { type: 'weighIn', id: editing.date });
    if (!source && changes.weightKg === undefined)
      throw faultError('weighInGone');
    const { weightKg, note } = { ...(source ?? typed), ...changes };
    const saved = await dispatch(
      editUndoably([
        {
          type: 'weighIn',
          id: date,
          seen: inPlace ? editing : undefined,
          change: (current, stamp) =>
            inPlace && current
              ? changes
              : { weightKg, note, createdAt: editing?.createdAt ?? stamp },
        },
      ]),
    );
    // The two dates may be stored apart. In this order a failure between them loses nothing.
    return editing && !inPlace
      ? [...saved, ...(await dispatch(deleteWeighIn(editing.date, source)))]
      : saved;
  };
}

/** Saves this device's values again, over those that beat them. */
export function putBack(lost: WeighIn[]): Command {
  return async (dispatch, _, { clock }) => {
    for (const slice of inSlices(lost, ENTRIES_PER_SAVE)) {
      await dispatch(
        editRecords(
          slice.map(mine => ({
            type: 'weighIn',
            id: mine.id,
            change: current => {
              const { weightKg, note, createdAt } = mine;
              if (!current) return { weightKg, note, createdAt };
              // Having written no note is no reason to erase the other device's.
              return unlessEmpty(
                changedFields(current, { weightKg, ...(note && { note }) }),
              );
            },
          })),
        ),
      );
      await clock.yieldToScreen();
    }
  };
}

export function dismissLostWeighIns(dates: string[]): Command {
  return dismissLosses(dates.map(id => ({ type: 'weighIn', id })));
}

/** Null removes the goal. */
export function setGoalWeight(goalWeightKg: number | null): UndoableCommand {
  return (dispatch, getState) =>
    dispatch(
      editSettings(current => {
        if (goalWeightKg === current.goalWeightKg) return {};
        if (goalWeightKg === null)
          return { goalWeightKg, goalSetOn: null, goalStartKg: null };
        const state = getState();
        const { points } = seriesFor(selectReadings(state));
        const standing = selectWeightGoal(state, points);
        const { setOn } = changedGoal(
          points,
          standing,
          goalWeightKg,
          selectToday(state),
        );
        // Written together, so that no merge gives one device's goal another's start.
        return {
          goalWeightKg,
          goalSetOn: setOn,
          goalStartKg: goalStartOf(points, setOn)?.weightKg ?? null,
        };
      }),
    );
}
