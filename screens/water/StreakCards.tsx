import type { ReactNode } from 'react';
import SummaryCards from '../../components/SummaryCards';
import { useAppSelector, useLoad } from '../../store/hooks';
import { selectStreaks } from '../../store/selectors/water';
import { loadDayTotals } from '../../store/water';
import { counted } from '../../utils/formats';

function daysOf(count: number | undefined): string {
  return count === undefined ? 'Counting…' : counted(count, 'day');
}

export default function StreakCards(): ReactNode {
  useLoad(loadDayTotals, '');
  const streaks = useAppSelector(selectStreaks);
  return (
    <SummaryCards
      cards={[
        { label: 'Current streak', figure: daysOf(streaks?.current) },
        { label: 'Best streak', figure: daysOf(streaks?.best) },
      ]}
    />
  );
}
