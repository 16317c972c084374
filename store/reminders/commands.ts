import { Mutex } from 'async-mutex';
import type { Reminders } from '../../clients/reminders/reminders';
import { compareNotifications } from '../../core/data/reminders/notifications';
import type { NotificationAnswer } from '../../core/models/reminders';
import { faultOf } from '../../core/models/faults';
import { ticked } from '../device/slice';
import { loadCurrentDays } from '../records/loading';
import {
  notificationDismissed,
  outcomeChanged,
  permissionAsked,
  refilled,
  reminderAnswered,
} from './slice';
import { readTime } from '../device/saga';
import { selectReminderInputs } from './selectors';
import SUBJECTS from './sources';
import { selectAccountKey } from '../account/selectors';
import { openSession } from '../account/session';
import { createPaces } from '../sync/pace';
import { syncRecords } from '../sync/round';
import type { Command } from '../types';

const locks = new WeakMap<Reminders, Mutex>();

/** Changes to the pending list go one at a time, so that none lands after the cancel that follows it. */
function withPendingListLocked(
  reminders: Reminders,
  work: () => Promise<void>,
): Promise<void> {
  const lock = locks.get(reminders) ?? new Mutex();
  locks.set(reminders, lock);
  return lock.runExclusive(work);
}

/**
 * Makes the system's pending list match the plan. `afresh` also sets again what the system lists:
 * Android keeps its list, but loses the alarms, when the app is force-stopped.
 */
export function refillReminders({ afresh = false } = {}): Command {
  return (dispatch, getState, { clock, reminders }) =>
    withPendingListLocked(reminders, async () => {
      const owner = selectAccountKey(getState());
      const isOpen = (): boolean =>
        getState().session.open && selectAccountKey(getState()) === owner;
      if (!isOpen()) return;
      const report: Parameters<typeof refilled>[0] = {
        caveat: reminders.caveat,
      };
      try {
        report.permission = await reminders.permission();
        await dispatch(loadCurrentDays());
        const pending = await reminders.pending();
        if (!isOpen()) return;
        const { wanted, missing, surplusIds } = compareNotifications(
          pending,
          selectReminderInputs(getState()),
          clock.now(),
        );
        report.inUse = wanted.length > 0;
        await reminders.cancel(surplusIds);
        await reminders.schedule(afresh ? wanted : missing);
      } catch (error) {
        report.problem = faultOf(error);
      }
      if (isOpen()) dispatch(refilled(report));
    });
}

export function cancelReminders(): Command {
  return (_, __, { reminders }) =>
    withPendingListLocked(reminders, () => reminders.cancelAll());
}

export function allowReminders(): Command {
  return async (dispatch, _, { reminders }) => {
    dispatch(permissionAsked());
    await reminders.askPermission();
    await dispatch(refillReminders({ afresh: true }));
  };
}

/** For a save. Android would ask again after a refusal, and Today's banner is the place for that. */
export function allowRemindersOnce(): Command {
  return async (dispatch, getState) => {
    if (!getState().reminders.asked) await dispatch(allowReminders());
  };
}

export function openReminderSettings(
  page: Parameters<Reminders['openSettings']>[0],
): Command {
  return (_, __, { reminders }) => reminders.openSettings(page);
}

/** Acts on a reminder of the open account, and leaves the outcome for the screen to show. */
export function answerNotification(answer: NotificationAnswer): Command {
  return async (dispatch, getState) => {
    if (answer.notification.owner !== selectAccountKey(getState())) return;
    dispatch(reminderAnswered());
    try {
      const { kind } = answer.notification.about;
      const subject = SUBJECTS.find(({ kinds }) => kinds.includes(kind));
      const message = subject && (await dispatch(subject.answer(answer)));
      dispatch(notificationDismissed(answer.notification.id));
      if (message) dispatch(outcomeChanged({ message }));
    } catch (error) {
      dispatch(outcomeChanged({ fault: faultOf(error) }));
    }
  };
}

/** The background task's work. The refill comes first, since the sync may use up the time given. */
export function refillInBackground(): Command {
  return async (dispatch, getState, { clock }) => {
    // No timer has run while the app was suspended.
    dispatch(ticked(readTime(clock)));
    await dispatch(openSession());
    if (!getState().session.open) return;
    await dispatch(refillReminders());
    try {
      await dispatch(syncRecords(createPaces(clock)));
    } finally {
      await dispatch(refillReminders());
    }
  };
}
