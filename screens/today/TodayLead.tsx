import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LeadCard from '../../components/LeadCard';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { nextMealOf, type Day } from '../../core/data/meals/days';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markMeal, startDay } from '../../store/meals/commands';
import { selectNow } from '../../store/device/selectors';
import { hapticSaved } from '../../utils/haptics';
import useAppNavigation from '../useAppNavigation';
import durationWords from '../../store/meals/durationWords';

type Props = { day: Day; otherDays: Day[] };

function whenWords(time: string, msAhead: number, t: TFunction): string {
  const minutes = Math.ceil(msAhead / MINUTE_MS);
  if (minutes === 0) return t('meals.lead.now', { time });
  const duration = durationWords(Math.abs(minutes), t);
  return minutes > 0
    ? t('meals.lead.ahead', { time, duration })
    : t('meals.lead.ago', { time, duration });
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
  const title = formats.weekdayAndDay(day.date);

  if (!day.schedule && !nextMealOf(otherDays, now)) {
    return (
      <EmptyState
        glyph="silverware-fork-knife"
        title={t('meals.lead.noSchedule')}
        message={t('meals.lead.planOnce')}
      >
        <Button
          label={t('meals.lead.goToSchedules')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedules' })}
        />
      </EmptyState>
    );
  }
  if (day.waiting.length > 0) {
    return (
      <LeadCard
        title={title}
        figure={t('meals.lead.ready')}
        line={t('meals.lead.countFromStart')}
      >
        <Button
          kind="secondary"
          label={t('reminders.actions.start')}
          onPress={() => dispatch(startDay()).then(hapticSaved)}
        />
      </LeadCard>
    );
  }
  if (!next) {
    const eaten = day.meals.filter(({ status }) => status === 'eaten');
    return (
      <LeadCard
        title={title}
        figure={t('meals.lead.eatenOf', {
          eaten: eaten.length,
          count: day.meals.length,
        })}
        line={t('meals.lead.noMore')}
      />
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
    <LeadCard
      title={t('meals.lead.next')}
      figure={label}
      line={whenWords(formats.timeAt(time), Date.parse(time) - now, t)}
    >
      <Button
        kind="secondary"
        glyph="check"
        label={t('meals.lead.markEaten')}
        onPress={markEaten}
      />
    </LeadCard>
  );
}
