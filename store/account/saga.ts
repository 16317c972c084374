import { take } from 'typed-redux-saga';
import { foregrounded, reconnected } from '../events';
import { refreshUser } from './connection';
import { attempt } from '../sagaEffects';

/** Asks for the user, whose premium or email may have changed, at each opening and foreground. */
export function* keepUserFresh(): Generator {
  while (true) {
    yield* attempt(refreshUser());
    yield* take([foregrounded.type, reconnected.type]);
  }
}
