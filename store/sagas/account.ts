import { take, takeEvery } from 'typed-redux-saga';
import { ticked } from '../deviceSlice';
import { foregrounded, reconnected } from '../events';
import { loadCurrentDays } from '../loading';
import { refreshUser } from '../server';
import { attempt } from './effects';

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
