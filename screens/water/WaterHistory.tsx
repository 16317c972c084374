import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LeadCard from '../../components/LeadCard';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import DrinkSharesCard from './DrinkSharesCard';
import PeriodStepper from '../../components/water/PeriodStepper';
import { rangeWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import { shiftDate } from '../../core/data/time/calendar';
import {
  rangeAround,
  SPANS,
  type DrinkShare,
  type Span,
} from '../../core/data/water/waterHistory';
import { useAppSelector, useDays } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import selectRangeSummary from '../../store/water/rangeSummary';
import { selectEarlierDay } from '../../store/water/selectors';
import HistoryNotice from '../sync/HistoryNotice';
import DayBars from './DayBars';
import DrinkFileButtons from './DrinkFileButtons';
import PreloadHistory from './PreloadHistory';
import StreakCards from './StreakCards';

const NO_SHARES: DrinkShare[] = [];

export default function WaterHistory(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const [span, setSpan] = useState<Span>('week');
  const [picked, setPicked] = useState(useAppSelector(selectEarlierDay));
  const chosen = picked && picked < today ? picked : today;
  const { from, to } = rangeAround(chosen, span, formats.locale.firstWeekday);

  const loaded = useDays('drinkLog', from, to);
  // What is not in view yet is read once the rest has been drawn.
  const drawn = useDeferredValue(loaded ? chosen : undefined, '');
  const summary = useAppSelector(state =>
    selectRangeSummary(state, { from, to }),
  );
  // The list starts below the screen's edge, so it can follow the rest.
  const shares = useDeferredValue(summary.shares, NO_SHARES);
  const { loggedDays, metDays, averageMl, days } = summary;
  const label = rangeWords({ from, to }, span, today, formats, t);
  const standing =
    loggedDays > 0
      ? t('water.history.metOn', { met: metDays, count: loggedDays })
      : t(`water.history.none.${span}`);

  return (
    <Page>
      <Segments
        name={t('water.history.period')}
        options={SPANS.map(value => ({
          value,
          label: t(`water.history.spans.${value}`),
        }))}
        value={span}
        onChange={setSpan}
      />
      <HistoryNotice meanwhile={t('water.history.incomplete')} />
      <LeadCard
        stepper={
          <PeriodStepper
            label={label}
            step={span}
            atEnd={to >= today}
            onStep={way => setPicked(shiftDate(way < 0 ? from : to, way))}
          />
        }
        title={t('water.history.average')}
        figure={loaded && loggedDays > 0 ? formats.volume(averageMl) : '–'}
        line={loaded ? standing : t('water.history.loading')}
      />
      <StreakCards />
      <DayBars
        days={days}
        chosen={chosen}
        onChoose={setPicked}
        summary={t('water.history.chart', { period: label, standing })}
      />
      {shares.length > 0 && <DrinkSharesCard shares={shares} />}
      <DrinkFileButtons />
      {drawn ? <PreloadHistory date={drawn} /> : null}
    </Page>
  );
}
