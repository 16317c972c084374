import { useDeferredValue } from 'react';

/** Whether to draw what lies beyond the first screenful. It follows at once, but the screen opens without it. */
export default function useBelowFold(): boolean {
  return useDeferredValue(true, false);
}
