import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import type { TabRoutes } from '../routes';

/** The route's day, if it is an earlier one. Midnight and an answered reminder return to today. */
export default function useShownDate(): [string, (date?: string) => void] {
  const navigation =
    useNavigation<BottomTabNavigationProp<TabRoutes, 'Today'>>();
  const asked = useRoute<RouteProp<TabRoutes, 'Today'>>().params?.date;
  const today = useAppSelector(selectToday);
  const answers = useAppSelector(({ reminders }) => reminders.answers);
  const seen = useRef({ today, answers });
  useEffect(() => {
    if (seen.current.today !== today || seen.current.answers !== answers)
      navigation.setParams({ date: undefined });
    seen.current = { today, answers };
  }, [navigation, today, answers]);
  return [
    asked && asked < today ? asked : today,
    date => navigation.setParams({ date }),
  ];
}
