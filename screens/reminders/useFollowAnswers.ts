import { useEffect, useRef } from 'react';
import { hasUnsavedForm } from '../../components/forms/discarding';
import type { AppNotification } from '../../core/models/reminders';
import { useAppSelector } from '../../store/hooks';
import { selectWaterEnabled } from '../../store/water/selectors';
import type { TabRoutes } from '../routes';
import useAppNavigation from '../useAppNavigation';

const TAB_OF: Partial<
  Record<AppNotification['about']['kind'], { screen: keyof TabRoutes }>
> = {
  meal: { screen: 'Today' },
  start: { screen: 'Today' },
  water: { screen: 'Water' },
  weighIn: { screen: 'WeighIns' },
};

/** Shows the tab of a reminder that was answered or tapped, also before the tabs were there. */
export default function useFollowAnswers(): void {
  const navigation = useAppNavigation();
  const answers = useAppSelector(({ reminders }) => reminders.answers);
  const kind = useAppSelector(({ reminders }) => reminders.answered);
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const followed = useRef(0);
  useEffect(() => {
    if (followed.current === answers) return;
    followed.current = answers;
    const screen = kind && TAB_OF[kind]?.screen;
    if (!screen || (screen === 'Water' && !waterEnabled)) return;
    if (hasUnsavedForm()) return;
    navigation.navigate('Tabs', { screen }, { pop: true });
  }, [navigation, answers, kind, waterEnabled]);
}
