import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { selectIsPremium } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import useAppNavigation from '../useAppNavigation';

/** Gives a way to open the paywall. If the person comes back from it with premium, `resume` runs. */
export default function usePaywall(): (resume: () => void) => void {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const interrupted = useRef<() => void>(undefined);
  const comeBack = useLatestCallback(() => {
    if (isPremium) interrupted.current?.();
    interrupted.current = undefined;
  });
  useEffect(
    () => navigation.addListener('focus', comeBack),
    [navigation, comeBack],
  );
  return resume => {
    interrupted.current = resume;
    navigation.navigate('Paywall');
  };
}
