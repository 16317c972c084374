import { take, takeEvery } from 'typed-redux-saga';
import { ticked } from '../device/slice';
import { foregrounded, reconnected } from '../events';
import { loadCurrentDays } from '../records/loading';
import { refreshUser } from './connection';
import { attempt } from '../sagaEffects';

/** Asks for the user, whose premium or email may have changed, at each opening and foreground. */
export function* keepUserFresh(): Generator {
  while (true) {
    yield* attempt(refreshUser());
    yield* take([foregrounded.type, reconnected.type]);
  }
}

/** A new day may lie in a shard that is not loaded yet. */
export function* keepDaysLoaded(): Generator {
  yield* takeEvery(ticked, () => attempt(loadCurrentDays()));
}
