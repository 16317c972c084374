import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LeadCard from '../../components/LeadCard';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { MINUTE_MS, shiftDate } from '../../core/data/time/calendar';
import { nextMealOf, type Day } from '../../core/data/meals/days';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markMeal } from '../../store/meals/commands';
import { selectNow } from '../../store/device/selectors';
import { hapticSaved } from '../../utils/haptics';
import Starters from '../schedules/Starters';
import useAppNavigation from '../useAppNavigation';
import durationWords from '../../store/meals/durationWords';
import { selectDay } from '../../store/meals/selectors';
import DaySummary from './DaySummary';
import StartDayButton from './StartDayButton';

type Props = { day: Day; otherDays: Day[] };

function whenWords(time: string, msAhead: number, t: TFunction): string {
  const minutes = Math.ceil(msAhead / MINUTE_MS);
  if (minutes === 0) return t('meals.lead.now', { time });
  const duration = durationWords(Math.abs(minutes), t);
  return minutes > 0
    ? t('meals.lead.ahead', { time, duration })
    : t('meals.lead.ago', { time, duration });
}

function Tomorrow({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { timeAt } = useFormats();
  const day = useAppSelector(state => selectDay(state, date));
  const first = nextMealOf([day], useAppSelector(selectNow))?.meal;
  function words(): string {
    if (first)
      return t('meals.done.tomorrow', {
        meal: first.label,
        time: timeAt(first.time),
      });
    return day.waiting.length > 0
      ? t('meals.done.tomorrowWaits')
      : t('meals.done.tomorrowFree');
  }
  return (
    <ThemedText variant="strong" tone="onColor">
      {words()}
    </ThemedText>
  );
}

/** The one thing to do next. */
export default function TodayLead({ day, otherDays }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const now = useAppSelector(selectNow);
  const next = nextMealOf([...otherDays, day], now);
  const lastNightLeads = Boolean(nextMealOf(otherDays, now));
  const waits = day.waiting.length > 0;

  if (!day.schedule && !lastNightLeads) {
    return (
      <EmptyState
        glyph="silverware-fork-knife"
        title={t('meals.lead.noSchedule')}
        message={t('meals.lead.planOnce')}
      >
        <Starters />
        <Button
          label={t('meals.lead.goToSchedules')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedules' })}
        />
      </EmptyState>
    );
  }
  if (waits && !lastNightLeads) {
    return (
      <LeadCard
        figure={t('meals.lead.ready')}
        line={t('meals.lead.countFromStart')}
      >
        <StartDayButton />
      </LeadCard>
    );
  }
  if (!next) {
    return (
      <DaySummary day={day} none={t('meals.done.nothingLeft')}>
        <Tomorrow date={shiftDate(day.date, 1)} />
      </DaySummary>
    );
  }
  const { label, time, id } = next.meal;
  const address = { date: next.date, mealId: id };
  // The card moves on to the meal after, so a toast says which one was marked.
  const markEaten = async (): Promise<void> => {
    const receipts = await dispatch(markMeal(address, 'eaten'));
    hapticSaved();
    offerUndo(t('meals.marked.eaten', { meal: label }), receipts);
  };
  return (
    <>
      <LeadCard
        title={t('meals.lead.next')}
        figure={label}
        line={whenWords(formats.timeAt(time), Date.parse(time) - now, t)}
        aside={
          <Button
            kind="secondary"
            label={t('meals.lead.markEaten')}
            onPress={markEaten}
          />
        }
      />
      {waits && <StartDayButton />}
    </>
  );
}
