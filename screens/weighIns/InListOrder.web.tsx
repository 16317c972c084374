import { useEffect, useRef, type ReactNode } from 'react';
import type { InListOrderProps } from './InListOrder';

const AT_REST_MS = 200;
const AS_A_VIEW = { display: 'flex', flexDirection: 'column' } as const;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Cells are placed absolutely, so this shifts nothing. The focused one stays, to keep its focus. */
function sortCells(row: Element | null): void {
  const list = row?.parentElement?.parentElement;
  const cells = ([...(list?.children ?? [])] as HTMLElement[]).sort(
    (a, b) => a.offsetTop - b.offsetTop,
  );
  if (cells.every((cell, at) => cell === list?.children[at])) return;
  const held = cells.findIndex(cell => cell.matches(':focus-within'));
  const at = Math.max(0, held);
  cells[at]?.before(...cells.slice(0, at));
  cells[at]?.after(...cells.slice(at + 1));
}

/** FlashList reuses cells where they stand in the page, and Tab and screen readers follow the page. */
export default function InListOrder({ children }: InListOrderProps): ReactNode {
  const row = useRef<HTMLDivElement>(null);
  useEffect(() => {
    clearTimeout(timer);
    timer = setTimeout(() => sortCells(row.current), AT_REST_MS);
  });
  return (
    <div
      ref={row}
      style={AS_A_VIEW}
      onKeyDownCapture={({ key }) => key === 'Tab' && sortCells(row.current)}
    >
      {children}
    </div>
  );
}
