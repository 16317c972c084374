import { showToast } from '../../components/toast';
import LIMITS from '../../core/models/limits';
import { restorePremium } from '../../store/billing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium, selectUser } from '../../store/selectors/session';
import useDateOf from '../account/useDateOf';
import useTask from '../account/useTask';

type Plan = {
  isPremium: boolean;
  name: string;
  terms: string;
  restoring: ReturnType<typeof useTask>;
};

/** The account's plan in words, and the Restore button's work. */
export default function usePlan(onRestored?: () => void): Plan {
  const dispatch = useAppDispatch();
  const dateOf = useDateOf();
  const isPremium = useAppSelector(selectIsPremium);
  const until = useAppSelector(selectUser)?.premiumExpiresAt;
  const restoring = useTask(async () => {
    const found = await dispatch(restorePremium());
    showToast(found ? 'Premium is on.' : 'There is no purchase to restore.');
    if (found) onRestored?.();
  });
  return {
    isPremium,
    name: isPremium ? 'Premium is on' : 'Free plan',
    terms: isPremium
      ? `Any number of schedules${until ? `, until ${dateOf(until)}` : ''}`
      : `${LIMITS.freeEnabledSchedules} schedules on at once`,
    restoring,
  };
}
