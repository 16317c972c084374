import { useEffect, type ReactNode } from 'react';
import type * as Phone from './TapGuard';
import {
  DOUBLE_TAP,
  isSecondTap,
  repeatingControls,
  spotAround,
  type Touch,
} from './secondTap';

/** `repeating` is the tapped control, if it takes a second tap. */
type Tap = Touch & { repeating: Element | undefined };

const touchOf = (event: MouseEvent): Touch => ({
  x: event.clientX,
  y: event.clientY,
  at: event.timeStamp,
});

/** A field or plain text counts too: there a double click selects a word. */
function repeatingControlOf(target: Element): Element | undefined {
  if (getComputedStyle(target).cursor !== 'pointer') return target;
  return repeatingControls.has(target) ? target : undefined;
}

/** Lays an unseen square over the tap's spot, except while its repeating control is still there. */
function cover(tap: Tap): HTMLElement {
  const square = document.createElement('div');
  square.style.cssText = 'position:fixed;z-index:2147483647;cursor:pointer';
  for (const [side, px] of Object.entries(spotAround(tap)))
    square.style.setProperty(side, `${px}px`);
  document.body.append(square);
  // An animation keeps real time where a script has stopped the page's timers.
  square.animate(null, DOUBLE_TAP.ms).onfinish = () => square.remove();
  const follow = (): void => {
    if (!square.isConnected) return;
    square.hidden = true;
    square.hidden = document.elementFromPoint(tap.x, tap.y) === tap.repeating;
    requestAnimationFrame(follow);
  };
  if (tap.repeating) follow();
  return square;
}

function guardTaps(): () => void {
  let last: Tap | undefined;
  let square: HTMLElement | undefined;
  let held = false;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };

  // The square may be gone before a slow finger lifts, or before a busy page hears of the press.
  const press = (event: PointerEvent): void => {
    held =
      event.target === square ||
      (last !== undefined &&
        isSecondTap(last, touchOf(event)) &&
        event.target !== last.repeating);
  };
  const holdBack = (event: MouseEvent): void => {
    if (!held) return;
    event.preventDefault();
    event.stopPropagation();
  };
  const click = (event: MouseEvent): void => {
    const byPointer = event.isTrusted && event.detail > 0;
    if (!byPointer || !(event.target instanceof Element)) return;
    holdBack(event);
    if (!held) {
      last = { ...touchOf(event), repeating: repeatingControlOf(event.target) };
      square?.remove();
      square = cover(last);
    }
    held = false;
  };
  window.addEventListener('pointerdown', press, options);
  window.addEventListener('mousedown', holdBack, options);
  window.addEventListener('click', click, options);
  return () => listening.abort();
}

/** One square lies over the whole page, its sheets included. */
export function TapCover(): ReactNode {
  return null;
}

export function TapGuard({ children }: Phone.Props): ReactNode {
  useEffect(guardTaps, []);
  return children;
}
