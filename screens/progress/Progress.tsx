import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import LeadCard from '../../components/LeadCard';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import PeriodStepper from '../../components/water/PeriodStepper';
import { rangeWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import { LATE_FROM_MINUTES } from '../../core/data/meals/outcomes';
import { mealFiguresOf } from '../../core/data/progress/mealFigures';
import { shiftDate } from '../../core/data/time/calendar';
import {
  rangeAround,
  SPANS,
  type Span,
} from '../../core/data/water/waterHistory';
import { selectNow, selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import { useMealDays } from '../../store/meals/loading';
import { selectAwaitsDay } from '../../store/sync/selectors';
import type { ScreenProps } from '../routes';
import HistoryNotice from '../sync/HistoryNotice';
import MealCalendar from './MealCalendar';
import PeriodCards from './PeriodCards';
import { NO_FIGURE, onTimeFigure } from './progressWords';
import ReportSheet from './ReportSheet';

export default function Progress({
  navigation,
}: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNow);
  const [span, setSpan] = useState<Span>('week');
  const [picked, setPicked] = useState<string>();
  const [reporting, setReporting] = useState(false);
  const chosen = picked && picked < today ? picked : today;
  const range = rangeAround(chosen, span, formats.locale.firstWeekday);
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
      <Segments
        name={t('water.history.period')}
        options={SPANS.map(value => ({
          value,
          label: t(`water.history.spans.${value}`),
        }))}
        value={span}
        onChange={setSpan}
      />
      <HistoryNotice meanwhile={t('progress.incomplete')} />
      <LeadCard
        stepper={
          <PeriodStepper
            label={rangeWords(range, span, today, formats, t)}
            step={span}
            atEnd={to >= today}
            onStep={way => setPicked(shiftDate(way < 0 ? from : to, way))}
          />
        }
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
      <Button
        kind="secondary"
        glyph="file-document-outline"
        label={t('progress.form.title')}
        onPress={() => setReporting(true)}
      />
      <ThemedText variant="footnote">
        {t('progress.rule', { minutes: LATE_FROM_MINUTES })}
      </ThemedText>
      {reporting && (
        <ReportSheet
          range={{ from, to: lastShown }}
          onClose={() => setReporting(false)}
        />
      )}
    </Page>
  );
}
