import { useCallback, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import useAppNavigation from '../useAppNavigation';

/**
 * False in a browser while another screen covers the tabs. Every row then measures zero, and a
 * list would draw them all to fill its height.
 */
export default function useMeasurable(): boolean {
  const tabs = useAppNavigation().getParent();
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        tabs?.addListener('focus', changed),
        tabs?.addListener('blur', changed),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [tabs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Platform.OS !== 'web' || tabs?.isFocused() !== false,
  );
}
