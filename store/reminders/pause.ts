import type { PauseEnd } from '../../core/data/reminders/pause';
import { toStamp } from '../../core/data/sync/stamps';
import { instantOf } from '../../core/data/time/calendar';
import { faultError } from '../../core/models/faults';
import { selectNow } from '../device/selectors';
import type { UndoableCommand } from '../records/commands';
import { editSettings } from '../settings/commands';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

/** When the pause ends, in milliseconds, while it lasts. */
export function selectPausedUntil(state: RootState): number | undefined {
  const until = Date.parse(selectSettings(state).remindersPausedUntil ?? '');
  return until > selectNow(state) ? until : undefined;
}

export function pauseReminders({ date, time }: PauseEnd): UndoableCommand {
  return async (dispatch, _, { clock }) => {
    const until = instantOf(date, time, clock.zone());
    if (until <= clock.now()) throw faultError('timePassed', { field: 'time' });
    return dispatch(
      editSettings(() => ({ remindersPausedUntil: toStamp(until) })),
    );
  };
}

export function resumeReminders(): UndoableCommand {
  return editSettings(() => ({ remindersPausedUntil: null }));
}
