import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SummaryCards from '../../components/SummaryCards';
import useFormats from '../../context/useFormats';
import type { MealFigures } from '../../core/data/progress/mealFigures';
import { trendChangeIn } from '../../core/data/progress/trendChange';
import type { DateRange } from '../../core/data/water/waterHistory';
import { useAppSelector, useDays, useWeighInsLoaded } from '../../store/hooks';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import selectRangeSummary from '../../store/water/rangeSummary';
import { selectWaterEnabled } from '../../store/water/selectors';
import { selectReadings, seriesFor } from '../../store/weighIns/selectors';
import {
  missedFigure,
  NO_FIGURE,
  trendFigure,
  waterFigure,
  type Figure,
} from './progressWords';

type Props = { range: DateRange; meals: MealFigures | undefined };

/** The weight trend's change, the water average and the meal most often missed. */
export default function PeriodCards({ range, meals }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const hasDrinks = useDays('drinkLog', range.from, range.to);
  const drinks = useAppSelector(state => selectRangeSummary(state, range));
  // The trend rests on the whole log, which the Weigh-ins tab shares. The screen does not wait for it.
  const hasLog = useDeferredValue(useWeighInsLoaded(), false);
  const readings = useAppSelector(state =>
    hasLog && !selectAwaitsHistory(state) ? selectReadings(state) : undefined,
  );
  const loading = (label: string): Figure => ({
    label,
    figure: NO_FIGURE,
    line: t('progress.loading'),
  });

  const trend = readings
    ? trendFigure(trendChangeIn(seriesFor(readings).points, range), formats, t)
    : loading(t('progress.trend.title'));
  const water = hasDrinks
    ? waterFigure(drinks, formats, t)
    : loading(t('progress.water.title'));
  const missed = meals
    ? missedFigure(meals, t)
    : loading(t('progress.missed.title'));
  return (
    <SummaryCards
      cards={waterEnabled ? [trend, water, missed] : [trend, missed]}
    />
  );
}
