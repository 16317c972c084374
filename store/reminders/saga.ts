import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  flush,
  fork,
  put,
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
    let afresh = true;
    while (true) {
      yield* run(refillReminders({ afresh }));
      const since = [yield* take(causes), ...(yield* flush(causes))];
      afresh = since.some(foregrounded.match);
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
