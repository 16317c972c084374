export type Clock = {
  now: () => number;
  /** The IANA name of the device's time zone, as it is at this moment. */
  zone: () => string;
  /** Runs `action` after a delay. Returns a function that cancels it. */
  after: (ms: number, action: () => void) => () => void;
  /** Lets the screen draw, between slices of long work. */
  yieldToScreen: () => Promise<void>;
};
