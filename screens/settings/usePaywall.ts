import { useEffect, useRef } from 'react';
import { selectIsPremium } from '../../store/account/selectors';
import { useAppStore } from '../../store/hooks';
import useAppNavigation from '../useAppNavigation';

/** Gives a way to open the paywall. If the person comes back from it with premium, `resume` runs. */
export default function usePaywall(): (resume: () => void) => void {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const interrupted = useRef<() => void>(undefined);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (selectIsPremium(store.getState())) interrupted.current?.();
        interrupted.current = undefined;
      }),
    [navigation, store],
  );
  return resume => {
    interrupted.current = resume;
    navigation.navigate('Paywall');
  };
}
