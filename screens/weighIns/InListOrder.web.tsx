import { useEffect, useRef, type ReactNode } from 'react';
import type { InListOrderProps } from './InListOrder';

const AT_REST_MS = 200;

const indexes = new WeakMap<Element, number>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Cells are placed absolutely, so this shifts nothing. The focused one stays, to keep its focus. */
function sortCells(list: Element): void {
  const cells = [...list.children]
    .filter(cell => indexes.has(cell))
    .sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const held = cells.findIndex(cell => cell.matches(':focus-within'));
  const at = Math.max(0, held);
  cells[at]?.before(...cells.slice(0, at));
  cells[at]?.after(...cells.slice(at + 1));
}

/** FlashList reuses cells where they stand in the page, and Tab and screen readers follow the page. */
export default function InListOrder({
  index,
  children,
}: InListOrderProps): ReactNode {
  const row = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const cell = row.current?.parentElement;
    const list = cell?.parentElement;
    if (!list) return;
    indexes.set(cell, index);
    clearTimeout(timer);
    const wait = list.querySelector(':focus-visible') ? 0 : AT_REST_MS;
    timer = setTimeout(() => sortCells(list), wait);
  }, [index]);
  return <div ref={row}>{children}</div>;
}
