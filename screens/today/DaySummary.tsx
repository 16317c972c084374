import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LeadCard from '../../components/LeadCard';
import type { Day } from '../../core/data/meals/days';
import { outcomesOf, tallyOf } from '../../core/data/meals/outcomes';
import { selectNow, selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';

type Props = {
  day: Day;
  /** The figure of a day with nothing to count. */
  none: string;
  aside?: ReactNode;
  children?: ReactNode;
};

const TOLD = ['onTime', 'late', 'skipped', 'missed'] as const;

/** How a day went. Meals that are still open, or lay before their schedule began, do not count. */
export default function DaySummary({ day, none, ...card }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const tally = tallyOf(outcomesOf(day, today, useAppSelector(selectNow)));
  const eaten = tally.onTime + tally.late + tally.eaten;
  const count = eaten + tally.skipped + tally.missed;
  const facts = TOLD.filter(outcome => tally[outcome] > 0).map(outcome =>
    t(`progress.counts.${outcome}`, { count: tally[outcome] }),
  );
  return (
    <LeadCard
      figure={count > 0 ? t('meals.lead.eatenOf', { eaten, count }) : none}
      line={facts.length > 0 ? facts.join(' · ') : undefined}
      {...card}
    />
  );
}
