/** How long after a tap, and how near to it, another one is the same double tap. */
export const DOUBLE_TAP = { ms: 350, reach: 24 };

/** Where a finger was, and when by its event's clock, which a busy app does not delay. */
export type Touch = { x: number; y: number; at: number };

export function isNear(a: Touch, b: Touch): boolean {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < DOUBLE_TAP.reach;
}

export function isSecondTap(first: Touch, next: Touch): boolean {
  const gap = next.at - first.at;
  // No gap at all means that a script has stopped the clock.
  return gap > 0 && gap < DOUBLE_TAP.ms && isNear(first, next);
}

/** The square that a second tap would land in. */
export function spotAround({
  x,
  y,
}: Touch): Record<'left' | 'top' | 'width' | 'height', number> {
  const { reach } = DOUBLE_TAP;
  return {
    left: x - reach,
    top: y - reach,
    width: 2 * reach,
    height: 2 * reach,
  };
}

/** The views of the controls on which every tap counts. */
export const repeatingControls = new WeakSet<object>();
