import type { WeightUnit } from '../../models/settings';
import { dateOfDay, dayNumber } from '../time/calendar';
import type { Reading } from './trend';
import { toShown } from '../units/units';

type GoalFacts = {
  goalKg: number;
  /** The weight when the goal was set. */
  startKg: number;
  latest: Reading;
  trendKg: number;
  weeklyRateKg: number | null;
  today: string;
  unit: WeightUnit;
};

export type Forecast =
  | { kind: 'dated'; date: string }
  | { kind: 'reached' | 'early' | 'stale' | 'flat' | 'away' | 'far' };

export type GoalProgress = {
  aim: 'lose' | 'gain';
  remainingKg: number;
  /** How much of the way is done, from 0 to 1. */
  share: number;
  forecast: Forecast;
};

/** A slower pace shows as 0.0 kg a week. */
const FLAT_KG_A_WEEK = 0.05;
const FURTHEST_DAYS = 3 * 365;
/** A pace this old says nothing about today. */
export const STALE_DAYS = 30;

function forecastOf(facts: GoalFacts, sign: number): Forecast {
  const { goalKg, trendKg, weeklyRateKg, latest } = facts;
  const [today, last] = [dayNumber(facts.today), dayNumber(latest.date)];
  if (today - last > STALE_DAYS) return { kind: 'stale' };
  if (weeklyRateKg === null) return { kind: 'early' };
  if (Math.abs(weeklyRateKg) < FLAT_KG_A_WEEK) return { kind: 'flat' };
  if (Math.sign(weeklyRateKg) !== sign) return { kind: 'away' };
  const day = last + Math.round((7 * (goalKg - trendKg)) / weeklyRateKg);
  if (day - today > FURTHEST_DAYS) return { kind: 'far' };
  return { kind: 'dated', date: dateOfDay(Math.max(day, today + 1)) };
}

/** What remains counts from the latest weigh-in, which people can check. The date follows the trend. */
export function goalProgress(facts: GoalFacts): GoalProgress {
  const { goalKg, startKg, latest, unit } = facts;
  const sign = Math.sign(goalKg - startKg || goalKg - latest.weightKg) || -1;
  const aim = sign > 0 ? 'gain' : 'lose';
  const remainingKg = sign * (goalKg - latest.weightKg);
  if (toShown(remainingKg, unit) <= 0)
    return { aim, remainingKg: 0, share: 1, forecast: { kind: 'reached' } };
  const share = Math.max(0, 1 - remainingKg / Math.abs(goalKg - startKg));
  return { aim, remainingKg, share, forecast: forecastOf(facts, sign) };
}
