import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import SummaryCards from '../../components/SummaryCards';
import { useAppSelector, useLoad } from '../../store/hooks';
import { loadDayTotals } from '../../store/water/loading';
import { selectStreaks } from '../../store/water/selectors';

export default function StreakCards(): ReactNode {
  const { t } = useTranslation();
  useLoad(loadDayTotals, '');
  const streaks = useAppSelector(selectStreaks, shallowEqual);
  const daysOf = (count: number | undefined): string =>
    count === undefined
      ? t('water.streaks.counting')
      : t('water.streaks.days', { count });
  return (
    <SummaryCards
      cards={[
        { label: t('water.streaks.current'), figure: daysOf(streaks.current) },
        { label: t('water.streaks.best'), figure: daysOf(streaks.best) },
      ]}
    />
  );
}
