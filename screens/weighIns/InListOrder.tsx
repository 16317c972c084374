import type { ReactNode } from 'react';

export type InListOrderProps = { children: ReactNode };

/** Wraps a recycled row. Only a browser needs help to read such rows in order. */
export default function InListOrder({ children }: InListOrderProps): ReactNode {
  return children;
}
