import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import type { TabRoutes } from '../routes';

/**
 * The day that was stepped to or that the route asks for, if it is an earlier one. Midnight and an
 * answered reminder return to today. A step leaves the route alone, which would draw the navigators again.
 */
export default function useShownDate(): [string, (date?: string) => void] {
  const { params } = useRoute<RouteProp<TabRoutes, 'Today'>>();
  const today = useAppSelector(selectToday);
  const answers = useAppSelector(({ reminders }) => reminders.answers);
  const [shown, setShown] = useState({
    params,
    today,
    answers,
    date: params?.date,
  });
  const show = (date?: string): void =>
    setShown({ params, today, answers, date });
  if (shown.params !== params) show(params?.date);
  else if (shown.today !== today || shown.answers !== answers) show();
  return [shown.date && shown.date < today ? shown.date : today, show];
}
