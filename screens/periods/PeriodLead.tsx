import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LeadCard from '../../components/LeadCard';
import Segments from '../../components/Segments';
import PeriodStepper from '../../components/water/PeriodStepper';
import { shiftDate } from '../../core/data/time/calendar';
import { SPANS } from '../../core/data/water/waterHistory';
import HistoryNotice from '../sync/HistoryNotice';
import type { Period } from './usePeriod';

type Props = {
  period: Period;
  /** What the screen lacks while the history is on its way. */
  meanwhile: string;
  title: string;
  figure: string;
  line: string;
};

/** The choice of week or month, over the period's main figure and the arrows that step through time. */
export default function PeriodLead({
  period: { span, range, label, isLatest, setSpan, choose },
  meanwhile,
  ...lead
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Segments
        name={t('water.history.period')}
        options={SPANS.map(value => ({
          value,
          label: t(`water.history.spans.${value}`),
        }))}
        value={span}
        onChange={setSpan}
      />
      <HistoryNotice meanwhile={meanwhile} />
      <LeadCard
        stepper={
          <PeriodStepper
            label={label}
            step={span}
            atEnd={isLatest}
            onStep={way =>
              choose(shiftDate(way < 0 ? range.from : range.to, way))
            }
          />
        }
        {...lead}
      />
    </>
  );
}
