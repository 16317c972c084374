import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import {
  notificationSchema,
  type AppNotification,
  type NotificationAction,
  type NotificationAnswer,
} from '../../core/models/reminders';
import { isAndroidBuild } from './phoneChannels';

/** `tap` is the same for every delivery of one press. */
type PhoneAnswer = { tap: string; answer: NotificationAnswer };

/** On iOS a button that leaves a closed app closed does not reliably reach JavaScript. */
export const leavesAppClosed = (action?: NotificationAction): boolean =>
  isAndroidBuild() && action !== undefined && action !== 'start';

// The library asks for no ":" or "-" in a category's name.
export const categoryOf = ({ actions }: AppNotification): string =>
  actions.join('_');

export async function declareActions(
  notifications: AppNotification[],
): Promise<void> {
  const categories = new Map(
    notifications
      .filter(({ actions }) => actions.length > 0)
      .map(one => [categoryOf(one), one.actions]),
  );
  for (const [category, actions] of categories)
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map(action => ({
        identifier: action,
        buttonTitle: t(`reminders.actions.${action}`),
        options: { opensAppToForeground: !leavesAppClosed(action) },
      })),
    );
}

/** iOS hands a date trigger back as an interval, so the notification is read from the data. */
export function notificationIn({
  content,
}: Notifications.NotificationRequest): AppNotification | undefined {
  // A background task gets Android's data as text, which the library parses everywhere else.
  const raw: { data?: unknown; dataString?: string } = content;
  const data: unknown = raw.data ?? JSON.parse(raw.dataString ?? 'null');
  return notificationSchema.safeParse(data).data;
}

export function answerIn({
  actionIdentifier,
  notification: { request, date },
}: Notifications.NotificationResponse): PhoneAnswer | undefined {
  const notification = notificationIn(request);
  if (!notification) return undefined;
  const action = notification.actions.find(id => id === actionIdentifier);
  return {
    tap: `${request.identifier} ${date} ${actionIdentifier}`,
    answer: { notification, action },
  };
}

/** Follows one kind of answer, from the one that started the app on. A tap may come twice. */
export function followAnswers(
  kind: 'opening' | 'background',
  listener: (heard: PhoneAnswer) => void,
): () => void {
  const hear = (response: Notifications.NotificationResponse): void => {
    const heard = answerIn(response);
    if (!heard) return;
    const inBackground = leavesAppClosed(heard.answer.action);
    if (inBackground !== (kind === 'background')) return;
    Notifications.clearLastNotificationResponse();
    listener(heard);
  };
  const subscription =
    Notifications.addNotificationResponseReceivedListener(hear);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) hear(launch);
  return () => subscription.remove();
}
