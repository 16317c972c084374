import { useEffect, useSyncExternalStore } from 'react';
import type * as Parts from './parts';

type AllParts = typeof Parts;
export type PartName = keyof AllParts;

/** Today is left alone for this long, and a tap gets its turn between two parts. */
const AFTER_LAUNCH_MS = 500;
const BETWEEN_PARTS_MS = 60;

/* eslint-disable no-restricted-syntax -- names of parts, not words */
/** The tabs are one tap away. The other parts follow by the alphabet, as a module lists them. */
const FIRST_PARTS: PartName[] = [
  'Water',
  'MovingRing',
  'WeighIns',
  'Swipeable',
  'Schedules',
  'Settings',
  'Progress',
  'ScheduleEditor',
];
/* eslint-enable no-restricted-syntax */

const loaded: Partial<AllParts> = {};
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Reading a part is what evaluates its modules. */
export async function loadPart<Name extends PartName>(
  name: Name,
): Promise<void> {
  const parts: AllParts = await import('./parts');
  loaded[name] = parts[name];
  listeners.forEach(listener => listener());
}

/** The part, once it has been loaded. */
export function usePart<Name extends PartName>(
  name: Name,
): Partial<AllParts>[Name] {
  return useSyncExternalStore(subscribe, () => loaded[name]);
}

/** Loads the parts one by one, so that each opens at once. One that fails is tried again when it is opened. */
export function usePreloading(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const pause = (ms: number): Promise<void> =>
      new Promise(resolve => {
        timer = setTimeout(resolve, ms);
      });
    async function preload(): Promise<void> {
      const [parts] = await Promise.all([
        import('./parts'),
        pause(AFTER_LAUNCH_MS),
      ]);
      const all = Object.keys(parts) as PartName[];
      for (const name of new Set([...FIRST_PARTS, ...all])) {
        await pause(BETWEEN_PARTS_MS);
        await loadPart(name);
      }
    }
    preload().catch(() => undefined);
    return () => clearTimeout(timer);
  }, []);
}
