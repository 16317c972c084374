import type { Day } from '../meals/days';
import { outcomesOf, tallyOf, type Tally } from '../meals/outcomes';

export type DayOutcomes = {
  date: string;
  meals: ReturnType<typeof outcomesOf>;
};

export type MealFigures = {
  days: DayOutcomes[];
  tally: Tally;
  /** In the order in which the names first appear. */
  byName: { label: string; tally: Tally }[];
  /** Of the meals that are settled. One eaten with no time counts on neither side. */
  onTime?: { meals: number; of: number; percent: number };
  /** Several names where they tie. */
  mostMissed?: { labels: string[]; times: number };
};

function shareOnTime({
  onTime,
  late,
  skipped,
  missed,
}: Tally): MealFigures['onTime'] {
  const of = onTime + late + skipped + missed;
  if (of === 0) return undefined;
  return { meals: onTime, of, percent: Math.round((100 * onTime) / of) };
}

function mostMissedOf(
  byName: MealFigures['byName'],
): MealFigures['mostMissed'] {
  const times = Math.max(0, ...byName.map(({ tally }) => tally.missed));
  if (times === 0) return undefined;
  const most = byName.filter(({ tally }) => tally.missed === times);
  return { labels: most.map(({ label }) => label), times };
}

export function mealFiguresOf(
  shown: readonly Day[],
  today: string,
  nowMs: number,
): MealFigures {
  const days = shown.map(day => ({
    date: day.date,
    meals: outcomesOf(day, today, nowMs),
  }));
  const meals = days.flatMap(day => day.meals);
  const tally = tallyOf(meals);
  const byName = [...new Set(meals.map(({ label }) => label))].map(label => ({
    label,
    tally: tallyOf(meals.filter(meal => meal.label === label)),
  }));
  return {
    days,
    tally,
    byName,
    onTime: shareOnTime(tally),
    mostMissed: mostMissedOf(byName),
  };
}
