import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createSignal } from '../clients/signals/signal';
import { useAppStore } from './hooks';

type Props = { inSight: boolean; children: ReactNode };

/** Long enough for a tap's result to be drawn, and for its sync to end. */
const QUIET_MS = 500;

/**
 * The store for a part of the app that may be out of sight. Such a part hears of changes once they
 * have stopped, or as it comes into sight, so that no tap waits for it to be drawn. A listener
 * of `focus` runs before that, so it reads the store and not what was last drawn.
 */
export default function UnhurriedProvider({
  inSight,
  children,
}: Props): ReactNode {
  const store = useAppStore();
  const [changed] = useState(createSignal<void>);
  useLayoutEffect(() => {
    if (inSight) {
      changed.emit();
      return store.subscribe(changed.emit);
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(changed.emit, QUIET_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store, changed, inSight]);
  const unhurried = useMemo(
    () => ({ ...store, subscribe: changed.subscribe }),
    [store, changed],
  );
  return <Provider store={unhurried}>{children}</Provider>;
}
