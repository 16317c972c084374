import { all, call, fork, put, race, take } from 'typed-redux-saga';
import { DEVICE_CHOICES_KEY, SESSION_KEY } from '../storage/keys';
import {
  accountClosed,
  accountOpened,
  foregrounded,
  reconnected,
  syncRequested,
} from './events';
import { openStorage } from './records/storage';
import type { Services } from './services';
import { openSession } from './account/session';
import { keepEndingFormerSessions, keepUserFresh } from './account/saga';
import { keepDaysLoaded } from './records/saga';
import { attempt, follow, revive, run } from './sagaEffects';
import clearCopiesOnLeaving from './account/fileCopies';
import { keepReminded, silenceClosedAccounts } from './reminders/saga';
import keepSynced from './sync/saga';
import keepTime from './device/saga';
import noteHistoryStart from './meals/saga';
import settleMoves from './water/saga';
import preloadWeighIns from './weighIns/saga';

/** These run while an account is open, and are cancelled when it closes. */
const ACCOUNT_SAGAS: ((services: Services) => Generator)[] = [
  keepSynced,
  keepUserFresh,
  keepDaysLoaded,
  keepReminded,
  preloadWeighIns,
  settleMoves,
  noteHistoryStart,
];

function* serveAccounts(services: Services): Generator {
  while (true) {
    yield* take(accountOpened);
    yield* race([
      take(accountClosed),
      all(
        ACCOUNT_SAGAS.map(saga =>
          call(revive, services.clock, () => saga(services)),
        ),
      ),
    ]);
  }
}

function followOtherTab(keys: string[]): Generator {
  if (keys.includes(SESSION_KEY) || keys.includes(DEVICE_CHOICES_KEY))
    return run(openSession());
  return attempt(async dispatch => dispatch(openStorage()).reread(keys));
}

/** Some browsers put the question to the person, so it waits until they have saved something. */
function* askToPersist({ keyValue }: Services): Generator {
  yield* take(syncRequested);
  keyValue.askToPersist?.();
}

export default function* rootSaga(services: Services): Generator {
  yield* fork(serveAccounts, services);
  yield* fork(askToPersist, services);
  yield* fork(silenceClosedAccounts);
  yield* fork(clearCopiesOnLeaving);
  yield* fork(keepEndingFormerSessions, services);
  yield* fork(revive, services.clock, () => keepTime(services));
  yield* fork(() => follow(services.onForeground, () => put(foregrounded())));
  yield* fork(() => follow(services.onReconnect, () => put(reconnected())));
  yield* fork(() => follow(services.keyValue.onForeignChange, followOtherTab));
  yield* run(openSession());
}
