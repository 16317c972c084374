import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dateAt } = useFormats();
  const isPremium = useAppSelector(selectIsPremium);
  const until = useAppSelector(selectUser)?.premiumExpiresAt;
  const [lastWay, setLastWay] = useState<Way>();
  const { start, busy, problem } = useAsyncAction(async (way: Way) => {
    setLastWay(way);
    if (await dispatch(COMMANDS[way]())) {
      showToast(t('settings.premium.obtained'));
      onObtained?.();
    } else if (way === 'restore')
      showToast(t('settings.premium.nothingToRestore'));
  });
  const premiumTerms = until
    ? t('settings.premium.unlimitedUntil', { date: dateAt(until) })
    : t('settings.premium.unlimited');
  return {
    isPremium,
    name: isPremium ? t('settings.premium.on') : t('settings.premium.free'),
    terms: isPremium
      ? premiumTerms
      : t('settings.premium.limit', { count: LIMITS.freeEnabledSchedules }),
    obtain: start,
    underWay: busy ? lastWay : undefined,
    problem,
  };
}
