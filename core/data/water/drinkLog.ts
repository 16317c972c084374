import type { DrinkKey, DrinkLog, DrinkSize } from '../../models/drinks';
import { faultError } from '../../models/faults';
import { HOUR_MS, instantOf, localDate } from '../time/calendar';
import { byText } from '../lists';
import { toStamp } from '../sync/stamps';

/** A drink and how much of it. */
export type Serving = Pick<DrinkLog, 'iconId' | 'volumeMl'>;

type LocalNow = { now: number; zone: string };

/** Where a drink that was forgotten on an earlier day is put, until its time is edited. */
const FORGOTTEN_AT = '12:00';

/** A reminder that is answered later than this was forgotten. */
const FRESH_MS = 3 * HOUR_MS;

/** No reminder urges these. */
const ALCOHOL: DrinkKey[] = ['beer', 'wine'];

export function totalOf(servings: readonly Serving[]): number {
  return servings.reduce((sum, { volumeMl }) => sum + volumeMl, 0);
}

/** Millilitres by date. */
export function totalsByDate(
  logs: readonly DrinkLog[],
): Record<string, number> {
  const totals: Record<string, number> = {};
  logs.forEach(({ date, volumeMl }) => {
    totals[date] = (totals[date] ?? 0) + volumeMl;
  });
  return totals;
}

export function newestFirst(logs: readonly DrinkLog[]): DrinkLog[] {
  return [...logs].sort(byText(log => log.at + log.updatedAt)).reverse();
}

export function servingKey({ iconId, volumeMl }: Serving): string {
  return `${iconId} ${volumeMl}`;
}

/** The first few servings that differ. */
export function distinctServings(
  servings: readonly Serving[],
  count: number,
): Serving[] {
  const byKey = new Map(
    servings.map(({ iconId, volumeMl }) => {
      const serving = { iconId, volumeMl };
      return [servingKey(serving), serving];
    }),
  );
  return [...byKey.values()].slice(0, count);
}

/** The commonest serving, the latest among equals. Without any it is the first of water's sizes. */
export function usualServing(
  logs: readonly DrinkLog[],
  [glass]: readonly DrinkSize[],
): Serving {
  const soft = newestFirst(logs).filter(log => !ALCOHOL.includes(log.iconId));
  const keys = soft.map(servingKey);
  const timesOf = (serving: Serving): number => {
    const wanted = servingKey(serving);
    return keys.filter(key => key === wanted).length;
  };
  const [usual] = distinctServings(soft, Infinity).sort(
    (a, b) => timesOf(b) - timesOf(a),
  );
  return usual ?? { iconId: 'water', volumeMl: glass?.volumeMl ?? 250 };
}

/** When a new drink counts as drunk: now, or on an earlier day. */
export function placeDrink(
  { now, zone }: LocalNow,
  day?: string,
): Pick<DrinkLog, 'date' | 'at'> {
  const today = localDate(now, zone);
  const date = day ?? today;
  if (date > today) throw faultError('dayNotCome');
  const at = date === today ? now : instantOf(date, FORGOTTEN_AT, zone);
  return { date, at: toStamp(at) };
}

/** A reminder that is answered just after midnight counts for its own day, and a forgotten one for today. */
export function placeAnswer(
  here: LocalNow,
  reminder: { date: string; at: number },
): Pick<DrinkLog, 'date' | 'at'> {
  const placed = placeDrink(here);
  return reminder.date < placed.date && here.now - reminder.at <= FRESH_MS
    ? { date: reminder.date, at: toStamp(Math.min(reminder.at, here.now)) }
    : placed;
}

/** The stamp of a clock time on a drink's own day. */
export function stampWithin(
  date: string,
  time: string,
  { now, zone }: LocalNow,
): string {
  const at = instantOf(date, time, zone);
  if (at > now) throw faultError('timeNotCome', { field: 'time' });
  return toStamp(at);
}
