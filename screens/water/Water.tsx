import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import { shiftDate } from '../../core/data/time/calendar';
import {
  useAppDispatch,
  useAppSelector,
  useDays,
  useRefresh,
} from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { selectEarlierDay } from '../../store/water/selectors';
import { showWaterDay } from '../../store/water/commands';
import type { TabRoutes } from '../routes';
import HistoryNotice from '../sync/HistoryNotice';
import AddDrink from './AddDrink';
import WaterDayCard from './WaterDayCard';
import DayLog from './DayLog';

type Props = BottomTabScreenProps<TabRoutes, 'Water'>;

export default function Water({ navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refresh = useRefresh();
  const today = useAppSelector(selectToday);
  const earlierDay = useAppSelector(selectEarlierDay);
  const date = earlierDay ?? today;
  // The day before is read ahead, so that a step back never shows as empty first.
  useDays('drinkLog', shiftDate(date, -1), date);
  // Whoever comes back to the tab expects today, and would log on the wrong day.
  useEffect(
    () => navigation.addListener('tabPress', () => dispatch(showWaterDay())),
    [dispatch, navigation],
  );
  return (
    <Page refresh={refresh}>
      <WaterDayCard date={date} />
      <HistoryNotice from={date} meanwhile={t('water.day.incomplete')} />
      <AddDrink earlierDay={earlierDay} />
      <DayLog date={date} isToday={date === today} />
    </Page>
  );
}
