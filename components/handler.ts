/** What a control calls. A control that takes one shows the failure of its promise. */
export type Handler<Args extends unknown[] = []> =
  ((...args: Args) => void) | ((...args: Args) => Promise<unknown>);
