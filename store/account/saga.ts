import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, race, take } from 'typed-redux-saga';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { foregrounded, reconnected } from '../events';
import { refreshUser } from './connection';
import endFormerSessions from './formerSessions';
import { attempt, run, sleep } from '../sagaEffects';
import type { Services } from '../services';
import { sessionRead } from './slice';

const ASK_AGAIN_MS = 5 * MINUTE_MS;

/** Asks for the user, whose premium or email may have changed, at each opening and foreground. */
export function* keepUserFresh(): Generator {
  while (true) {
    yield* attempt(refreshUser());
    yield* take([foregrounded.type, reconnected.type]);
  }
}

/** Runs whoever is signed in, and on Welcome too. */
export function* keepEndingFormerSessions({ clock }: Services): Generator {
  const occasions = yield* actionChannel(
    [sessionRead.type, foregrounded.type, reconnected.type],
    buffers.sliding<Action>(1),
  );
  yield* take(occasions);
  while (true) {
    const someRemain = yield* run(dispatch =>
      dispatch(endFormerSessions()).catch(() => true),
    );
    if (someRemain) yield* race([take(occasions), sleep(clock, ASK_AGAIN_MS)]);
    else yield* take(occasions);
  }
}
