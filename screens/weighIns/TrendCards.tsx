import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SummaryCards from '../../components/SummaryCards';
import useBelowFold from '../../components/useBelowFold';
import useFormats from '../../context/useFormats';
import { dayNumber } from '../../core/data/time/calendar';
import type { Reading } from '../../core/data/weighIns/trend';
import { STALE_DAYS } from '../../core/data/weighIns/goalForecast';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { seriesFor } from '../../store/weighIns/selectors';
import ChartCard from './ChartCard';
import GoalCard from './GoalCard';
import { briefDate } from './weighInWords';

type Props = {
  readings: Reading[];
  onEdit: (date: string) => void;
  onEditGoal: (latestKg: number) => void;
};

/** All that rests on the trend. */
export default function TrendCards({
  readings,
  onEdit,
  onEditGoal,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const belowFold = useBelowFold();
  const today = useAppSelector(selectToday);
  const series = seriesFor(readings);
  const { points, weeklyRateKg } = series;
  const latest = points.at(-1);
  if (!latest) return null;
  const asOf =
    dayNumber(today) - latest.day > STALE_DAYS
      ? t('weighIns.trend.asOf', {
          date: briefDate(latest.date, today, formats),
        })
      : undefined;
  return (
    <>
      <SummaryCards
        cards={[
          {
            label: t('weighIns.trend.weight'),
            figure: formats.weight(latest.trendKg),
            line: asOf,
          },
          weeklyRateKg === null
            ? {
                label: t('weighIns.trend.perWeek'),
                figure: '–',
                line: t('weighIns.trend.early'),
              }
            : {
                label: t('weighIns.trend.perWeek'),
                figure: formats.weightChange(weeklyRateKg),
                line: asOf,
              },
        ]}
      />
      <ChartCard points={points} onEdit={onEdit} />
      {belowFold && <GoalCard series={series} onEdit={onEditGoal} />}
    </>
  );
}
