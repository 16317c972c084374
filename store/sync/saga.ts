import type { Action } from '@reduxjs/toolkit';
import { buffers, type Task } from 'redux-saga';
import {
  actionChannel,
  call,
  flush,
  fork,
  put,
  race,
  take,
} from 'typed-redux-saga';
import { HOUR_MS } from '../../core/data/time/calendar';
import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import { faultOf } from '../../core/models/faults';
import { foregrounded, reconnected, syncRequested } from '../events';
import type { Services } from '../services';
import { createPaces } from './pace';
import { syncFeedback, syncRecords } from './round';
import { roundEnded, roundStarted, type SyncTrouble } from './slice';
import { run, sleep } from '../sagaEffects';

export const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;

function troubleOf(error: unknown): SyncTrouble {
  const fault = faultOf(error);
  if (error instanceof ServerUnreachable)
    return { kind: error.serverIsDown ? 'server' : 'offline', fault };
  return {
    kind: error instanceof ServerRefusal ? 'server' : 'storage',
    fault,
  };
}

function holdOf(error: unknown): number {
  const asked =
    error instanceof ServerRefusal || error instanceof ServerUnreachable;
  return asked ? Math.min(error.retryAfterMs, HOUR_MS) : 0;
}

/** The outbox and the polling: one round at a time, for as long as the account is open. */
export default function* keepSynced({ clock }: Services): Generator {
  const wakeUps = yield* actionChannel(
    [syncRequested.type, foregrounded.type, reconnected.type],
    buffers.sliding<Action>(1),
  );
  const paces = createPaces(clock);
  let failures = 0;
  // A timer, since a time to wait for would move with the clock.
  let feedbackHold: Task | undefined;
  try {
    while (true) {
      yield* flush(wakeUps);
      yield* put(roundStarted());
      let waitMs = POLL_MS;
      try {
        if (yield* run(syncRecords(paces))) waitMs = 0;
        if (!feedbackHold?.isRunning()) {
          const holdMs = yield* run(syncFeedback(paces));
          if (holdMs > 0)
            feedbackHold = yield* fork(sleep, clock, Math.min(holdMs, HOUR_MS));
        }
        failures = 0;
        yield* put(roundEnded());
      } catch (error) {
        yield* put(roundEnded(troubleOf(error)));
        // Retry-After holds whatever wakes us meanwhile.
        const holdMs = holdOf(error);
        if (holdMs > 0) yield* sleep(clock, holdMs);
        waitMs = Math.max(
          0,
          Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** failures) - holdMs,
        );
        failures += 1;
      }
      if (waitMs > 0) yield* race([take(wakeUps), call(sleep, clock, waitMs)]);
    }
  } finally {
    wakeUps.close();
  }
}
