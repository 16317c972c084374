import { Mutex } from 'async-mutex';
import { localDate } from '../../core/data/time/calendar';
import type { Draft, Edit } from '../../core/data/sync/edits';
import type { ScheduleDraft } from '../../core/data/meals/mealForms';
import {
  scheduleEdits,
  templateDeletions,
  type Opened,
} from '../../core/data/meals/scheduleEdits';
import { changedFields } from '../../core/data/sync/patch';
import { overlapFault, passesFreeLimit } from '../../core/data/meals/schedules';
import type { Schedule } from '../../core/models/meals';
import { editRecords } from '../records/commands';
import { selectAll, selectRecord } from '../records/selectors';
import { selectIsPremium } from '../account/selectors';
import type { Command } from '../types';

/** With `needsPremium` nothing was saved. An overlap rejects, with its message. */
export type SaveResult = 'saved' | 'needsPremium';

// Two quick switches must not both be checked against the state before either.
const oneAtATime = new Mutex();

type Proposal = { after: Draft<'schedule'>; edits: Edit[] };

function checkAndSave(
  id: string,
  propose: (before: Schedule | undefined) => Proposal,
): Command<Promise<SaveResult>> {
  return (dispatch, getState, { clock }) =>
    oneAtATime.runExclusive(async () => {
      const state = getState();
      const before = selectRecord(state, { type: 'schedule', id });
      const { after, edits } = propose(before);
      const others = selectAll(state, 'schedule').filter(one => one.id !== id);
      const fault = overlapFault(after, others);
      if (fault) throw new Error(fault);
      const today = localDate(clock.now(), clock.zone());
      if (
        !selectIsPremium(state) &&
        passesFreeLimit({ before, after }, others, today)
      )
        return 'needsPremium';
      await dispatch(editRecords(edits));
      return 'saved';
    });
}

export function saveSchedule(
  draft: ScheduleDraft,
  opened?: Opened,
): Command<Promise<SaveResult>> {
  return (dispatch, _, { newId }) => {
    const id = opened?.schedule.id ?? newId();
    return dispatch(
      checkAndSave(id, before => ({
        after: {
          ...(before ?? draft.schedule),
          ...changedFields(opened?.schedule, draft.schedule),
        },
        // One that was deleted elsewhere meanwhile is saved whole again.
        edits: scheduleEdits(id, draft, { opened: before && opened, newId }),
      })),
    );
  };
}

export function switchSchedule(
  id: string,
  enabled: boolean,
): Command<Promise<SaveResult>> {
  return checkAndSave(id, before => {
    if (!before) throw new Error('That schedule was deleted.');
    return {
      after: { ...before, enabled },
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
  return (dispatch, getState) => {
    const templates = selectAll(getState(), 'mealTemplate').filter(
      ({ scheduleId }) => scheduleId === id,
    );
    return dispatch(
      editRecords([
        { type: 'schedule', id, change: () => null },
        ...templateDeletions(templates),
      ]),
    );
  };
}
