import { call, put, race, select, take } from 'typed-redux-saga';
import type { Clock } from '../../clients/clock/clock';
import { localDate, MINUTE_MS } from '../../core/data/time/calendar';
import { sameContent } from '../../core/data/sync/stampedItem';
import { ticked, type DeviceState } from './slice';
import { foregrounded } from '../events';
import { selectLocale } from './selectors';
import type { Services } from '../services';
import { attempt, sleep } from '../sagaEffects';
import type { RootState } from '../types';
import { applyDeviceChoices } from './commands';

export function readTime(
  clock: Clock,
): Pick<DeviceState, 'now' | 'zone' | 'today'> {
  const [now, zone] = [clock.now(), clock.zone()];
  return { now, zone, today: localDate(now, zone) };
}

/** Keeps the store's time current: on each minute, which covers midnight, and at each foreground. */
export default function* keepTime({ clock, readLocale }: Services): Generator {
  while (true) {
    const [resumed] = yield* race([
      take(foregrounded),
      call(sleep, clock, MINUTE_MS - (clock.now() % MINUTE_MS)),
    ]);
    const locale = resumed && readLocale();
    const moved = locale && !sameContent(locale, yield* select(selectLocale));
    yield* put(ticked({ ...readTime(clock), ...(moved && { locale }) }));
    // The system's language may have changed, or its words failed to load.
    if (moved || !(yield* select(({ device }: RootState) => device.language)))
      yield* attempt(applyDeviceChoices());
  }
}
