import {
  registerTaskAsync,
  scheduleNotificationAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import deviceReminders from '../clients/reminders/deviceReminders';
import {
  answerIn,
  followAnswers,
  leavesAppClosed,
} from '../clients/reminders/phoneAnswers';
import {
  channelIdOf,
  isAndroidBuild,
  openChannels,
  soundOf,
} from '../clients/reminders/phoneChannels';
import { faultOf } from '../core/models/faults';
import type {
  AppNotification,
  NotificationAnswer,
} from '../core/models/reminders';
import wordFault from '../locales/wordFault';
import saveBackgroundAnswer from '../store/reminders/backgroundAnswer';
import { refillInBackground } from '../store/reminders/commands';
import store from './deviceStore';

const TASK = 'answer-reminder';

const failureIdOf = ({ id }: AppNotification): string => `${id}/failed`;

/** No screen is there to tell. This carries no data, so no refill takes it for a stale reminder. */
async function showFailure(
  about: AppNotification,
  body: string,
): Promise<void> {
  await openChannels([about]);
  await scheduleNotificationAsync({
    identifier: failureIdOf(about),
    content: { title: about.title, body, ...soundOf(about) },
    trigger: { channelId: channelIdOf(about) },
  });
}

/** A press comes through the task, the listener or both, and the store saves it once. */
async function act(answer: NotificationAnswer): Promise<void> {
  const { notification } = answer;
  try {
    await store.dispatch(saveBackgroundAnswer(answer));
  } catch (error) {
    const problem = wordFault(faultOf(error));
    // The reminder stays, and its button may be pressed again.
    await showFailure(notification, t('reminders.answerFailed', { problem }));
    return;
  }
  // Android leaves a notification showing after one of its buttons is pressed.
  await deviceReminders
    .dismiss([notification.id, failureIdOf(notification)])
    .catch(() => undefined);
  // An answer that this sync cannot send goes with the next.
  await store.dispatch(refillInBackground()).catch(() => undefined);
  const { problem } = store.getState().reminders;
  if (problem)
    await showFailure(
      notification,
      t('reminders.notices.failed', { problem: wordFault(problem) }),
    );
}

if (isAndroidBuild()) {
  // The system may start the app for this task alone, so it is defined as the bundle loads.
  defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
    const heard = 'actionIdentifier' in data ? answerIn(data) : undefined;
    if (heard && leavesAppClosed(heard.answer.action)) await act(heard.answer);
  });
  // Without the task, the library keeps a press for the listener while its process lives.
  registerTaskAsync(TASK).catch(() => undefined);
  followAnswers('background', heard => {
    act(heard.answer).catch(() => undefined);
  });
}
