import type { ReactNode } from 'react';
import { shiftDate } from '../../core/data/time/calendar';
import { monthAround } from '../../core/data/water/waterHistory';
import { useDays, useLoad } from '../../store/hooks';
import { loadDayTotals } from '../../store/water/loading';

type Props = { date: string };

/** Shows nothing. It reads what History needs next: this month, the one before, and the streaks. */
export default function PreloadHistory({ date }: Props): ReactNode {
  const { from, to } = monthAround(date);
  useDays('drinkLog', monthAround(shiftDate(from, -1)).from, to);
  useLoad(loadDayTotals, '');
  return null;
}
