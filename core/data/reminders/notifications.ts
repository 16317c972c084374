import type { DayMeal } from '../../models/meals';
import type { Alert } from '../../models/reminders';
import type { ReminderSound } from '../../models/settings';
import { HOUR_MS, instantOf, localTime, MINUTE_MS } from '../time/calendar';
import { isMealMarked, spanOf, type Day, type Routine } from '../meals/days';
import { sameContent } from '../sync/merge';
import { templatesOf } from '../meals/schedules';

export const WINDOW_MS = 48 * HOUR_MS;
export const MAX_PENDING = 60;
export const SNOOZE_MINUTES = 10;
/** Android may hold a notification back this long. One that is later still is given up. */
export const LATEST_DELIVERY_MS = HOUR_MS;

const QUIET_HOURS = { from: '22:00', until: '07:00' };

type Cue = Omit<Alert, 'sound' | 'owner'>;

/** What the reminders follow from. `days` are in order, and reach past both ends of the window. */
export type Outlook = {
  days: Day[];
  routine: Routine;
  sound: ReminderSound;
  owner: string;
};

function mealCues(date: string, meal: DayMeal): Cue[] {
  if (isMealMarked(meal)) return [];
  const cue = (slot: string, at: number, body: string): Cue => ({
    id: `${meal.id}/${slot}`,
    at,
    title: meal.label,
    body,
    about: { kind: 'meal', date, mealId: meal.id },
  });
  const cues = meal.reminders.map(({ direction, minutes }) => {
    const early = direction === 'before';
    return cue(
      `${direction}-${minutes}`,
      Date.parse(meal.time) + (early ? -minutes : minutes) * MINUTE_MS,
      early
        ? `Coming up in ${spanOf(minutes)}.`
        : `It was due ${spanOf(minutes)} ago. Have you eaten?`,
    );
  });
  return meal.snoozedUntil
    ? [...cues, cue('snooze', Date.parse(meal.snoozedUntil), 'Ready to eat?')]
    : cues;
}

function firstMealCues(day: Day, zone: string): Cue[] {
  const { date, schedule, meals, waiting } = day;
  if (!schedule?.firstMealReminder.enabled) return [];
  const id = `${date}/first`;
  const at = instantOf(date, schedule.firstMealReminder.time, zone);
  if (schedule.type === 'hourly') {
    const title = 'Ready for your first meal?';
    const body = 'Start your day, and your meals count from then.';
    return waiting.length > 0
      ? [{ id, at, title, body, about: { kind: 'start', date } }]
      : [];
  }
  const first = meals.find(({ scheduleId }) => scheduleId === schedule.id);
  if (!first || isMealMarked(first)) return [];
  return [
    {
      id,
      at,
      title: first.label,
      body: 'Time for your first meal of the day.',
      about: { kind: 'meal', date, mealId: first.id },
    },
  ];
}

/** Every reminder of these days, past ones too, in a list for each meal and each first-meal prompt. */
function alertGroups({ days, routine, sound, owner }: Outlook): Alert[][] {
  return days
    .flatMap(day => [
      firstMealCues(day, routine.zone),
      ...day.meals.map(meal => mealCues(day.date, meal)),
    ])
    .map(cues =>
      [...new Map(cues.map(cue => [cue.id, cue])).values()]
        .map(cue => ({ ...cue, sound, owner }))
        .sort((a, b) => a.at - b.at),
    );
}

/** Whether a schedule will remind on some day after those that were worked out. */
function remindsLater({ days, routine }: Outlook): boolean {
  const lastDate = days.at(-1)?.date ?? '';
  return routine.schedules.some(schedule => {
    const { enabled, type, date, firstMealReminder } = schedule;
    if (!enabled || (type === 'date' && (date ?? '') <= lastDate)) return false;
    return templatesOf(schedule, routine.templates).some(
      ({ reminders }) =>
        firstMealReminder.enabled ||
        (type !== 'hourly' && reminders.length > 0),
    );
  });
}

function refillNotice(outlook: Outlook, endMs: number, lastMs = 0): Alert {
  // On the hour, so that it is not scheduled anew each minute.
  const at = Math.min(
    endMs,
    Math.max(endMs - (endMs % HOUR_MS), lastMs + MINUTE_MS),
  );
  const time = localTime(at, outlook.routine.zone);
  const atNight = time >= QUIET_HOURS.from || time < QUIET_HOURS.until;
  return {
    id: 'refill',
    at,
    title: 'Open the app to keep reminders coming',
    body: 'They are set two days ahead, and those have run out.',
    sound: atNight ? 'silent' : outlook.sound,
    owner: outlook.owner,
    about: { kind: 'refill' },
  };
}

/** The reminders to have pending, soonest first. When room is short, every meal gets one first. */
export function wantedAlerts(
  outlook: Outlook,
  nowMs: number,
  room: number = MAX_PENDING,
): Alert[] {
  const endMs = nowMs + WINDOW_MS;
  const groups = alertGroups(outlook);
  const moreToCome =
    groups.flat().some(({ at }) => at > endMs) || remindsLater(outlook);
  const chosen = groups
    .flatMap(group =>
      group
        .filter(({ at }) => at > nowMs && at <= endMs)
        .map((alert, place) => ({ alert, rank: Math.min(place, 1) })),
    )
    .sort((a, b) => a.rank - b.rank || a.alert.at - b.alert.at)
    .slice(0, Math.max(0, moreToCome ? room - 1 : room))
    .map(({ alert }) => alert)
    .sort((a, b) => a.at - b.at);
  return moreToCome && room > 0
    ? [...chosen, refillNotice(outlook, endMs, chosen.at(-1)?.at)]
    : chosen;
}

/** Those of `alerts` whose meal has not been marked, moved or taken off the plan since. */
export function stillStanding(alerts: Alert[], outlook: Outlook): Alert[] {
  const standing = alertGroups(outlook).flat();
  return alerts.filter(({ id, at, owner }) =>
    standing.some(
      other => other.id === id && other.at === at && other.owner === owner,
    ),
  );
}

/** What to change in the system's pending list. `missing` is the part of `wanted` that it lacks. */
export function compareAlerts(
  pending: Alert[],
  outlook: Outlook,
  nowMs: number,
): { wanted: Alert[]; missing: Alert[]; surplusIds: string[] } {
  // A reminder that is due but not yet shown must not be taken for a stale one.
  const due = stillStanding(
    pending.filter(({ at }) => at <= nowMs && nowMs - at <= LATEST_DELIVERY_MS),
    outlook,
  );
  const wanted = wantedAlerts(outlook, nowMs, MAX_PENDING - due.length);
  const pendingById = new Map(pending.map(alert => [alert.id, alert]));
  const keptIds = new Set([...due, ...wanted].map(({ id }) => id));
  return {
    wanted,
    missing: wanted.filter(one => !sameContent(pendingById.get(one.id), one)),
    surplusIds: [...pendingById.keys()].filter(id => !keptIds.has(id)),
  };
}
