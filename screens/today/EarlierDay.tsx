import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from '../../components/Spinner';
import PillButton from '../../components/water/PillButton';
import { useAppSelector } from '../../store/hooks';
import { useMealDays } from '../../store/meals/loading';
import { selectAwaitsDay } from '../../store/sync/selectors';
import HistoryNotice from '../sync/HistoryNotice';
import DayMealsCard from './DayMealsCard';
import type { OpenSheet } from './DaySheet';
import DaySummary from './DaySummary';

type Props = {
  date: string;
  onOpen: (sheet: OpenSheet) => void;
  onBack: () => void;
};

export default function EarlierDay({ date, onOpen, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const [day] = useMealDays(date, date) ?? [];
  // Until its marks are here, a day would seem missed.
  const awaited = useAppSelector(state => selectAwaitsDay(state, date));
  if (!day) return <Spinner name={t('meals.earlier.loading')} />;
  return (
    <>
      <DaySummary
        day={awaited ? { date, meals: [], waiting: [] } : day}
        none={awaited ? t('meals.earlier.fetching') : t('meals.earlier.none')}
        aside={
          <PillButton
            label={t('common.today')}
            name={t('water.day.backToToday')}
            glyph="calendar-today"
            onPress={onBack}
          />
        }
      />
      <HistoryNotice from={date} meanwhile={t('meals.earlier.meanwhile')} />
      {!awaited && <DayMealsCard earlier day={day} onOpen={onOpen} />}
    </>
  );
}
