import { showFailure } from './toast';

/** What a control calls. A control that takes one shows the failure of its promise. */
export type Handler<Args extends unknown[] = []> =
  ((...args: Args) => void) | ((...args: Args) => Promise<unknown>);

/** Fits a handler to a caller that would drop its promise. */
export function showingFailure<Args extends unknown[]>(
  handler: Handler<Args>,
): (...args: Args) => void {
  return (...args) => {
    Promise.resolve(handler(...args)).catch(showFailure);
  };
}
