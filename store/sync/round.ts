import { ServerRefusal, StorageFailure } from '../../core/models/errors';
import { openStorage } from '../records/storage';
import { selectWaiting } from './selectors';
import { connect } from '../account/connection';
import { recordsReceived } from './slice';
import type { Command } from '../types';
import pull from './pull';
import { pushFeedback, pushRecords } from './push';

/** Pulls, then pushes. The pull brings the server's time, and settles conflicts before they are sent. */
export function syncRecords(): Command {
  return async (dispatch, _, { clock }) => {
    const link = {
      storage: dispatch(openStorage()),
      call: dispatch(connect()),
      clock,
    };
    let serverNowMs: number | undefined;
    try {
      await pull(link, {
        serverTime: ms => {
          serverNowMs = ms;
        },
        received: count => dispatch(recordsReceived(count)),
      });
    } catch (error) {
      // A full device can still hand over what it holds.
      if (error instanceof StorageFailure && serverNowMs)
        await pushRecords(link, serverNowMs);
      throw error;
    }
    if (serverNowMs) await pushRecords(link, serverNowMs);
  };
}

/** Feedback has a rate limit of its own, so meeting it holds no record back: it goes in a later round. */
export function syncFeedback(): Command<Promise<number>> {
  return async (dispatch, getState, { clock }) => {
    try {
      await pushFeedback(
        { storage: dispatch(openStorage()), call: dispatch(connect()), clock },
        selectWaiting(getState()),
      );
      return 0;
    } catch (error) {
      if (error instanceof ServerRefusal && error.status === 429)
        return error.retryAfterMs;
      throw error;
    }
  };
}
