import type { ReactNode } from 'react';
import { shiftDate } from '../../core/data/time/calendar';
import { monthAround } from '../../core/data/water/waterHistory';
import { useDays } from '../../store/hooks';

type Props = { date: string };

/** Shows nothing. It reads what History needs next: this month and the one before. */
export default function PreloadHistory({ date }: Props): ReactNode {
  const { from, to } = monthAround(date);
  useDays('drinkLog', monthAround(shiftDate(from, -1)).from, to);
  return null;
}
