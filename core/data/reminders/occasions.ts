import { z } from 'zod';
import type { AppNotification } from '../../models/reminders';
import { HOUR_MS, localTime } from '../time/calendar';
import type { ReminderSource } from './source';

/** When the reminder of each occasion was set to come. */
export const occasionsSchema = z.record(z.string(), z.number());

export type Occasions = z.infer<typeof occasionsSchema>;

/** `name` has the date. `clockMs` is the time of day that the reminder follows from. */
export function occasionOf(
  name: string,
  clockMs: number,
  zone: string,
): string {
  return `${name}@${localTime(clockMs, zone)}`;
}

/** Longer than the distance between any two zones. */
const KEPT_MS = 48 * HOUR_MS;

const lately = (set: Occasions, nowMs: number): [string, number][] =>
  Object.entries(set).filter(([, at]) => at <= nowMs && at > nowMs - KEPT_MS);

/** The sources without what has come already and would now come again. One that the system still holds has not come. */
export function withoutRepeats(
  sources: ReminderSource[],
  set: Occasions,
  pending: AppNotification[],
  nowMs: number,
): ReminderSource[] {
  const came = new Set(
    lately(set, nowMs)
      .filter(([, at]) => !pending.some(one => one.at === at))
      .map(([occasion]) => occasion),
  );
  return sources.map(source => ({
    ...source,
    groups: source.groups.map(group =>
      group.filter(
        ({ at, occasion = '' }) => at <= nowMs || !came.has(occasion),
      ),
    ),
  }));
}

/** What to remember after a refill: those that came lately, and those that are set now. */
export function occasionsAfter(
  sources: ReminderSource[],
  set: Occasions,
  wanted: AppNotification[],
  nowMs: number,
): Occasions {
  const ids = new Set(wanted.map(({ id }) => id));
  const coming = sources
    .flatMap(({ groups }) => groups.flat())
    .flatMap(({ id, at, occasion }) =>
      occasion && ids.has(id) ? [[occasion, at] as const] : [],
    );
  return Object.fromEntries([...lately(set, nowMs), ...coming]);
}
