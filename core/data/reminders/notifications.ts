import type { AppNotification } from '../../models/reminders';
import type { ReminderSound } from '../../models/settings';
import { sameContent } from '../sync/stampedItem';
import { HOUR_MS, localTime, MINUTE_MS } from '../time/calendar';
import type { PlannedReminder, ReminderSource } from './source';

export const WINDOW_MS = 48 * HOUR_MS;
export const MAX_PENDING = 60;
/** Android may hold a notification back this long. One that is later still is given up. */
export const LATEST_DELIVERY_MS = HOUR_MS;

const QUIET_HOURS = { from: '22:00', until: '07:00' };

/** What the reminders follow from. */
export type ReminderInputs = {
  sources: ReminderSource[];
  zone: string;
  sound: ReminderSound;
  owner: string;
  /** Reminders before this instant are left out. */
  pausedUntilMs: number;
  refillWords: { title: string; body: string };
};

function notificationOf(
  { staleAt, occasion, ...reminder }: PlannedReminder,
  { channel }: ReminderSource,
  { sound, owner }: ReminderInputs,
): AppNotification {
  return { ...reminder, channel, sound, owner };
}

/** Whether a notice that nobody asked for would wake someone. */
export function isAtNight(ms: number, zone: string): boolean {
  const time = localTime(ms, zone);
  return time >= QUIET_HOURS.from || time < QUIET_HOURS.until;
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
  const quiet = isAtNight(at, inputs.zone) || at < inputs.pausedUntilMs;
  return {
    id: 'refill',
    at,
    ...inputs.refillWords,
    // It comes during a pause too, or a closed app would never remind again.
    sound: quiet ? 'silent' : inputs.sound,
    owner: inputs.owner,
    channel: 'meals',
    actions: [],
    about: { kind: 'refill' },
  };
}

/**
 * The reminders to have pending, soonest first. When room is short, every group gets one, in the
 * order of the sources' priority, and the rest go soonest first.
 */
export function wantedNotifications(
  inputs: ReminderInputs,
  nowMs: number,
  room: number = MAX_PENDING,
): AppNotification[] {
  const { sources, pausedUntilMs } = inputs;
  const endMs = nowMs + WINDOW_MS;
  const moreToCome = sources.some(
    ({ groups, continuesLater }) =>
      continuesLater || groups.flat().some(({ at }) => at > endMs),
  );
  const chosen = sources
    .flatMap(source =>
      source.groups.flatMap(group =>
        group
          .filter(({ at }) => at > nowMs && at <= endMs && at >= pausedUntilMs)
          .sort((a, b) => a.at - b.at)
          .map((reminder, place) => ({
            notification: notificationOf(reminder, source, inputs),
            rank: place === 0 ? source.priority : Number.MAX_SAFE_INTEGER,
          })),
      ),
    )
    .sort((a, b) => a.rank - b.rank || a.notification.at - b.notification.at)
    .slice(0, Math.max(0, moreToCome ? room - 1 : room))
    .map(({ notification }) => notification)
    .sort((a, b) => a.at - b.at);
  return moreToCome && room > 0
    ? [...chosen, refillNotice(inputs, endMs, chosen.at(-1)?.at)]
    : chosen;
}

/**
 * Those of `notifications` that still hold: their source plans them as it did, their time is not
 * over, and none of the others has replaced them. A test has no source, and holds.
 */
export function stillStanding(
  notifications: AppNotification[],
  { sources, owner }: ReminderInputs,
  nowMs: number,
): AppNotification[] {
  const own = notifications.filter(one => one.owner === owner);
  const standing = sources
    .flatMap(({ groups }) => groups)
    .flatMap(group => {
      const [latest] = group
        .filter(({ id, at }) => own.some(one => one.id === id && one.at === at))
        .sort((a, b) => b.at - a.at);
      return latest && latest.staleAt > nowMs ? [latest] : [];
    });
  return own.filter(
    ({ id, at, about }) =>
      about.kind === 'test' ||
      standing.some(one => one.id === id && one.at === at),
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
  const onTheWay = stillStanding(
    pending.filter(
      ({ at, about }) =>
        nowMs - at <= LATEST_DELIVERY_MS &&
        (about.kind === 'test' || (at <= nowMs && at >= inputs.pausedUntilMs)),
    ),
    inputs,
    nowMs,
  );
  const wanted = wantedNotifications(
    inputs,
    nowMs,
    MAX_PENDING - onTheWay.length,
  );
  const pendingById = new Map(
    pending.map(notification => [notification.id, notification]),
  );
  const keptIds = new Set([...onTheWay, ...wanted].map(({ id }) => id));
  return {
    wanted,
    missing: wanted.filter(one => !sameContent(pendingById.get(one.id), one)),
    surplusIds: [...pendingById.keys()].filter(id => !keptIds.has(id)),
  };
}
