import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  flush,
  fork,
  put,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';
import { shardOf } from '../../core/data/sync/shards';
import { languageLoaded, ticked } from '../device/slice';
import { accountClosed, foregrounded } from '../events';
import { shardsSeen } from '../records/slice';
import {
  answerNotification,
  cancelReminders,
  refillReminders,
} from './commands';
import { notificationCameDue } from './slice';
import SUBJECTS from './sources';
import type { Services } from '../services';
import type { RootState } from '../types';
import { sessionRead } from '../account/slice';
import { attempt, follow, run } from '../sagaEffects';

/** The minute's tick covers midnight, a change of zone and the moving window. */
function bearsOnReminders(action: Action): boolean {
  if (!shardsSeen.match(action))
    return isAnyOf(ticked, foregrounded, languageLoaded)(action);
  return Object.keys(action.payload).some(
    name =>
      name === 'settings' ||
      SUBJECTS.some(({ reads }) =>
        reads.some(type => name.startsWith(shardOf({ type, id: '' }))),
      ),
  );
}

/** A refill asks for the shards that it needs, so an import, export or fetch of other days needs none. */
function isOfOtherDays({ records }: RootState, action: Action): boolean {
  return (
    shardsSeen.match(action) &&
    !Object.keys(action.payload).some(name => name in records.wanted)
  );
}

export function* keepReminded({ reminders }: Services): Generator {
  const causes = yield* actionChannel(
    bearsOnReminders,
    buffers.expanding<Action>(),
  );
  yield* fork(() =>
    follow(reminders.onDue, notification =>
      put(notificationCameDue(notification)),
    ),
  );
  yield* fork(() =>
    follow(reminders.onAnswer, answer => run(answerNotification(answer))),
  );
  try {
    yield* run(refillReminders({ afresh: true }));
    while (true) {
      const since = [yield* take(causes), ...(yield* flush(causes))];
      const state: RootState = yield* select();
      if (!since.every(cause => isOfOtherDays(state, cause)))
        yield* run(refillReminders({ afresh: since.some(foregrounded.match) }));
    }
  } finally {
    causes.close();
  }
}

/** Also at a launch with nobody signed in, in case the app stopped halfway through signing out. */
export function* silenceClosedAccounts(): Generator {
  yield* takeEvery(
    (action: Action) =>
      accountClosed.match(action) ||
      (sessionRead.match(action) && !action.payload.stored.account),
    () => attempt(cancelReminders()),
  );
}
