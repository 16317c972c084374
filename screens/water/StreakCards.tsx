import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import SummaryCards from '../../components/SummaryCards';
import { useAppSelector } from '../../store/hooks';
import { selectStreaks } from '../../store/water/selectors';
import counted from '../../core/data/counted';

function daysOf(count: number | undefined): string {
  return count === undefined ? 'Counting…' : counted(count, 'day');
}

export default function StreakCards(): ReactNode {
  const streaks = useAppSelector(selectStreaks, shallowEqual);
  return (
    <SummaryCards
      cards={[
        { label: 'Current streak', figure: daysOf(streaks.current) },
        { label: 'Best streak', figure: daysOf(streaks.best) },
      ]}
    />
  );
}
