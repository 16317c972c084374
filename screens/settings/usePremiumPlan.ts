import { useState } from 'react';
import { showToast } from '../../components/toast';
import useFormats from '../../context/useFormats';
import LIMITS from '../../core/models/limits';
import { purchasePremium, restorePremium } from '../../store/account/billing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium, selectUser } from '../../store/account/selectors';
import useAsyncAction from '../account/useAsyncAction';

type Way = 'purchase' | 'restore';

type PremiumPlan = {
  isPremium: boolean;
  name: string;
  terms: string;
  obtain: (way: Way) => void;
  underWay: Way | undefined;
  problem: string | undefined;
};

const COMMANDS = { purchase: purchasePremium, restore: restorePremium };

/** The account's plan in words, and the two ways to get premium. */
export default function usePremiumPlan(onObtained?: () => void): PremiumPlan {
  const dispatch = useAppDispatch();
  const { dateAt } = useFormats();
  const isPremium = useAppSelector(selectIsPremium);
  const until = useAppSelector(selectUser)?.premiumExpiresAt;
  const [lastWay, setLastWay] = useState<Way>();
  const { start, busy, problem } = useAsyncAction(async (way: Way) => {
    setLastWay(way);
    if (await dispatch(COMMANDS[way]())) {
      showToast('Premium is on.');
      onObtained?.();
    } else if (way === 'restore') showToast('There is no purchase to restore.');
  });
  return {
    isPremium,
    name: isPremium ? 'Premium is on' : 'Free plan',
    terms: isPremium
      ? `Any number of schedules${until ? `, until ${dateAt(until)}` : ''}`
      : `${LIMITS.freeEnabledSchedules} schedules on at once`,
    obtain: start,
    underWay: busy ? lastWay : undefined,
    problem,
  };
}
