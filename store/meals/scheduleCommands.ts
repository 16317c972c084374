import { localDate } from '../../core/data/time/calendar';
import type { Draft, Edit } from '../../core/data/sync/edits';
import type { ScheduleDraft } from '../../core/data/meals/mealForms';
import {
  changedScheduleEdits,
  isUntouched,
  scheduleChanges,
  scheduleDeletion,
  wholeScheduleEdits,
  withIds,
} from '../../core/data/meals/scheduleEdits';
import { overlapFault, passesFreeLimit } from '../../core/data/meals/schedules';
import {
  storedMealsOf,
  type WholeSchedule,
} from '../../core/data/meals/wholeSchedules';
import inTurn from '../inTurn';
import { editRecords } from '../records/commands';
import { selectIsPremium } from '../account/selectors';
import type { Command } from '../types';
import { withHistory } from './history';
import {
  selectEditableSchedule,
  selectRoutine,
  selectStoredMeals,
  selectWholeSchedule,
} from './selectors';
import { FaultError, faultError } from '../../core/models/faults';

/** With `needsPremium` nothing was saved. An overlap rejects, with its fault. */
export type SaveResult = 'saved' | 'needsPremium';

type Proposal = { after: Draft<'schedule'>; edits: Edit[] };

/** One at a time in a store, or two quick switches would both be checked against the state before either. */
function checkAndSave(
  id: string,
  propose: (standing: WholeSchedule | undefined) => Proposal,
): Command<Promise<SaveResult>> {
  return (dispatch, getState, { clock }) =>
    inTurn(getState, async () => {
      const state = getState();
      const standing = selectWholeSchedule(state, id);
      const { after, edits } = propose(standing);
      const others = selectRoutine(state).schedules.filter(
        one => one.id !== id,
      );
      const fault = overlapFault(after, others);
      if (fault) throw new FaultError(fault);
      const today = localDate(clock.now(), clock.zone());
      if (
        !selectIsPremium(state) &&
        passesFreeLimit({ before: standing?.schedule, after }, others, today)
      )
        return 'needsPremium';
      await dispatch(
        editRecords(dispatch(withHistory(id, standing, after, edits))),
      );
      return 'saved';
    });
}

/** Saves a new schedule, or what was changed since the editor `opened`. */
export function saveSchedule(
  draft: ScheduleDraft,
  opened?: WholeSchedule,
): Command<Promise<SaveResult>> {
  return async (dispatch, getState, { newId }) => {
    const typed = withIds(draft, opened?.schedule.id ?? newId(), newId);
    if (opened && isUntouched(typed, opened)) return 'saved';
    return dispatch(
      checkAndSave(typed.id, standing => {
        if (!opened || !standing) {
          const remains = storedMealsOf(
            typed.id,
            selectStoredMeals(getState()),
          );
          return {
            after: typed.schedule,
            edits: wholeScheduleEdits(typed, remains),
          };
        }
        const { schedule } = standing;
        return {
          after: {
            ...schedule,
            ...scheduleChanges(typed, opened.schedule, schedule),
          },
          edits: changedScheduleEdits(typed, opened, standing),
        };
      }),
    );
  };
}

export function switchSchedule(
  id: string,
  enabled: boolean,
): Command<Promise<SaveResult>> {
  return checkAndSave(id, standing => {
    if (!standing) throw faultError('scheduleGone');
    return {
      after: { ...standing.schedule, enabled },
      edits: [
        {
          type: 'schedule',
          id,
          change: current => current && { enabled },
        },
      ],
    };
  });
}

export function deleteSchedule(id: string): Command {
  return async (dispatch, getState) => {
    const standing = selectEditableSchedule(getState(), id);
    if (standing)
      await dispatch(
        editRecords(
          dispatch(
            withHistory(id, standing, undefined, scheduleDeletion(standing)),
          ),
        ),
      );
  };
}
