import type { TFunction } from 'i18next';
import type { Outcome, Tally } from '../../core/data/meals/outcomes';
import type { MealFigures } from '../../core/data/progress/mealFigures';
import type { TrendChange } from '../../core/data/progress/trendChange';
import type { RangeSummary } from '../../core/data/water/waterHistory';
import type { Formats } from '../../utils/formats';

/** One of the four figures that the screen and the report share. */
export type Figure = { label: string; figure: string; line: string };

export const NO_FIGURE = '–';

const ALWAYS_NAMED: Outcome[] = ['onTime', 'late', 'skipped', 'missed'];
const OUTCOMES: Outcome[] = [...ALWAYS_NAMED, 'eaten', 'open'];

/** What a legend or a table lists: the four usual outcomes, and the others where they occur. */
export function outcomesToList(tally: Tally): Outcome[] {
  return OUTCOMES.filter(
    outcome => ALWAYS_NAMED.includes(outcome) || tally[outcome] > 0,
  );
}

/** "2 on time, 1 missed" */
export function tallyWords(tally: Tally, t: TFunction): string {
  const counts = OUTCOMES.filter(outcome => tally[outcome] > 0).map(outcome =>
    t(`progress.counts.${outcome}`, { count: tally[outcome] }),
  );
  return counts.join(', ') || t('progress.noMeals');
}

export function onTimeFigure({ onTime }: MealFigures, t: TFunction): Figure {
  const label = t('progress.onTime.title');
  if (!onTime)
    return { label, figure: NO_FIGURE, line: t('progress.onTime.none') };
  return {
    label,
    figure: t('water.percent', { percent: onTime.percent }),
    line: t('progress.onTime.of', { meals: onTime.meals, count: onTime.of }),
  };
}

export function missedFigure(
  { mostMissed }: MealFigures,
  t: TFunction,
): Figure {
  const label = t('progress.missed.title');
  if (!mostMissed)
    return { label, figure: NO_FIGURE, line: t('progress.missed.none') };
  const { labels, times: count } = mostMissed;
  return {
    label,
    figure: labels.join(', '),
    line:
      labels.length > 1
        ? t('progress.missed.timesEach', { count })
        : t('progress.missed.times', { count }),
  };
}

export function trendFigure(
  change: TrendChange | undefined,
  formats: Formats,
  t: TFunction,
): Figure {
  const label = t('progress.trend.title');
  if (!change)
    return { label, figure: NO_FIGURE, line: t('progress.trend.none') };
  const { first, last } = change;
  return {
    label,
    figure: formats.changeBetween(first.trendKg, last.trendKg),
    line: `${formats.day(first.date)} – ${formats.day(last.date)}`,
  };
}

export function waterFigure(
  { loggedDays, averageMl }: RangeSummary,
  formats: Formats,
  t: TFunction,
): Figure {
  const label = t('progress.water.title');
  if (loggedDays === 0)
    return { label, figure: NO_FIGURE, line: t('progress.water.none') };
  return {
    label,
    figure: formats.volume(averageMl),
    line: t('progress.water.over', { count: loggedDays }),
  };
}
