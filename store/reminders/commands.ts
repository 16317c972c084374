import { t } from 'i18next';
import type { Reminders } from '../../clients/reminders/reminders';
import {
  compareNotifications,
  isAtNight,
  stillStanding,
} from '../../core/data/reminders/notifications';
import {
  occasionsAfter,
  withoutRepeats,
} from '../../core/data/reminders/occasions';
import { sameContent } from '../../core/data/sync/stampedItem';
import type {
  AppNotification,
  NotificationAnswer,
} from '../../core/models/reminders';
import { faultOf } from '../../core/models/faults';
import { ticked } from '../device/slice';
import inTurn from '../inTurn';
import { openStorage } from '../records/storage';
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

/** Long enough for the system to accept a notification that is meant for now. */
const SHORTLY_MS = 5000;

const idsOf = (notifications: AppNotification[]): string[] =>
  notifications.map(({ id }) => id);

function plainNotification(
  kind: 'test' | 'notice',
  fields: Pick<AppNotification, 'at' | 'title' | 'body' | 'sound' | 'owner'>,
): AppNotification {
  return {
    ...fields,
    id: kind,
    about: { kind },
    channel: 'meals',
    actions: [],
  };
}

/**
 * Makes the system's pending list match the plan. `afresh` also sets again what the system lists:
 * Android keeps its list, but loses the alarms, when the app is force-stopped. Stale
 * notifications that are showing are withdrawn. Refills and cancels take turns, so that no
 * reminder lands after the cancel that follows it.
 */
export function refillReminders({
  afresh = false,
  withTest = false,
} = {}): Command {
  return (dispatch, getState, { clock, reminders }) =>
    inTurn(reminders, async () => {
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
        // These only keep a reminder from coming twice, so a failing device does without.
        const storage = dispatch(openStorage());
        const set = await storage.occasions().catch(() => ({}));
        report.blocked = await reminders.blockedChannels();
        const pending = await reminders.pending();
        const shown = await reminders.shown();
        if (!isOpen()) return;
        const inputs = selectReminderInputs(getState());
        const now = clock.now();
        const tests = withTest
          ? [
              plainNotification('test', {
                at: now + SHORTLY_MS,
                title: t('reminders.phrases.testTitle'),
                body: t('reminders.phrases.testBody'),
                sound: inputs.sound,
                owner: inputs.owner,
              }),
            ]
          : [];
        const { wanted, missing, surplusIds } = compareNotifications(
          [...pending, ...tests],
          {
            ...inputs,
            sources: withoutRepeats(inputs.sources, set, pending, now),
          },
          now,
        );
        report.inUse = wanted.length > 0;
        await reminders.cancel(surplusIds);
        await reminders.schedule([...tests, ...(afresh ? wanted : missing)]);
        report.coming = wanted;
        const standing = stillStanding(shown, inputs, now);
        await reminders.dismiss(
          idsOf(shown.filter(one => !standing.includes(one))),
        );
        const setNow = occasionsAfter(inputs.sources, set, wanted, now);
        if (!sameContent(set, setNow))
          await storage.saveOccasions(setNow).catch(() => undefined);
      } catch (error) {
        report.problem = faultOf(error);
      }
      if (isOpen()) dispatch(refilled(report));
    });
}

/** It arrives in a few seconds, during a pause too, and takes one of the 60 places until then. */
export function sendTestReminder(): Command {
  return refillReminders({ withTest: true });
}

/** When a session that ended by itself costs the person their reminders, a last one says so. */
export function cancelReminders(): Command {
  return (_, getState, { clock, reminders }) =>
    inTurn(reminders, async () => {
      if (getState().session.stored?.ended?.reason !== 'expired') {
        await reminders.cancelAll();
        return;
      }
      const isOrdinary = ({ about }: AppNotification): boolean =>
        about.kind !== 'notice';
      const pending = (await reminders.pending()).filter(isOrdinary);
      await reminders.cancel(idsOf(pending));
      const [lost] = pending;
      const at = clock.now() + SHORTLY_MS;
      if (lost)
        await reminders.schedule([
          plainNotification('notice', {
            at,
            title: t('reminders.phrases.endedTitle'),
            body: t('reminders.phrases.endedBody'),
            sound: isAtNight(at, clock.zone()) ? 'silent' : lost.sound,
            owner: lost.owner,
          }),
        ]);
      await reminders.dismiss(
        idsOf((await reminders.shown()).filter(isOrdinary)),
      );
    });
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

/** Saves an answer once, however often it comes, and resolves to what the person is told. */
export function applyAnswer(
  answer: NotificationAnswer,
): Command<Promise<string | undefined>> {
  return (dispatch, _, { keyValue }) =>
    inTurn(keyValue, async () => {
      const { id, at, about } = answer.notification;
      const key = `${id}@${at}/${answer.action ?? 'tap'}`;
      const storage = dispatch(openStorage());
      if ((await storage.answers()).includes(key)) return undefined;
      const subject = SUBJECTS.find(({ kinds }) => kinds.includes(about.kind));
      const message = subject && (await dispatch(subject.answer(answer)));
      // The answer itself is saved, so a full device must not report it as failed.
      await storage.addAnswer(key).catch(() => undefined);
      return message;
    });
}

/** Acts on a reminder of the open account, and leaves the outcome for the screen to show. */
export function answerNotification(answer: NotificationAnswer): Command {
  return async (dispatch, getState, { reminders }) => {
    const { id, owner } = answer.notification;
    if (owner !== selectAccountKey(getState())) return;
    dispatch(reminderAnswered(answer.notification));
    try {
      const message = await dispatch(applyAnswer(answer));
      if (message) dispatch(outcomeChanged({ message }));
      dispatch(notificationDismissed(id));
      await reminders.dismiss([id]);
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
      // The sync may have found that the session has ended.
      await dispatch(
        getState().session.open ? refillReminders() : cancelReminders(),
      );
    }
  };
}
