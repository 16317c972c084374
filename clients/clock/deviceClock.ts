import { getCalendars } from 'expo-localization';
import type { Clock } from './clock';

const deviceClock: Clock = {
  now: () => Date.now(),
  // Hermes caches its own zone, so ask the system.
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
  yieldToScreen: () =>
    new Promise(resolve => {
      setTimeout(resolve, 0);
    }),
};

export default deviceClock;
