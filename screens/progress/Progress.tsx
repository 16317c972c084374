import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { LATE_FROM_MINUTES } from '../../core/data/meals/outcomes';
import { mealFiguresOf } from '../../core/data/progress/mealFigures';
import { selectNow, selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import { useMealDays } from '../../store/meals/loading';
import { selectAwaitsDay } from '../../store/sync/selectors';
import PeriodLead from '../periods/PeriodLead';
import usePeriod from '../periods/usePeriod';
import type { ScreenProps } from '../routes';
import MealCalendar from './MealCalendar';
import PeriodCards from './PeriodCards';
import { NO_FIGURE, onTimeFigure } from './progressWords';
import ReportButton from './ReportButton';

export default function Progress({
  navigation,
}: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNow);
  const period = usePeriod();
  const { range } = period;
  const { from, to } = range;
  const lastShown = to < today ? to : today;

  const days = useMealDays(from, lastShown);
  // Days whose marks are still on their way would read as missed.
  const awaited = useAppSelector(state => selectAwaitsDay(state, from));
  const figures = useMemo(
    () => (days && !awaited ? mealFiguresOf(days, today, now) : undefined),
    [days, awaited, today, now],
  );
  const lead = figures && onTimeFigure(figures, t);
  const openDay = (date: string): void =>
    navigation.popTo('Tabs', { screen: 'Today', params: { date } });

  return (
    <Page>
      <PeriodLead
        period={period}
        meanwhile={t('progress.incomplete')}
        title={t('progress.onTime.title')}
        figure={lead?.figure ?? NO_FIGURE}
        line={lead?.line ?? t('progress.loading')}
      />
      <MealCalendar
        range={range}
        today={today}
        figures={figures}
        onOpen={openDay}
      />
      <PeriodCards range={range} meals={figures} />
      <ReportButton range={{ from, to: lastShown }} />
      <ThemedText variant="footnote">
        {t('progress.rule', { minutes: LATE_FROM_MINUTES })}
      </ThemedText>
    </Page>
  );
}
