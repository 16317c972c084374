import type { AppNotification } from '../../models/reminders';
import type { ReminderSound } from '../../models/settings';
import { HOUR_MS, instantOf, localTime, MINUTE_MS } from '../time/calendar';
import {
  isMealMarked,
  type Day,
  type Routine,
  type ShownMeal,
} from '../meals/days';
import { sameContent } from '../sync/stampedItem';
import { datesOf, templatesOf } from '../meals/schedules';

export const WINDOW_MS = 48 * HOUR_MS;
export const MAX_PENDING = 60;
export const SNOOZE_MINUTES = 10;
/** Android may hold a notification back this long. One that is later still is given up. */
export const LATEST_DELIVERY_MS = HOUR_MS;

const QUIET_HOURS = { from: '22:00', until: '07:00' };

type NotificationContent = Omit<AppNotification, 'sound' | 'owner'>;

type Phrase =
  | 'comingUp'
  | 'wasDue'
  | 'snoozeOver'
  | 'startTitle'
  | 'startBody'
  | 'firstMeal'
  | 'refillTitle'
  | 'refillBody';

/** Words a phrase. Some tell of a number of minutes. */
export type Say = (phrase: Phrase, minutes?: number) => string;

/** What the reminders follow from. `days` are in order, and reach past both ends of the window. */
export type ReminderInputs = {
  days: Day[];
  routine: Routine;
  sound: ReminderSound;
  owner: string;
  say: Say;
};

function mealNotifications(
  date: string,
  meal: ShownMeal,
  say: Say,
): NotificationContent[] {
  if (isMealMarked(meal) || meal.beforeStart) return [];
  const content = (
    slot: string,
    at: number,
    body: string,
  ): NotificationContent => ({
    id: `${meal.id}/${slot}`,
    at,
    title: meal.label,
    body,
    about: { kind: 'meal', date, mealId: meal.id },
  });
  const contents = meal.reminders.map(({ direction, minutes }) => {
    const early = direction === 'before';
    return content(
      `${direction}-${minutes}`,
      Date.parse(meal.time) + (early ? -minutes : minutes) * MINUTE_MS,
      say(early ? 'comingUp' : 'wasDue', minutes),
    );
  });
  return meal.snoozedUntil
    ? [
        ...contents,
        content('snooze', Date.parse(meal.snoozedUntil), say('snoozeOver')),
      ]
    : contents;
}

function firstMealNotifications(
  day: Day,
  zone: string,
  say: Say,
): NotificationContent[] {
  const { date, schedule, meals, waiting } = day;
  if (!schedule?.firstMealReminder.enabled) return [];
  const id = `${date}/first`;
  const at = instantOf(date, schedule.firstMealReminder.time, zone);
  if (schedule.type === 'hourly') {
    const title = say('startTitle');
    const body = say('startBody');
    return waiting.length > 0
      ? [{ id, at, title, body, about: { kind: 'start', date } }]
      : [];
  }
  const first = meals.find(({ scheduleId }) => scheduleId === schedule.id);
  if (!first || isMealMarked(first) || first.beforeStart) return [];
  return [
    {
      id,
      at,
      title: first.label,
      body: say('firstMeal'),
      about: { kind: 'meal', date, mealId: first.id },
    },
  ];
}

/** Every reminder of these days, past ones too, in a list for each meal and each first-meal prompt. */
function notificationGroups({
  days,
  routine,
  sound,
  owner,
  say,
}: ReminderInputs): AppNotification[][] {
  return days
    .flatMap(day => [
      firstMealNotifications(day, routine.zone, say),
      ...day.meals.map(meal => mealNotifications(day.date, meal, say)),
    ])
    .map(contents =>
      [...new Map(contents.map(content => [content.id, content])).values()]
        .map(content => ({ ...content, sound, owner }))
        .sort((a, b) => a.at - b.at),
    );
}

/** Whether a schedule will remind on some day after those that were worked out. */
function remindsLater({ days, routine }: ReminderInputs): boolean {
  const lastDate = days.at(-1)?.date ?? '';
  return routine.schedules.some(schedule => {
    const { enabled, type, firstMealReminder } = schedule;
    if (!enabled || (type === 'date' && datesOf(schedule).last <= lastDate))
      return false;
    return templatesOf(schedule, routine.templates).some(
      ({ reminders }) =>
        firstMealReminder.enabled ||
        (type !== 'hourly' && reminders.length > 0),
    );
  });
}

function refillNotice(
  inputs: ReminderInputs,
  endMs: number,
  lastMs = 0,
): AppNotification {
  // On the hour, so that it is not scheduled anew each minute.
  const at = Math.min(
    endMs,
    Math.max(endMs - (endMs % HOUR_MS), lastMs + MINUTE_MS),
  );
  const time = localTime(at, inputs.routine.zone);
  const atNight = time >= QUIET_HOURS.from || time < QUIET_HOURS.until;
  return {
    id: 'refill',
    at,
    title: inputs.say('refillTitle'),
    body: inputs.say('refillBody'),
    sound: atNight ? 'silent' : inputs.sound,
    owner: inputs.owner,
    about: { kind: 'refill' },
  };
}

/** The reminders to have pending, soonest first. When room is short, every meal gets one first. */
export function wantedNotifications(
  inputs: ReminderInputs,
  nowMs: number,
  room: number = MAX_PENDING,
): AppNotification[] {
  const endMs = nowMs + WINDOW_MS;
  const groups = notificationGroups(inputs);
  const moreToCome =
    groups.flat().some(({ at }) => at > endMs) || remindsLater(inputs);
  const chosen = groups
    .flatMap(group =>
      group
        .filter(({ at }) => at > nowMs && at <= endMs)
        .map((notification, place) => ({
          notification,
          rank: Math.min(place, 1),
        })),
    )
    .sort((a, b) => a.rank - b.rank || a.notification.at - b.notification.at)
    .slice(0, Math.max(0, moreToCome ? room - 1 : room))
    .map(({ notification }) => notification)
    .sort((a, b) => a.at - b.at);
  return moreToCome && room > 0
    ? [...chosen, refillNotice(inputs, endMs, chosen.at(-1)?.at)]
    : chosen;
}

/** Those of `notifications` whose meal has not been marked, moved or taken off the plan since. */
export function stillStanding(
  notifications: AppNotification[],
  inputs: ReminderInputs,
): AppNotification[] {
  const standing = notificationGroups(inputs).flat();
  return notifications.filter(({ id, at, owner }) =>
    standing.some(
      other => other.id === id && other.at === at && other.owner === owner,
    ),
  );
}

/** What to change in the system's pending list. `missing` is the part of `wanted` that it lacks. */
export function compareNotifications(
  pending: AppNotification[],
  inputs: ReminderInputs,
  nowMs: number,
): {
  wanted: AppNotification[];
  missing: AppNotification[];
  surplusIds: string[];
} {
  // A reminder that is due but not yet shown must not be taken for a stale one.
  const due = stillStanding(
    pending.filter(({ at }) => at <= nowMs && nowMs - at <= LATEST_DELIVERY_MS),
    inputs,
  );
  const wanted = wantedNotifications(inputs, nowMs, MAX_PENDING - due.length);
  const pendingById = new Map(
    pending.map(notification => [notification.id, notification]),
  );
  const keptIds = new Set([...due, ...wanted].map(({ id }) => id));
  return {
    wanted,
    missing: wanted.filter(one => !sameContent(pendingById.get(one.id), one)),
    surplusIds: [...pendingById.keys()].filter(id => !keptIds.has(id)),
  };
}
