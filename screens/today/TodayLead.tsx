import type { ReactNode } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LeadCard from '../../components/LeadCard';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { MINUTE_MS } from '../../core/data/time/calendar';
import {
  nextMealOf,
  formatDuration,
  type Day,
} from '../../core/data/meals/days';
import { ACTION_LABELS } from '../../core/models/reminders';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markMeal, startDay } from '../../store/meals/commands';
import { selectNow } from '../../store/device/selectors';
import { hapticSaved } from '../../utils/haptics';
import useAppNavigation from '../useAppNavigation';

type Props = { day: Day; otherDays: Day[] };

function distanceTo(time: string, nowMs: number): string {
  const minutes = Math.ceil((Date.parse(time) - nowMs) / MINUTE_MS);
  if (minutes === 0) return 'now';
  return minutes > 0
    ? `in ${formatDuration(minutes)}`
    : `${formatDuration(-minutes)} ago`;
}

/** The one thing to do next. */
export default function TodayLead({ day, otherDays }: Props): ReactNode {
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
        title="No schedule active today"
        message="Plan your meals once, and get a reminder for each."
      >
        <Button
          label="Go to Schedules"
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedules' })}
        />
      </EmptyState>
    );
  }
  if (day.waiting.length > 0) {
    return (
      <LeadCard
        title={title}
        figure="Ready to eat?"
        line="Your meals count from when you start."
      >
        <Button
          kind="secondary"
          label={ACTION_LABELS.start}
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
        figure={`${eaten.length} of ${day.meals.length} eaten`}
        line="No more meals are planned today."
      />
    );
  }
  const { label, time, id } = next.meal;
  const address = { date: next.date, mealId: id };
  // The card moves on to the meal after, so a toast says which one was marked.
  const markEaten = async (): Promise<void> => {
    const receipts = await dispatch(markMeal(address, 'eaten'));
    hapticSaved();
    offerUndo(`${label} marked eaten`, receipts);
  };
  return (
    <LeadCard
      title="Next meal"
      figure={label}
      line={`${formats.timeAt(time)}, ${distanceTo(time, now)}`}
    >
      <Button
        kind="secondary"
        glyph="check"
        label="Mark eaten"
        onPress={markEaten}
      />
    </LeadCard>
  );
}
