import { useEffect, useState } from 'react';
import { onToast, type Toast } from './toast';

const SHOWN_MS = { plain: 3500, withChoice: 7000, unfolded: 20_000 };

type Pile = { toasts: Toast[]; unfolded: boolean };
type Controls = { remove: (toast: Toast) => void; toggle: () => void };

const EMPTY: Pile = { toasts: [], unfolded: false };

function without(pile: Pile, gone: Toast): Pile {
  const toasts = pile.toasts.filter(toast => toast !== gone);
  return { toasts, unfolded: pile.unfolded && toasts.length > 1 };
}

function shownMs({ undo, failed }: Toast, unfolded: boolean): number {
  if (unfolded) return SHOWN_MS.unfolded;
  return (undo ?? failed) ? SHOWN_MS.withChoice : SHOWN_MS.plain;
}

/**
 * The toasts, oldest first. One with an Undo stays under later ones, and all Undos go together
 * when the newest has had its time.
 */
export default function useToasts(): Pile & Controls {
  const [pile, setPile] = useState(EMPTY);
  const { toasts, unfolded } = pile;
  const remove = (toast: Toast): void => setPile(now => without(now, toast));

  useEffect(
    () =>
      onToast(toast =>
        setPile(now => ({
          toasts: [...now.toasts.filter(({ undo }) => undo), toast],
          unfolded: false,
        })),
      ),
    [],
  );
  useEffect(() => {
    const stops = toasts.map(toast =>
      toast.undo?.watch(() => setPile(now => without(now, toast))),
    );
    return () => stops.forEach(stop => stop?.());
  }, [toasts]);
  useEffect(() => {
    const newest = toasts.at(-1);
    if (!newest) return undefined;
    const timer = setTimeout(
      () => setPile(now => (newest.undo ? EMPTY : without(now, newest))),
      shownMs(newest, unfolded),
    );
    return () => clearTimeout(timer);
  }, [toasts, unfolded]);

  const toggle = (): void => setPile({ toasts, unfolded: !unfolded });
  return { ...pile, remove, toggle };
}
